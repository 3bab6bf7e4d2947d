import { pageQuerySchema } from '@airfield/domain/records/pagination';
import { newScheduleSchema, schedulePatchSchema, scheduleSchema } from '@airfield/domain/schedules/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { deleteSchedule } from './deleteSchedule.ts';
import { getSchedule, listSchedules } from './queries.ts';
import { createSchedule, editSchedule } from './saveSchedule.ts';

export function registerScheduleRoutes(server: Server): void {
  server.get(
    '/schedules',
    describeList('inspection:run', pageQuerySchema, scheduleSchema),
    ({ memberContext, query }) => listSchedules(memberContext, query),
  );

  server.get('/schedules/:id', describeRead('inspection:run', scheduleSchema), ({ memberContext, params }) =>
    getSchedule(memberContext, params.id),
  );

  server.post(
    '/schedules',
    describeCreate('inspection:manage', newScheduleSchema, scheduleSchema),
    ({ body }, reply) => runWrite(reply, (context) => createSchedule(context, body)),
  );

  server.patch(
    '/schedules/:id',
    describeUpdate('inspection:manage', schedulePatchSchema, scheduleSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editSchedule(context, params.id, body)),
  );

  server.delete('/schedules/:id', describeDelete('inspection:manage'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteSchedule(context, params.id)),
  );
}
