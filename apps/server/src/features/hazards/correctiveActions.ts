import { DomainError } from '@airfield/domain/errors/DomainError';
import { canCompleteAction, getActiveStatus } from '@airfield/domain/hazards/rules';
import type {
  CompleteActionInput,
  CorrectiveAction,
  Hazard,
  RemoveActionInput,
  SaveActionInput,
} from '@airfield/domain/hazards/schemas';
import { uniq } from 'es-toolkit';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { requireRow } from '../../database/rows.ts';
import { assertAssignable } from '../members/queries.ts';
import { getHazard, lockActiveHazard, updateHazard } from './queries.ts';

/** Keeps a hazard's reader ids within the size of a NOTIFY payload. */
const MAX_ACTION_COUNT = 100;

function getAction({ correctiveActions }: Hazard, id: string): CorrectiveAction {
  const action = correctiveActions.find((candidate) => candidate.id === id);
  return requireRow(action, 'corrective_action', id);
}

/** A hazard with actions is being mitigated, and their owners may read it. */
async function applyActionChanges(context: WriteContext, hazardId: string): Promise<Hazard> {
  const { createdBy, correctiveActions } = await getHazard(context, hazardId);
  const readerIds = uniq([createdBy, ...correctiveActions.map((action) => action.ownerId)]).filter(
    (id) => id !== null,
  );
  return updateHazard(context, hazardId, { status: getActiveStatus(correctiveActions), readerIds });
}

/** Adds an action, or changes the one with `input.id`. */
export async function saveAction(
  context: WriteContext,
  hazardId: string,
  { id, version, description, ownerId, dueAt }: SaveActionInput,
): Promise<Hazard> {
  const { correctiveActions } = await lockActiveHazard(context, hazardId, version);
  await assertAssignable(context, ownerId);
  if (correctiveActions.filter((action) => action.id !== id).length >= MAX_ACTION_COUNT) {
    throw new DomainError(
      'too_many_actions',
      `hazard ${hazardId} already has ${MAX_ACTION_COUNT} corrective actions`,
      { parameters: { maxCount: MAX_ACTION_COUNT } },
    );
  }

  const fields = { description, ownerId, dueAt, isOverdueAlerted: false };
  await context.database
    .insertInto('correctiveActions')
    .values({ ...fields, airportId: context.airportId, hazardId, id })
    .onConflict((conflict) => conflict.columns(['airportId', 'hazardId', 'id']).doUpdateSet(fields))
    .execute();
  return applyActionChanges(context, hazardId);
}

export async function completeAction(
  context: WriteContext,
  hazardId: string,
  input: CompleteActionInput,
): Promise<Hazard> {
  const action = getAction(await lockActiveHazard(context, hazardId, input.version), input.id);
  if (!canCompleteAction(context.membership, action)) {
    throw new DomainError(
      'no_access',
      `userId ${context.userId} does not own corrective_action ${action.id}`,
    );
  }

  await context.database
    .updateTable('correctiveActions')
    .set({ doneAt: input.done ? getPerformedAt(context, input) : null })
    .where(isRecord(context, action.id))
    .where('hazardId', '=', hazardId)
    .execute();
  return applyActionChanges(context, hazardId);
}

export async function removeAction(
  context: WriteContext,
  hazardId: string,
  input: RemoveActionInput,
): Promise<Hazard> {
  const action = getAction(await lockActiveHazard(context, hazardId, input.version), input.id);

  await context.database
    .deleteFrom('correctiveActions')
    .where(isRecord(context, action.id))
    .where('hazardId', '=', hazardId)
    .execute();
  return applyActionChanges(context, hazardId);
}
