import { DomainError } from '@airfield/domain/errors/DomainError';
import {
  meterPatchSchema,
  meterQuerySchema,
  meterSchema,
  newMeterSchema,
  newReadingSchema,
  readingRemovalSchema,
} from '@airfield/domain/maintenance/meterSchemas';
import {
  complianceQuerySchema,
  complianceSchema,
  newPmScheduleSchema,
  pmOccurrenceQuerySchema,
  pmOccurrenceSchema,
  pmSchedulePatchSchema,
  pmScheduleQuerySchema,
  pmScheduleSchema,
} from '@airfield/domain/maintenance/schemas';
import { actionSchema, reasonActionSchema } from '@airfield/domain/records/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  airportParamsSchema,
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { deletePmSchedule } from './deletePmSchedule.ts';
import { getCompliance } from './getCompliance.ts';
import { addMeterReading, removeMeterReading } from './meterReadings.ts';
import { createMeter, deleteMeter, editMeter, getMeter, listMeters } from './meters.ts';
import { getPmSchedule, listPmOccurrences, listPmSchedules } from './queries.ts';
import { raiseOccurrenceAgain, skipOccurrence } from './resolveDueOccurrence.ts';
import { createPmSchedule, editPmSchedule } from './savePmSchedule.ts';

function registerScheduleRoutes(server: Server): void {
  server.get(
    '/pm-schedules',
    describeList('pm:read', pmScheduleQuerySchema, pmScheduleSchema),
    ({ memberContext, query }) => listPmSchedules(memberContext, query),
  );

  server.get('/pm-schedules/:id', describeRead('pm:read', pmScheduleSchema), ({ memberContext, params }) =>
    getPmSchedule(memberContext, params.id),
  );

  server.post(
    '/pm-schedules',
    describeCreate('pm:write', newPmScheduleSchema, pmScheduleSchema),
    ({ body }, reply) => runWrite(reply, (context) => createPmSchedule(context, body)),
  );

  server.patch(
    '/pm-schedules/:id',
    describeUpdate('pm:write', pmSchedulePatchSchema, pmScheduleSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editPmSchedule(context, params.id, body)),
  );

  server.post(
    '/pm-schedules/:id/raise',
    describeUpdate('pm:write', actionSchema, pmScheduleSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => raiseOccurrenceAgain(context, params.id, body)),
  );

  server.post(
    '/pm-schedules/:id/skip',
    describeUpdate('pm:write', reasonActionSchema, pmScheduleSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => skipOccurrence(context, params.id, body)),
  );

  server.delete('/pm-schedules/:id', describeDelete('pm:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deletePmSchedule(context, params.id)),
  );
}

function registerMeterRoutes(server: Server): void {
  server.get(
    '/meters',
    describeList('meter:record', meterQuerySchema, meterSchema),
    ({ memberContext, query }) => listMeters(memberContext, query),
  );

  server.get('/meters/:id', describeRead('meter:record', meterSchema), ({ memberContext, params }) =>
    getMeter(memberContext, params.id),
  );

  server.post('/meters', describeCreate('meter:write', newMeterSchema, meterSchema), ({ body }, reply) =>
    runWrite(reply, (context) => createMeter(context, body)),
  );

  server.patch(
    '/meters/:id',
    describeUpdate('meter:write', meterPatchSchema, meterSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editMeter(context, params.id, body)),
  );

  server.post(
    '/meters/:id/read',
    describeUpdate('meter:record', newReadingSchema, meterSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => addMeterReading(context, params.id, body)),
  );

  server.post(
    '/meters/:id/remove-reading',
    describeUpdate('meter:record', readingRemovalSchema, meterSchema),
    ({ params, body }, reply) =>
      runWrite(reply, (context) => removeMeterReading(context, params.id, body.readingId)),
  );

  server.delete('/meters/:id', describeDelete('meter:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteMeter(context, params.id)),
  );
}

export function registerMaintenanceRoutes(server: Server): void {
  registerScheduleRoutes(server);
  registerMeterRoutes(server);

  server.get(
    '/pm-occurrences',
    describeList('pm:read', pmOccurrenceQuerySchema, pmOccurrenceSchema),
    ({ memberContext, query }) => listPmOccurrences(memberContext, query),
  );

  server.get(
    '/pm-compliance',
    {
      config: { permission: 'pm_compliance:read' },
      schema: {
        params: airportParamsSchema,
        querystring: complianceQuerySchema,
        response: { 200: complianceSchema },
      },
    },
    ({ memberContext, query }) => {
      if (server.services.disabledFlags.includes('pm_compliance'))
        throw new DomainError('not_found', 'the flag pm_compliance is off');
      return getCompliance(memberContext, query);
    },
  );
}
