import { assertNoAnswerErrors, findInvalidAnswers, mergeAnswers } from '@airfield/domain/forms/answers';
import type { Inspection, InspectionPatch } from '@airfield/domain/inspections/schemas';
import type { WriteContext } from '../../database/context.ts';
import { lockRunningInspection } from './lockRunningInspection.ts';
import { updateInspection } from './queries.ts';

export async function saveAnswers(
  context: WriteContext,
  id: string,
  patch: InspectionPatch,
): Promise<Inspection> {
  const inspection = await lockRunningInspection(context, id, patch.version);
  assertNoAnswerErrors(findInvalidAnswers(inspection.fields, patch.answers));

  return updateInspection(context, id, { answers: mergeAnswers(inspection.answers, patch.answers) });
}
