import { getInspectionRetentionEndDate } from '@airfield/domain/inspections/rules';
import type { DeleteQuery } from '@airfield/domain/records/schemas';
import type { WriteContext } from '../../database/context.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { lockInspection } from './queries.ts';

/** Its discrepancies and work orders remain, since what they describe is still on the airfield. */
export async function deleteInspection(
  context: WriteContext,
  id: string,
  { reason }: DeleteQuery,
): Promise<void> {
  const inspection = await lockInspection(context, id);
  await deleteRecord(context, 'inspections', inspection, {
    retentionEndDate: getInspectionRetentionEndDate(inspection, context.timezone),
    reason,
  });
}
