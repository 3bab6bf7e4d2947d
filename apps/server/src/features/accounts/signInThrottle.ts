import { DomainError } from '@airfield/domain/errors/DomainError';
import { addMinutes } from '@airfield/domain/time/airportTime';
import { sql } from 'kysely';
import type { Services } from '../../services.ts';

export const THROTTLE_WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_PER_IP_ADDRESS = 10;
/** Higher than the limit per IP address, so that one IP address cannot lock a user out. */
const MAX_ATTEMPTS_PER_EMAIL = 100;

/** Counts the attempt before its password is checked, so that parallel guesses cannot exceed the limits. */
export async function recordSignInAttempt(
  { database, clock }: Services,
  email: string,
  ipAddress: string,
): Promise<void> {
  const now = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(transaction);
    const attempts = await transaction
      .selectFrom('signInAttempts')
      .select('ipAddress')
      .where('email', '=', email)
      .where('attemptedAt', '>', addMinutes(now, -THROTTLE_WINDOW_MINUTES))
      .execute();
    const ipAttemptCount = attempts.filter((attempt) => attempt.ipAddress === ipAddress).length;

    if (ipAttemptCount >= MAX_ATTEMPTS_PER_IP_ADDRESS || attempts.length >= MAX_ATTEMPTS_PER_EMAIL) {
      throw new DomainError(
        'too_many_attempts',
        `too many failed sign-ins within ${THROTTLE_WINDOW_MINUTES} minutes`,
      );
    }
    await transaction.insertInto('signInAttempts').values({ email, ipAddress, attemptedAt: now }).execute();
  });
}

export async function clearSignInAttempts(
  { database }: Services,
  email: string,
  ipAddress: string,
): Promise<void> {
  await database
    .deleteFrom('signInAttempts')
    .where('email', '=', email)
    .where('ipAddress', '=', ipAddress)
    .execute();
}
