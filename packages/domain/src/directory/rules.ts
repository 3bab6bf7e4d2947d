import { clamp } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { DomainError } from '../errors/DomainError.ts';
import { measureArea } from '../geometry/measurements.ts';
import type { Geometry } from '../geometry/schemas.ts';
import { addDays, countDaysBetween, toAirportTime } from '../time/airportTime.ts';
import type { Contact, LeaseFields, LeaseStatus, LeaseTerm } from './schemas.ts';

type DateRange = Pick<LeaseTerm, 'startDate' | 'endDate'>;

export const FIRST_NOTICE_DAY_COUNT = 90;
export const FINAL_NOTICE_DAY_COUNT = 30;

/** A lease includes both its first and its last day. */
export function getLeaseStatus({ startDate, endDate }: DateRange, today: string): LeaseStatus {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'active';
}

/** True for an active lease from its first notice on. */
export function isLeaseEnding(term: DateRange, today: string): boolean {
  return (
    getLeaseStatus(term, today) === 'active' &&
    countDaysBetween(today, term.endDate) <= FIRST_NOTICE_DAY_COUNT
  );
}

/** Returns the share of the term's days that have begun, from 0 to 1. */
export function getElapsedRatio({ startDate, endDate }: DateRange, today: string): number {
  return clamp((countDaysBetween(startDate, today) + 1) / (countDaysBetween(startDate, endDate) + 1), 0, 1);
}

/** Returns a lease on the same conditions that starts the day after `lease` ends, and runs as long. */
export function buildRenewal(lease: LeaseFields): LeaseFields {
  const start = toAirportTime(addDays(lease.endDate, 1), 'utc');
  const duration = start.diff(toAirportTime(lease.startDate, 'utc'), ['months', 'days']);
  return {
    ...pick(lease, ['propertyId', 'tenantContactId', 'rentCents', 'rentPeriod', 'number']),
    startDate: start.toISODate(),
    endDate: addDays(start.plus(duration).toISODate(), -1),
  };
}

export function isValidTerm({ startDate, endDate }: DateRange): boolean {
  return startDate <= endDate;
}

export function assertValidTerm(term: DateRange): void {
  if (!isValidTerm(term))
    throw new DomainError(
      'invalid_lease_term',
      `endDate ${term.endDate} is before startDate ${term.startDate}`,
    );
}

export function findOverlappingLeases(
  lease: DateRange & { id: string },
  propertyLeases: LeaseTerm[],
): LeaseTerm[] {
  return propertyLeases.filter(
    (other) => other.id !== lease.id && other.startDate <= lease.endDate && lease.startDate <= other.endDate,
  );
}

export function getPropertyArea(geometry: Geometry | null): number | null {
  return geometry && Math.round(measureArea(geometry));
}

export function getTenantName({ name, org }: Contact): string {
  return org || name;
}

/** Returns a `tel:` URL. An extension follows a comma, which dialers read as a pause. */
export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/(ext\.?|x)\s*(?=\d)/i, ',').replace(/[^\d+,]/g, '')}`;
}
