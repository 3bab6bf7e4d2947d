import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import type { Database } from '../../database/tables.ts';

/** The library's defaults are OWASP's recommendation: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal whether a user exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** Stores a new password and ends each of the user's sessions except `keptSessionId`. */
export async function replacePassword(
  database: Database,
  userId: string,
  password: string,
  keptSessionId: string | null = null,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', 'is distinct from', keptSessionId)
      .execute();
    // Closes the sockets of the ended sessions, and announces that an invited member has joined.
    await sql`select notify_change(airport_id, id) from members where id = ${userId}`.execute(transaction);
  });
}
