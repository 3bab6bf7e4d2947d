import type { Preferences } from '@airfield/domain/accounts/schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/tables.ts';
import type { AccountTables } from './tables.ts';

type UserRow = Selectable<AccountTables['users']>;

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function updatePreferences(
  database: Database,
  userId: string,
  preferences: Preferences,
): Promise<Preferences> {
  return database
    .updateTable('users')
    .set(preferences)
    .where('id', '=', userId)
    .returning('emailPreference')
    .executeTakeFirstOrThrow();
}
