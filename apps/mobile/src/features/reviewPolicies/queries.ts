import { SCOPE_LABELS, type Scope } from '@airfield/domain/members/schemas';
import type { ReviewPolicy } from '@airfield/domain/reviewPolicies/schemas';
import { buildReviewSteps, DEFAULT_REVIEW_ROLES } from '@airfield/domain/workOrders/reviewSteps';
import type { ReviewStep } from '@airfield/domain/workOrders/schemas';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveQuery } from '../../sync/useActiveRecords.ts';

export const reviewPolicyCollection: Collection<ReviewPolicy> = {
  entity: 'review_policy',
  permission: 'airport:read',
  activeSet: ALL_RECORDS,
  getTitle: (policy) => `${SCOPE_LABELS[policy.scope]} review steps`,
  hasForm: true,
  fields: { roles: { label: 'Steps' } },
};

/** Returns a builder of the unsigned steps that the server gives a work order of a scope. */
export function useReviewSteps(): (scope: Scope) => ReviewStep[] {
  const { data: policies } = useActiveQuery(reviewPolicyCollection);
  return (scope) =>
    buildReviewSteps(policies?.find((policy) => policy.scope === scope)?.roles ?? DEFAULT_REVIEW_ROLES);
}
