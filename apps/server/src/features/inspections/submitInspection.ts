import { assertNoAnswerErrors, findMissingAnswers } from '@airfield/domain/forms/answers';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { ActionInput } from '@airfield/domain/records/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { lockRunningInspection } from './lockRunningInspection.ts';
import { updateInspection } from './queries.ts';

export async function submitInspection(
  context: WriteContext,
  id: string,
  input: ActionInput,
): Promise<Inspection> {
  const inspection = await lockRunningInspection(context, id, input.version);
  assertNoAnswerErrors(findMissingAnswers(inspection.fields, inspection.answers));

  return updateInspection(context, id, {
    status: 'submitted',
    submittedAt: getPerformedAt(context, input),
    receivedAt: context.now,
  });
}
