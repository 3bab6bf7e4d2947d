import type { Scope } from '@airfield/domain/members/schemas';
import type { ReadinessItem } from '@airfield/domain/readiness/schemas';
import { INSPECTION_RETENTION_MONTHS } from '@airfield/domain/records/retention';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import type { AirportContext } from '../../../database/context.ts';

export interface CheckResult extends Omit<ReadinessItem, 'id' | 'acknowledgement'> {
  /** Tells one occurrence on a record from the next, so that an acknowledgement does not hide a later one. */
  occurrenceKey?: string | null;
  /** Only members of this scope see the item. */
  scope?: Scope;
}

/** Returns the first instant of the period whose records an inspector can ask for. */
export function getReviewPeriodStart({ now, timezone }: AirportContext): string {
  return toAirportTime(now, timezone).minus({ months: INSPECTION_RETENTION_MONTHS }).startOf('month').toISO();
}
