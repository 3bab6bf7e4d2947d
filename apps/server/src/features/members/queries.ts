import { DomainError } from '@airfield/domain/errors/DomainError';
import { hasPermission, hasScope } from '@airfield/domain/members/permissions';
import type { Member, Scope } from '@airfield/domain/members/schemas';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import type { AirportContext, MemberContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import type { MemberRow } from './tables.ts';

async function buildMembers({ database, membership }: MemberContext, rows: MemberRow[]): Promise<Member[]> {
  const ids = rows.map((row) => row.id);
  const users = await database.selectFrom('users').selectAll().where(isAnyOf('id', ids)).execute();
  const getUsers = groupRows(users, (user) => user.id);
  const canReadEmail = hasPermission(membership, 'settings:write');
  return rows.flatMap((row) =>
    getUsers(row.id).map((user) => ({
      ...row,
      name: user.name,
      email: canReadEmail ? user.email : null,
      isInvited: user.passwordHash === null,
    })),
  );
}

export async function listMembers(context: MemberContext, query: PageQuery): Promise<Page<Member>> {
  const members = context.database
    .selectFrom('members')
    .selectAll()
    .where('airportId', '=', context.airportId);
  const page = await fetchPage(members, query, { columns: ['id'], direction: 'asc' });
  return { ...page, items: await buildMembers(context, page.items) };
}

export function findMember(context: AirportContext, userId: string): Promise<MemberRow | undefined> {
  return context.database
    .selectFrom('members')
    .selectAll()
    .where(isRecord(context, userId))
    .executeTakeFirst();
}

export async function getMember(context: MemberContext, userId: string): Promise<Member> {
  const row = await findMember(context, userId);
  return requireRow((await buildMembers(context, row ? [row] : []))[0], 'member', userId);
}

/** An assignee must be an active member who can see records of `scope`. */
export async function assertAssignable(
  context: AirportContext,
  assigneeId: string,
  scope: Scope | null = null,
): Promise<void> {
  const member = await findMember(context, assigneeId);
  if (!member?.isActive || !hasScope(member, scope)) {
    throw new DomainError(
      'invalid_assignee',
      `assigneeId ${assigneeId} is not an active member with scope ${scope ?? 'any'}`,
    );
  }
}
