import type { WriteContext } from '../../database/context.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { deleteFutureOccurrences } from './occurrences.ts';
import { lockSchedule } from './queries.ts';

/** Inspections that are started or already due remain. */
export async function deleteSchedule(context: WriteContext, id: string): Promise<void> {
  const schedule = await lockSchedule(context, id);
  await deleteFutureOccurrences(context, id);
  await deleteRecord(context, 'schedules', schedule);
}
