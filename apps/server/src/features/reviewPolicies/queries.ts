import { assertScopeAccess } from '@airfield/domain/members/permissions';
import type { Scope } from '@airfield/domain/members/schemas';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import type { ReviewPolicy, ReviewRole } from '@airfield/domain/reviewPolicies/schemas';
import type { AirportContext, MemberContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';

export function listReviewPolicies(
  { database, airportId, membership }: MemberContext,
  query: PageQuery,
): Promise<Page<ReviewPolicy>> {
  const policies = database
    .selectFrom('reviewPolicies')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('scope', membership.scopes));
  return fetchPage(policies, query, { columns: ['scope'], direction: 'asc' });
}

export async function getReviewPolicy(context: MemberContext, id: string): Promise<ReviewPolicy> {
  const row = await context.database
    .selectFrom('reviewPolicies')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  const policy = requireRow(row, 'review_policy', id);
  assertScopeAccess(context.membership, policy.scope);
  return policy;
}

export async function getReviewRoles(
  { database, airportId }: AirportContext,
  scope: Scope,
): Promise<ReviewRole[]> {
  const { roles } = await database
    .selectFrom('reviewPolicies')
    .select('roles')
    .where('airportId', '=', airportId)
    .where('scope', '=', scope)
    .executeTakeFirstOrThrow();
  return roles;
}
