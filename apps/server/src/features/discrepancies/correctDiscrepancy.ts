import type { Correction, CorrectionInput, Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { lockUnresolvedDiscrepancy } from './lockUnresolvedDiscrepancy.ts';
import { updateDiscrepancy } from './queries.ts';

/** Records who corrected a discrepancy, when and how: on the spot, or by its work order. */
export function recordCorrection(
  context: WriteContext,
  id: string,
  correction: Correction,
): Promise<Discrepancy> {
  return updateDiscrepancy(context, id, { status: 'corrected', ...correction });
}

export async function correctDiscrepancy(
  context: WriteContext,
  id: string,
  input: CorrectionInput,
): Promise<Discrepancy> {
  await lockUnresolvedDiscrepancy(context, id, input.version);

  return recordCorrection(context, id, {
    correctiveAction: input.correctiveAction,
    correctedBy: context.userId,
    correctedAt: getPerformedAt(context, input),
  });
}
