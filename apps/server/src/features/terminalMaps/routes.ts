import { pageQuerySchema } from '@airfield/domain/records/pagination';
import {
  newTerminalMapSchema,
  terminalMapPatchSchema,
  terminalMapSchema,
} from '@airfield/domain/terminalMaps/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { getTerminalMap, listTerminalMaps } from './queries.ts';
import { createTerminalMap, deleteTerminalMap, editTerminalMap } from './writeTerminalMap.ts';

export function registerTerminalMapRoutes(server: Server): void {
  server.get(
    '/terminal-maps',
    describeList('airport:read', pageQuerySchema, terminalMapSchema),
    ({ memberContext, query }) => listTerminalMaps(memberContext, query),
  );

  server.get(
    '/terminal-maps/:id',
    describeRead('airport:read', terminalMapSchema),
    ({ memberContext, params }) => getTerminalMap(memberContext, params.id),
  );

  server.post(
    '/terminal-maps',
    describeCreate('settings:write', newTerminalMapSchema, terminalMapSchema),
    ({ body }, reply) => runWrite(reply, (context) => createTerminalMap(context, body)),
  );

  server.patch(
    '/terminal-maps/:id',
    describeUpdate('settings:write', terminalMapPatchSchema, terminalMapSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editTerminalMap(context, params.id, body)),
  );

  server.delete('/terminal-maps/:id', describeDelete('settings:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteTerminalMap(context, params.id)),
  );
}
