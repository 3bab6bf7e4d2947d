import { pageQuerySchema } from '@airfield/domain/records/pagination';
import { newTemplateSchema, templateSchema } from '@airfield/domain/templates/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeCreate, describeList, describeRead } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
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
}
