import { DomainError } from '../errors/DomainError.ts';
import { formatCount, formatNumber } from '../text/format.ts';
import type { ComplianceTotals, PmOccurrence, PmSchedule, PmScheduleFields } from './schemas.ts';

export type PmOutcome = 'due' | 'overdue' | 'on_time' | 'late' | 'skipped';

export function getOutcome({ status, dueDate, completedOn }: PmOccurrence, today: string): PmOutcome {
  if (status === 'skipped') return 'skipped';
  if (completedOn) return completedOn <= dueDate ? 'on_time' : 'late';
  return dueDate < today ? 'overdue' : 'due';
}

export function isScheduleOverdue({ dueOccurrence }: PmSchedule, today: string): boolean {
  return dueOccurrence !== null && getOutcome(dueOccurrence, today) === 'overdue';
}

type Triggers = Partial<Pick<PmScheduleFields, 'intervalDays' | 'leadDays' | 'meterId' | 'meterThreshold'>>;

/** Returns messages for users, by field name. */
export function findTriggerErrors({
  intervalDays,
  leadDays = 0,
  meterId,
  meterThreshold,
}: Triggers): Record<string, string> {
  if (intervalDays && leadDays >= intervalDays)
    return { leadDays: 'The lead time must be shorter than the interval.' };
  if (meterId && !meterThreshold) return { meterThreshold: 'Enter the usage between services.' };
  return !meterId && meterThreshold ? { meterId: 'Choose the meter that counts this usage.' } : {};
}

export function assertValidTriggers(triggers: Triggers): void {
  const errors = findTriggerErrors(triggers);
  const [fieldName] = Object.keys(errors);
  if (fieldName)
    throw new DomainError('invalid_input', `${fieldName} does not fit the schedule's other trigger fields`, {
      errors,
    });
}

/** "Every 90 days or 250 hours", or "Once" for a schedule with neither trigger. */
export function describeTriggers({ intervalDays, meterThreshold }: Triggers, meterUnit = 'units'): string {
  if (!intervalDays && !meterThreshold) return 'Once';
  const triggers = [
    intervalDays && formatCount(intervalDays, 'day'),
    meterThreshold && `${formatNumber(meterThreshold)} ${meterUnit}`,
  ];
  return `Every ${triggers.filter(Boolean).join(' or ')}`;
}

/** Returns null when nothing was due. It rounds down, so that 100% means no slip at all. */
export function getCompliancePercent({ dueCount, onTimeCount }: ComplianceTotals): number | null {
  return dueCount === 0 ? null : Math.floor((100 * onTimeCount) / dueCount);
}
