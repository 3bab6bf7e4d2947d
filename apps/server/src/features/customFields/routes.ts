import {
  customFieldSetPatchSchema,
  customFieldSetSchema,
  newCustomFieldSetSchema,
} from '@airfield/domain/customFields/schemas';
import { pageQuerySchema } from '@airfield/domain/records/pagination';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeCreate, describeList, describeRead, describeUpdate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { editCustomFieldSet } from './editCustomFieldSet.ts';
import { getCustomFieldSet, insertCustomFieldSet, listCustomFieldSets } from './queries.ts';

export function registerCustomFieldRoutes(server: Server): void {
  server.get(
    '/custom-field-sets',
    describeList('airport:read', pageQuerySchema, customFieldSetSchema),
    ({ memberContext, query }) => listCustomFieldSets(memberContext, query),
  );

  server.get(
    '/custom-field-sets/:id',
    describeRead('airport:read', customFieldSetSchema),
    ({ memberContext, params }) => getCustomFieldSet(memberContext, params.id),
  );

  server.post(
    '/custom-field-sets',
    describeCreate('settings:write', newCustomFieldSetSchema, customFieldSetSchema),
    ({ body }, reply) => runWrite(reply, (context) => insertCustomFieldSet(context, body)),
  );

  server.patch(
    '/custom-field-sets/:id',
    describeUpdate('settings:write', customFieldSetPatchSchema, customFieldSetSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editCustomFieldSet(context, params.id, body)),
  );
}
