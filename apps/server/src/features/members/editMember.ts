import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Member, MemberPatch } from '@airfield/domain/members/schemas';
import { assertVersion } from '@airfield/domain/records/rules';
import type { WriteContext } from '../../database/context.ts';
import { countRows, isRecord } from '../../database/expressions.ts';
import { deleteUnreadableAlerts } from '../alerts/deleteUnreadableAlerts.ts';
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

export async function editMember(context: WriteContext, userId: string, patch: MemberPatch): Promise<Member> {
  const { database, airportId } = context;
  // Two managers who demote each other at once must not both succeed.
  await database.selectFrom('airports').select('id').where('id', '=', airportId).forNoKeyUpdate().execute();
  assertVersion(await getMember(context, userId), patch.version);

  await database.updateTable('members').set(patch).where(isRecord(context, userId)).execute();
  await assertManagerRemains(context);
  const member = await getMember(context, userId);
  await deleteUnreadableAlerts(context, { ...member, userId });
  return member;
}
