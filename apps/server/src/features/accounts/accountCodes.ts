import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from '@airfield/domain/time/airportTime';
import { sql } from 'kysely';
import type { Services } from '../../services.ts';
import type { AccountTables } from './tables.ts';

/** Without 0, 1, I, L and O, which people confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 4;
const MAX_ATTEMPT_COUNT = 5;
const LIFETIME_MINUTES = { invitation: 7 * 24 * 60, password_reset: 30 };

function generateCodeGroup(): string {
  return Array.from({ length: CODE_GROUP_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
}

/** The hash is keyed, because a code is short enough to brute-force from a copy of the database. */
function hashCode({ jwtSecret }: Services, code: string): string {
  return createHmac('sha256', jwtSecret).update(code.toUpperCase().replace(/[\s-]/g, '')).digest('hex');
}

/** Returns a new code, which replaces the user's previous one of the same purpose. */
export async function issueAccountCode(
  services: Services,
  userId: string,
  purpose: AccountTables['accountCodes']['purpose'],
): Promise<string> {
  const code = `${generateCodeGroup()}-${generateCodeGroup()}`;
  const values = {
    codeHash: hashCode(services, code),
    attemptCount: 0,
    expiresAt: addMinutes(services.clock.getNow(), LIFETIME_MINUTES[purpose]),
  };
  await services.database
    .insertInto('accountCodes')
    .values({ userId, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(values))
    .execute();
  return code;
}

/** Counts an attempt. A correct code deletes all of the user's codes and returns true, once. */
export async function redeemAccountCode(services: Services, userId: string, code: string): Promise<boolean> {
  const { database, clock } = services;
  const validCodes = await database
    .updateTable('accountCodes')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('userId', '=', userId)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.getNow())
    .returning('codeHash')
    .execute();
  if (!validCodes.some(({ codeHash }) => codeHash === hashCode(services, code))) return false;

  const { numDeletedRows } = await database
    .deleteFrom('accountCodes')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
