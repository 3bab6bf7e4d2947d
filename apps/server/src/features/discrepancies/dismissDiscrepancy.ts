import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { ReasonActionInput } from '@airfield/domain/records/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { lockUnresolvedDiscrepancy } from './lockUnresolvedDiscrepancy.ts';
import { updateDiscrepancy } from './queries.ts';

export async function dismissDiscrepancy(
  context: WriteContext,
  id: string,
  input: ReasonActionInput,
): Promise<Discrepancy> {
  await lockUnresolvedDiscrepancy(context, id, input.version);

  return updateDiscrepancy(context, id, {
    status: 'dismissed',
    dismissalReason: input.reason,
    dismissedBy: context.userId,
    dismissedAt: getPerformedAt(context, input),
  });
}
