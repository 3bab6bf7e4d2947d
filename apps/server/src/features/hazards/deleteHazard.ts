import { getHazardRetentionEndDate } from '@airfield/domain/hazards/rules';
import type { DeleteQuery } from '@airfield/domain/records/schemas';
import type { WriteContext } from '../../database/context.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { lockHazard } from './queries.ts';

export async function deleteHazard(
  context: WriteContext,
  id: string,
  { reason }: DeleteQuery,
): Promise<void> {
  const hazard = await lockHazard(context, id);

  await deleteRecord(context, 'hazards', hazard, {
    retentionEndDate: getHazardRetentionEndDate(hazard, context.timezone),
    reason,
  });
}
