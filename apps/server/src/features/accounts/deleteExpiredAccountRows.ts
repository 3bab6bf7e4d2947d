import { addMinutes } from '@airfield/domain/time/airportTime';
import type { Services } from '../../services.ts';
import { THROTTLE_WINDOW_MINUTES } from './signInThrottle.ts';

/** A queue outlives its session, so a phone can repeat a request long after it first sent it. */
const IDEMPOTENCY_KEY_LIFETIME_MINUTES = 180 * 24 * 60;

export async function deleteExpiredAccountRows({ database, clock }: Services): Promise<void> {
  const now = clock.getNow();
  await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await database
    .deleteFrom('signInAttempts')
    .where('attemptedAt', '<', addMinutes(now, -THROTTLE_WINDOW_MINUTES))
    .execute();
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', addMinutes(now, -IDEMPOTENCY_KEY_LIFETIME_MINUTES))
    .execute();
}
