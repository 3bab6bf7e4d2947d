import { getFodRetentionEndDate } from '@airfield/domain/fod/rules';
import type { DeleteQuery } from '@airfield/domain/records/schemas';
import type { WriteContext } from '../../database/context.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { lockFodReport } from './queries.ts';

export async function deleteFodReport(
  context: WriteContext,
  id: string,
  { reason }: DeleteQuery,
): Promise<void> {
  const report = await lockFodReport(context, id);

  await deleteRecord(context, 'fodReports', report, {
    retentionEndDate: getFodRetentionEndDate(report, context.timezone),
    reason,
  });
}
