import { pageQuerySchema } from '@airfield/domain/records/pagination';
import { newTemplateSchema, templatePatchSchema, templateSchema } from '@airfield/domain/templates/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { deleteTemplate } from './deleteTemplate.ts';
import { editTemplate } from './editTemplate.ts';
import { getTemplate, insertTemplate, listTemplates } from './queries.ts';

export function registerTemplateRoutes(server: Server): void {
  server.get(
    '/templates',
    describeList('template:read', pageQuerySchema, templateSchema),
    ({ memberContext, query }) => listTemplates(memberContext, query),
  );

  server.get('/templates/:id', describeRead('template:read', templateSchema), ({ memberContext, params }) =>
    getTemplate(memberContext, params.id),
  );

  server.post(
    '/templates',
    describeCreate('template:write', newTemplateSchema, templateSchema),
    ({ body }, reply) => runWrite(reply, (context) => insertTemplate(context, body)),
  );

  server.patch(
    '/templates/:id',
    describeUpdate('template:write', templatePatchSchema, templateSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editTemplate(context, params.id, body)),
  );

  server.delete('/templates/:id', describeDelete('template:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteTemplate(context, params.id)),
  );
}
