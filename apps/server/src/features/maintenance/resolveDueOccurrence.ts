import { DomainError } from '@airfield/domain/errors/DomainError';
import type { PmOccurrence, PmSchedule } from '@airfield/domain/maintenance/schemas';
import { assertVersion } from '@airfield/domain/records/rules';
import type { ActionInput, ReasonActionInput } from '@airfield/domain/records/schemas';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { getPmSchedule, lockPmSchedule } from './queries.ts';
import { raiseWorkOrder } from './raiseDueMaintenance.ts';

/** Returns the due occurrence whose work order was rejected or deleted. */
function getUnlinkedOccurrence(schedule: PmSchedule, { version }: ActionInput): PmOccurrence {
  assertVersion(schedule, version);
  if (!schedule.dueOccurrence || schedule.dueOccurrence.workOrderId) {
    throw new DomainError(
      'invalid_status',
      `pm_schedule ${schedule.id} has no due occurrence without a work order`,
    );
  }
  return schedule.dueOccurrence;
}

export async function raiseOccurrenceAgain(
  context: WriteContext,
  scheduleId: string,
  input: ActionInput,
): Promise<PmSchedule> {
  const schedule = await lockPmSchedule(context, scheduleId);

  await raiseWorkOrder(context, schedule, getUnlinkedOccurrence(schedule, input));
  return getPmSchedule(context, scheduleId);
}

export async function skipOccurrence(
  context: WriteContext,
  scheduleId: string,
  input: ReasonActionInput,
): Promise<PmSchedule> {
  const occurrence = getUnlinkedOccurrence(await lockPmSchedule(context, scheduleId), input);

  await context.database
    .updateTable('pmOccurrences')
    .set({ status: 'skipped', skipReason: input.reason })
    .where(isRecord(context, occurrence.id))
    .execute();
  return getPmSchedule(context, scheduleId);
}
