import {
  newNotamSchema,
  notamPatchSchema,
  notamQuerySchema,
  notamSchema,
} from '@airfield/domain/notams/schemas';
import { actionSchema } from '@airfield/domain/records/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { getNotam, listNotams } from './queries.ts';
import { cancelNotam, createNotam, deleteNotam, editNotam } from './workflows.ts';

export function registerNotamRoutes(server: Server): void {
  server.get(
    '/notams',
    describeList('airport:read', notamQuerySchema, notamSchema),
    ({ memberContext, query }) => listNotams(memberContext, query),
  );

  server.get('/notams/:id', describeRead('airport:read', notamSchema), ({ memberContext, params }) =>
    getNotam(memberContext, params.id),
  );

  server.post('/notams', describeCreate('notam:write', newNotamSchema, notamSchema), ({ body }, reply) =>
    runWrite(reply, (context) => createNotam(context, body)),
  );

  server.patch(
    '/notams/:id',
    describeUpdate('notam:write', notamPatchSchema, notamSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editNotam(context, params.id, body)),
  );

  server.post(
    '/notams/:id/cancel',
    describeUpdate('notam:write', actionSchema, notamSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => cancelNotam(context, params.id, body)),
  );

  server.delete('/notams/:id', describeDelete('notam:write'), ({ params, query }, reply) =>
    runWrite(reply, (context) => deleteNotam(context, params.id, query)),
  );
}
