import {
  completeActionSchema,
  hazardPatchSchema,
  hazardQuerySchema,
  hazardSchema,
  newAssessmentSchema,
  newHazardSchema,
  removeActionSchema,
  saveActionSchema,
} from '@airfield/domain/hazards/schemas';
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
import { closeHazard, reopenHazard } from './closeHazard.ts';
import { completeAction, removeAction, saveAction } from './correctiveActions.ts';
import { deleteHazard } from './deleteHazard.ts';
import { getHazard, listHazards } from './queries.ts';
import { assessHazard, editHazard, reportHazard } from './saveHazard.ts';

export function registerHazardRoutes(server: Server): void {
  // Reading and completing an action are open to every role, because any member can own an action.
  server.get(
    '/hazards',
    describeList('airport:read', hazardQuerySchema, hazardSchema),
    ({ memberContext, query }) => listHazards(memberContext, query),
  );

  server.get('/hazards/:id', describeRead('airport:read', hazardSchema), ({ memberContext, params }) =>
    getHazard(memberContext, params.id),
  );

  server.post(
    '/hazards/:id/complete-action',
    describeUpdate('airport:read', completeActionSchema, hazardSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => completeAction(context, params.id, body)),
  );

  server.post('/hazards', describeCreate('safety:report', newHazardSchema, hazardSchema), ({ body }, reply) =>
    runWrite(reply, (context) => reportHazard(context, body)),
  );

  server.patch(
    '/hazards/:id',
    describeUpdate('safety:write', hazardPatchSchema, hazardSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editHazard(context, params.id, body)),
  );

  server.post(
    '/hazards/:id/assess',
    describeUpdate('safety:write', newAssessmentSchema, hazardSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => assessHazard(context, params.id, body)),
  );

  server.post(
    '/hazards/:id/save-action',
    describeUpdate('safety:write', saveActionSchema, hazardSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => saveAction(context, params.id, body)),
  );

  server.post(
    '/hazards/:id/remove-action',
    describeUpdate('safety:write', removeActionSchema, hazardSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => removeAction(context, params.id, body)),
  );

  server.post(
    '/hazards/:id/close',
    describeUpdate('safety:write', actionSchema, hazardSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => closeHazard(context, params.id, body)),
  );

  server.post(
    '/hazards/:id/reopen',
    describeUpdate('safety:write', actionSchema, hazardSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => reopenHazard(context, params.id, body)),
  );

  server.delete('/hazards/:id', describeDelete('safety:write'), ({ params, query }, reply) =>
    runWrite(reply, (context) => deleteHazard(context, params.id, query)),
  );
}
