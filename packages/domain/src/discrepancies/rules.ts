import type { LatLng } from '../geometry/positions.ts';
import { compareByPriorityDescending } from '../records/priority.ts';
import { getRetentionEndDate, INSPECTION_RETENTION_MONTHS } from '../records/retention.ts';
import type { Discrepancy, DiscrepancyStatus } from './schemas.ts';

/** The statuses from which a discrepancy can be dismissed, corrected on the spot or converted. */
export const UNRESOLVED_STATUSES: DiscrepancyStatus[] = ['new', 'triaged'];

export function isUnresolved(discrepancy: Pick<Discrepancy, 'status'>): boolean {
  return UNRESOLVED_STATUSES.includes(discrepancy.status);
}

/** A converted discrepancy is neither resolved nor unresolved: its work order decides. */
export function isResolved({ status }: Pick<Discrepancy, 'status'>): boolean {
  return status === 'corrected' || status === 'dismissed';
}

/** A new discrepancy needs attention; a high or Part 139 one does until it has a work order. */
export function needsAttention({
  status,
  severity,
  part139,
}: Pick<Discrepancy, 'status' | 'severity' | 'part139'>): boolean {
  return status === 'new' || (status === 'triaged' && (severity === 'high' || part139));
}

/** Orders by severity, then newest first. */
export function compareDiscrepancies(first: Discrepancy, second: Discrepancy): number {
  return (
    compareByPriorityDescending(first.severity, second.severity) ||
    Date.parse(second.reportedAt) - Date.parse(first.reportedAt)
  );
}

export function getDiscrepancyRetentionEndDate(discrepancy: Discrepancy, timezone: string): string | null {
  if (!discrepancy.part139 && !discrepancy.notamRequired) return null;
  return getRetentionEndDate(
    discrepancy.correctedAt ?? discrepancy.reportedAt,
    INSPECTION_RETENTION_MONTHS,
    timezone,
  );
}

export function getPin({ lat, lng }: Pick<Discrepancy, 'lat' | 'lng'>): LatLng | null {
  return lat === null || lng === null ? null : { lat, lng };
}
