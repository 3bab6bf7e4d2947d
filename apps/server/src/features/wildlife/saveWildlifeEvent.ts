import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertVersion } from '@airfield/domain/records/rules';
import { FUTURE_EVENT_MESSAGE, isInFuture, listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import {
  DEFAULT_EVENT_FIELDS,
  type NewWildlifeEvent,
  type WildlifeEvent,
  type WildlifeEventPatch,
} from '@airfield/domain/wildlife/schemas';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { resolveCustomAnswers } from '../customFields/resolveCustomAnswers.ts';
import { loadSpeciesLookup } from '../species/queries.ts';
import { buildLocationColumns, buildSpeciesColumns } from './derivedColumns.ts';
import { getWildlifeEvent, lockWildlifeEvent } from './queries.ts';

function assertNotInFuture(occurredAt: string, now: string): void {
  if (isInFuture(occurredAt, now)) {
    throw new DomainError('invalid_input', `occurredAt ${occurredAt} is after the current time ${now}`, {
      errors: { occurredAt: FUTURE_EVENT_MESSAGE },
    });
  }
}

export async function createWildlifeEvent(
  context: WriteContext,
  { custom, ...input }: NewWildlifeEvent,
): Promise<WildlifeEvent> {
  assertNotInFuture(input.occurredAt, context.now);
  const fields = { ...DEFAULT_EVENT_FIELDS, ...input };

  const { id } = await context.database
    .insertInto('wildlifeEvents')
    .values({
      ...fields,
      ...buildSpeciesColumns(await loadSpeciesLookup(context), fields.species),
      ...(await buildLocationColumns(context, fields.geometry)),
      ...(await resolveCustomAnswers(context, 'wildlife', custom)),
      assessmentTriggers: listAssessmentTriggers(fields),
      airportId: context.airportId,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getWildlifeEvent(context, id);
}

export async function editWildlifeEvent(
  context: WriteContext,
  id: string,
  { custom, ...patch }: WildlifeEventPatch,
): Promise<WildlifeEvent> {
  const event = await lockWildlifeEvent(context, id);
  assertVersion(event, patch.version);
  if (patch.occurredAt) assertNotInFuture(patch.occurredAt, context.now);

  await context.database
    .updateTable('wildlifeEvents')
    .set({
      ...patch,
      ...(patch.species !== undefined &&
        buildSpeciesColumns(await loadSpeciesLookup(context), patch.species)),
      ...(patch.geometry !== undefined && (await buildLocationColumns(context, patch.geometry))),
      ...(await resolveCustomAnswers(context, 'wildlife', custom, event)),
      assessmentTriggers: listAssessmentTriggers({ ...event, ...patch }),
    })
    .where(isRecord(context, id))
    .execute();
  return getWildlifeEvent(context, id);
}
