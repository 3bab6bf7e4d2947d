import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Member, MemberPatch } from '@airfield/domain/members/schemas';
import { isInAudience } from '@airfield/domain/records/access';
import { entitySchema } from '@airfield/domain/records/entities';
import { assertVersion } from '@airfield/domain/records/rules';
import { sql, type SqlBool } from 'kysely';
import type { WriteContext } from '../../database/context.ts';
import { countRows, isAnyOf, isRecord } from '../../database/expressions.ts';
import { getMember } from './queries.ts';

/** A manager who has not accepted their invitation cannot run the airport, and so does not count. */
async function assertManagerRemains({ database, airportId }: WriteContext): Promise<void> {
  const managerCount = await countRows(
    database
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.id')
      .where('airportId', '=', airportId)
      .where('role', '=', 'manager')
      .where('isActive', '=', true)
      .where('passwordHash', 'is not', null),
  );
  if (managerCount === 0)
    throw new DomainError('last_manager', `airportId ${airportId} would have no active manager`);
}

/** An alert quotes its record, so it must not outlast the role that could read the record. */
async function deleteUnreadableAlerts(
  { database, airportId }: WriteContext,
  { id: userId, role, scopes }: Member,
): Promise<void> {
  const unreadableEntities = entitySchema.options.filter(
    (entity) => !isInAudience({ userId, role, scopes }, { entity, scope: null, ownerIds: [] }),
  );
  await database
    .deleteFrom('alerts')
    .where('airportId', '=', airportId)
    .where('userId', '=', userId)
    .where(isAnyOf('entity', unreadableEntities))
    .where(
      sql<SqlBool>`not exists (select from records where airport_id = ${airportId} and id = entity_id and user_id = any(owner_ids))`,
    )
    .execute();
}

export async function editMember(context: WriteContext, userId: string, patch: MemberPatch): Promise<Member> {
  const { database, airportId } = context;
  // Two managers who demote each other at once must not both succeed.
  await database.selectFrom('airports').select('id').where('id', '=', airportId).forNoKeyUpdate().execute();
  assertVersion(await getMember(context, userId), patch.version);

  await database.updateTable('members').set(patch).where(isRecord(context, userId)).execute();
  await assertManagerRemains(context);
  const member = await getMember(context, userId);
  await deleteUnreadableAlerts(context, member);
  return member;
}
