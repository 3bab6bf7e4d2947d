import {
  inspectionPatchSchema,
  inspectionQuerySchema,
  inspectionSchema,
  newInspectionSchema,
  startSchema,
} from '@airfield/domain/inspections/schemas';
import { actionSchema, versionedActionSchema } from '@airfield/domain/records/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { createInspection } from './createInspection.ts';
import { deleteInspection } from './deleteInspection.ts';
import { getInspection, listInspections } from './queries.ts';
import { reviewInspection } from './reviewInspection.ts';
import { saveAnswers } from './saveAnswers.ts';
import { startInspection } from './startInspection.ts';
import { submitInspection } from './submitInspection.ts';

export function registerInspectionRoutes(server: Server): void {
  server.get(
    '/inspections',
    describeList('inspection:run', inspectionQuerySchema, inspectionSchema),
    ({ memberContext, query }) => listInspections(memberContext, query),
  );

  server.get(
    '/inspections/:id',
    describeRead('inspection:run', inspectionSchema),
    ({ memberContext, params }) => getInspection(memberContext, params.id),
  );

  server.post(
    '/inspections',
    describeCreate('inspection:run', newInspectionSchema, inspectionSchema),
    ({ body }, reply) => runWrite(reply, (context) => createInspection(context, body)),
  );

  server.patch(
    '/inspections/:id',
    describeUpdate('inspection:run', inspectionPatchSchema, inspectionSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => saveAnswers(context, params.id, body)),
  );

  server.delete('/inspections/:id', describeDelete('inspection:manage'), ({ params, query }, reply) =>
    runWrite(reply, (context) => deleteInspection(context, params.id, query)),
  );

  server.post(
    '/inspections/:id/start',
    describeUpdate('inspection:run', startSchema, inspectionSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => startInspection(context, params.id, body)),
  );

  server.post(
    '/inspections/:id/submit',
    describeUpdate('inspection:run', actionSchema, inspectionSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => submitInspection(context, params.id, body)),
  );

  server.post(
    '/inspections/:id/review',
    describeUpdate('inspection:manage', versionedActionSchema, inspectionSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => reviewInspection(context, params.id, body)),
  );
}
