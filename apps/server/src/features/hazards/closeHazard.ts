import { DomainError } from '@airfield/domain/errors/DomainError';
import { getActiveStatus, listOpenActions } from '@airfield/domain/hazards/rules';
import type { Hazard } from '@airfield/domain/hazards/schemas';
import { assertStatus } from '@airfield/domain/records/rules';
import type { ActionInput } from '@airfield/domain/records/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { lockActiveHazard, lockHazard, updateHazard } from './queries.ts';

export async function closeHazard(context: WriteContext, id: string, input: ActionInput): Promise<Hazard> {
  const openActionCount = listOpenActions(await lockActiveHazard(context, id, input.version)).length;
  if (openActionCount > 0)
    throw new DomainError('actions_open', `hazard ${id} has ${openActionCount} open corrective actions`);

  return updateHazard(context, id, { status: 'closed', closedAt: getPerformedAt(context, input) });
}

export async function reopenHazard(context: WriteContext, id: string, input: ActionInput): Promise<Hazard> {
  const hazard = await lockHazard(context, id, input.version);
  assertStatus(hazard, ['closed']);

  return updateHazard(context, id, { status: getActiveStatus(hazard.correctiveActions), closedAt: null });
}
