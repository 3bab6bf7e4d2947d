import type { Role, Scope } from '@airfield/domain/members/schemas';
import type { Database } from '../../database/tables.ts';
import { findUserByEmail } from '../accounts/queries.ts';
import { deleteUnreadableAlerts } from '../alerts/deleteUnreadableAlerts.ts';

interface NewMember {
  airportId: string;
  email: string;
  name: string;
  role: Role;
  scopes: Scope[];
  /** Called only when no user has `email` yet. Null leaves the user to accept an invitation. */
  getPasswordHash: () => Promise<string | null>;
}

/** Adds a user to an airport, or updates their role and scopes there. Returns the user id. */
export async function addMember(
  database: Database,
  { airportId, email, name, role, scopes, getPasswordHash }: NewMember,
): Promise<string> {
  const user =
    (await findUserByEmail(database, email)) ??
    (await database
      .insertInto('users')
      .values({ email, name, passwordHash: await getPasswordHash() })
      .returning('id')
      .executeTakeFirstOrThrow());

  await database
    .insertInto('members')
    .values({ airportId, id: user.id, role, scopes })
    .onConflict((conflict) =>
      conflict.columns(['airportId', 'id']).doUpdateSet({ role, scopes, isActive: true }),
    )
    .execute();
  await deleteUnreadableAlerts({ database, airportId }, { userId: user.id, role, scopes });
  return user.id;
}
