import { DomainError } from '../errors/DomainError.ts';
import type { Membership, Role } from '../members/schemas.ts';
import type { ReviewStep, WorkOrder } from './schemas.ts';

export const DEFAULT_REVIEW_ROLES: Role[] = ['supervisor'];

export function buildReviewSteps(roles: Role[]): ReviewStep[] {
  return roles.map((role, index) => ({
    order: index + 1,
    role,
    signedBy: null,
    signedAt: null,
    signature: null,
  }));
}

export function getNextReviewStep(steps: ReviewStep[]): ReviewStep | undefined {
  return steps.find((step) => step.signedBy === null);
}

export function isFinalSignature(steps: ReviewStep[]): boolean {
  return steps.filter((step) => step.signedBy === null).length === 1;
}

function hasSigned(membership: Membership, steps: ReviewStep[]): boolean {
  return steps.some((step) => step.signedBy === membership.userId);
}

function hasStepRole(membership: Membership, step: ReviewStep): boolean {
  return membership.role === 'manager' || membership.role === step.role;
}

export function canSignWorkOrder(
  membership: Membership,
  { status, reviewSteps }: Pick<WorkOrder, 'status' | 'reviewSteps'>,
): boolean {
  const step = getNextReviewStep(reviewSteps);
  return (
    status === 'in_review' &&
    step !== undefined &&
    hasStepRole(membership, step) &&
    !hasSigned(membership, reviewSteps)
  );
}

/** Returns the next step, or throws if the member may not sign it. */
export function getSignableStep(membership: Membership, steps: ReviewStep[]): ReviewStep {
  if (hasSigned(membership, steps)) {
    throw new DomainError('already_signed', `userId ${membership.userId} has already signed a review step`);
  }
  const step = getNextReviewStep(steps);
  if (!step || !hasStepRole(membership, step)) {
    throw new DomainError(
      'no_access',
      `role ${membership.role} cannot sign the review step of role ${step?.role}`,
    );
  }
  return step;
}
