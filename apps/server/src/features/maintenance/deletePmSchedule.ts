import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import type { WriteContext } from '../../database/context.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { getWorkOrder } from '../workOrders/queries.ts';
import { lockPmSchedule } from './queries.ts';

/** Past occurrences remain, so that compliance history does not change. */
export async function deletePmSchedule(context: WriteContext, id: string): Promise<void> {
  const schedule = await lockPmSchedule(context, id);
  const workOrderId = schedule.dueOccurrence?.workOrderId;
  if (workOrderId) assertNoDependents(id, [formatWorkOrderNumber(await getWorkOrder(context, workOrderId))]);

  if (schedule.dueOccurrence) await deleteRecord(context, 'pmOccurrences', schedule.dueOccurrence);
  await deleteRecord(context, 'pmSchedules', schedule);
}
