import type { Membership } from '@airfield/domain/members/schemas';
import type { Transaction } from 'kysely';
import type { Database, Tables } from './tables.ts';

/** One airport at one instant. Jobs and the operator CLI have no more than this. */
export interface AirportContext {
  database: Database;
  airportId: string;
  timezone: string;
  now: string;
}

/** The context of a member's request. */
export interface MemberContext extends AirportContext {
  userId: string;
  membership: Membership;
}

export interface WriteContext extends MemberContext {
  database: Transaction<Tables>;
}

/** Returns when an action took place: the client's `performedAt` for offline work, but never in the future. */
export function getPerformedAt({ now }: AirportContext, { performedAt }: { performedAt?: string }): string {
  return performedAt && Date.parse(performedAt) < Date.parse(now) ? new Date(performedAt).toISOString() : now;
}
