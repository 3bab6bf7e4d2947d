import { DomainError } from '../errors/DomainError.ts';
import { getRetentionEndDate, INSPECTION_RETENTION_MONTHS } from '../records/retention.ts';
import type { AirportClock } from '../time/format.ts';
import type { NewNotam, Notam } from './schemas.ts';

export const NOTAM_STATUS_LABELS = {
  active: 'In effect',
  scheduled: 'Upcoming',
  expired: 'Expired',
  cancelled: 'Cancelled',
};
export type NotamStatus = keyof typeof NOTAM_STATUS_LABELS;

type NotamPeriod = Pick<Notam, 'startsAt' | 'endsAt' | 'cancelledAt'>;

export const CURRENT_NOTAM_STATUSES: NotamStatus[] = ['active', 'scheduled'];

export function getNotamStatus({ startsAt, endsAt, cancelledAt }: NotamPeriod, now: string): NotamStatus {
  if (cancelledAt) return 'cancelled';
  if (endsAt && Date.parse(endsAt) <= Date.parse(now)) return 'expired';
  // NOTAM times have a resolution of one minute, as does the phone's clock.
  return new Date(startsAt).setUTCSeconds(0, 0) <= Date.parse(now) ? 'active' : 'scheduled';
}

export function isNotamCurrent(notam: NotamPeriod, now: string): boolean {
  return CURRENT_NOTAM_STATUSES.includes(getNotamStatus(notam, now));
}

export function formatNotamTitle({ number }: Pick<Notam, 'number'>): string {
  return `NOTAM ${number}`.trim();
}

export function hasValidPeriod({ startsAt, endsAt }: NewNotam): boolean {
  return !endsAt || Date.parse(endsAt) > Date.parse(startsAt);
}

export function hasRequiredSurfaces({ closesSurfaces, assetIds = [] }: NewNotam): boolean {
  return !closesSurfaces || assetIds.length > 0;
}

export function assertValidNotam(notam: NewNotam): void {
  if (!hasValidPeriod(notam)) {
    throw new DomainError(
      'notam_period_invalid',
      `endsAt ${notam.endsAt} is not after startsAt ${notam.startsAt}`,
    );
  }
  if (!hasRequiredSurfaces(notam)) {
    throw new DomainError('notam_surface_required', 'closesSurfaces is true, but assetIds is empty');
  }
}

/** Retention runs from the NOTAM's end, so one without an end is always retained. */
export function getNotamRetentionEndDate(notam: NotamPeriod, { now, timezone }: AirportClock): string {
  return getRetentionEndDate(notam.cancelledAt ?? notam.endsAt ?? now, INSPECTION_RETENTION_MONTHS, timezone);
}
