import type { Inspection } from '@airfield/domain/inspections/schemas';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import type { ActionInput } from '@airfield/domain/records/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { lockInspection, updateInspection } from './queries.ts';

export async function reviewInspection(
  context: WriteContext,
  id: string,
  input: ActionInput,
): Promise<Inspection> {
  const inspection = await lockInspection(context, id);
  assertVersion(inspection, input.version);
  assertStatus(inspection, ['submitted']);

  return updateInspection(context, id, {
    status: 'reviewed',
    reviewedBy: context.userId,
    reviewedAt: getPerformedAt(context, input),
  });
}
