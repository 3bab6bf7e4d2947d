import { DomainError } from '../errors/DomainError.ts';
import { hasPermission } from '../members/permissions.ts';
import type { Membership } from '../members/schemas.ts';
import type { MeterReading } from './meterSchemas.ts';

export function canRemoveReading(membership: Membership, { readBy }: MeterReading): boolean {
  return readBy === membership.userId || hasPermission(membership, 'meter:write');
}

/** Only the latest reading can be removed, so that no past usage changes. `readings` are oldest first. */
export function assertReadingRemovable(
  membership: Membership,
  readings: MeterReading[],
  readingId: string,
): void {
  const latestReading = readings.at(-1);
  if (latestReading?.id !== readingId)
    throw new DomainError('reading_not_latest', `readingId ${readingId} is not the meter's latest reading`);
  if (!canRemoveReading(membership, latestReading))
    throw new DomainError('no_access', `removing another member's readingId ${readingId} needs meter:write`);
}
