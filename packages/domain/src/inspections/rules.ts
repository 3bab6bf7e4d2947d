import { getRetentionEndDate, INSPECTION_RETENTION_MONTHS } from '../records/retention.ts';
import { compareInstants } from '../time/airportTime.ts';
import type { Inspection, InspectionStatus } from './schemas.ts';

export const MISSED_AFTER_MINUTES = 24 * 60;

/** The statuses of an inspection that is neither submitted nor missed yet. */
export const PENDING_STATUSES: InspectionStatus[] = ['scheduled', 'in_progress'];

/** A missed inspection can still be started, and stays missed until it is submitted. */
export function getStartedStatus({ status }: Inspection): InspectionStatus {
  return status === 'missed' ? 'missed' : 'in_progress';
}

export function isRunning({ inspectorId, submittedAt }: Inspection): boolean {
  return inspectorId !== null && submittedAt === null;
}

export function isOverdue({ occurrenceDate, status, dueAt }: Inspection, now: string): boolean {
  return occurrenceDate !== null && PENDING_STATUSES.includes(status) && compareInstants(dueAt, now) <= 0;
}

export function isSubmittedLate({ occurrenceDate, submittedAt, dueAt }: Inspection): boolean {
  return occurrenceDate !== null && submittedAt !== null && compareInstants(submittedAt, dueAt) > 0;
}

export function compareByDueAt(first: Inspection, second: Inspection): number {
  return compareInstants(first.dueAt, second.dueAt) || first.name.localeCompare(second.name);
}

export function getInspectionRetentionEndDate(
  { part139, status, submittedAt, dueAt }: Inspection,
  timezone: string,
): string | null {
  if (!part139 || status === 'scheduled') return null;
  return getRetentionEndDate(submittedAt ?? dueAt, INSPECTION_RETENTION_MONTHS, timezone);
}
