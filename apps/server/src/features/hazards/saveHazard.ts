import { needsEscalation, type Risk } from '@airfield/domain/hazards/risk';
import type { Hazard, HazardPatch, NewAssessment, NewHazard } from '@airfield/domain/hazards/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { resolvePointName } from '../assets/resolvePointName.ts';
import { resolveCustomAnswers } from '../customFields/resolveCustomAnswers.ts';
import { getHazard, lockActiveHazard, updateHazard } from './queries.ts';

/** Adds an assessment to the history, and returns the hazard columns that it sets. */
async function recordAssessment(
  context: WriteContext,
  hazardId: string,
  input: NewAssessment,
): Promise<Risk & { isEscalated?: true }> {
  const { likelihood, severity, residualLikelihood, residualSeverity, note } = input;
  await context.database
    .insertInto('riskAssessments')
    .values({
      airportId: context.airportId,
      hazardId,
      likelihood,
      severity,
      residualLikelihood,
      residualSeverity,
      note,
      assessedBy: context.userId,
      assessedAt: getPerformedAt(context, input),
    })
    .execute();
  return { likelihood, severity, ...(needsEscalation(input) && { isEscalated: true }) };
}

export async function reportHazard(context: WriteContext, input: NewHazard): Promise<Hazard> {
  const { id } = await context.database
    .insertInto('hazards')
    .values({
      ...input,
      ...(await resolveCustomAnswers(context, 'hazard', input.custom)),
      airportId: context.airportId,
      locationName: await resolvePointName(context, input.location),
      isEscalated: needsEscalation(input),
      readerIds: [context.userId],
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAssessment(context, id, input);
  return getHazard(context, id);
}

export async function assessHazard(context: WriteContext, id: string, input: NewAssessment): Promise<Hazard> {
  await lockActiveHazard(context, id, input.version);

  return updateHazard(context, id, await recordAssessment(context, id, input));
}

export async function editHazard(context: WriteContext, id: string, patch: HazardPatch): Promise<Hazard> {
  const hazard = await lockActiveHazard(context, id, patch.version);
  const { likelihood, severity } = { ...hazard, ...patch };
  const isReassessed = likelihood !== hazard.likelihood || severity !== hazard.severity;

  return updateHazard(context, id, {
    ...patch,
    ...(isReassessed && (await recordAssessment(context, id, { likelihood, severity }))),
    ...(await resolveCustomAnswers(context, 'hazard', patch.custom, hazard)),
    locationName: await resolvePointName(context, patch.location),
  });
}
