import { DomainError } from '../errors/DomainError.ts';
import { measureArea } from '../geometry/measurements.ts';
import type { Geometry } from '../geometry/schemas.ts';
import type { Contact, LeaseStatus, LeaseTerm } from './schemas.ts';

type DateRange = Pick<LeaseTerm, 'startDate' | 'endDate'>;

export const FIRST_NOTICE_DAY_COUNT = 90;
export const FINAL_NOTICE_DAY_COUNT = 30;

/** A lease includes both its first and its last day. */
export function getLeaseStatus({ startDate, endDate }: DateRange, today: string): LeaseStatus {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'active';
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
