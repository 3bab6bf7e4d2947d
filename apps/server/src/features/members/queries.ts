import { DomainError } from '@airfield/domain/errors/DomainError';
import { hasScope } from '@airfield/domain/members/permissions';
import type { Member, Scope } from '@airfield/domain/members/schemas';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';

const nameColumn = sql<string>`(select name from users where users.id = members.id)`.as('name');

export function listMembers(
  { database, airportId }: AirportContext,
  query: PageQuery,
): Promise<Page<Member>> {
  const members = database
    .selectFrom('members')
    .selectAll()
    .select(nameColumn)
    .where('airportId', '=', airportId);
  return fetchPage(members, query, { columns: ['id'], direction: 'asc' });
}

function findMember(context: AirportContext, userId: string): Promise<Member | undefined> {
  return context.database
    .selectFrom('members')
    .selectAll()
    .select(nameColumn)
    .where(isRecord(context, userId))
    .executeTakeFirst();
}

export async function getMember(context: AirportContext, userId: string): Promise<Member> {
  return requireRow(await findMember(context, userId), 'member', userId);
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
