import { hasPermission } from '../members/permissions.ts';
import type { Membership } from '../members/schemas.ts';
import {
  ANALYSIS_RETENTION_MONTHS,
  getRetentionEndDate,
  MITIGATION_RETENTION_MONTHS,
} from '../records/retention.ts';
import { compareInstants } from '../time/airportTime.ts';
import { getRiskScore } from './risk.ts';
import type { CorrectiveAction, Hazard } from './schemas.ts';

export function listOpenActions({ correctiveActions }: Hazard): CorrectiveAction[] {
  return correctiveActions.filter((action) => !action.done);
}

export function isActionOverdue({ done, dueAt }: CorrectiveAction, now: string): boolean {
  return !done && dueAt < now;
}

export function canCompleteAction(membership: Membership, { ownerId }: CorrectiveAction): boolean {
  return ownerId === membership.userId || hasPermission(membership, 'safety:write');
}

/** Orders by score, then by severity, then newest first. */
export function compareHazards(first: Hazard, second: Hazard): number {
  return (
    getRiskScore(second) - getRiskScore(first) ||
    second.severity - first.severity ||
    compareInstants(second.createdAt, first.createdAt)
  );
}

/** 14 CFR 139.301: the later of 36 months after the analysis and 12 months after the last mitigation. */
export function getHazardRetentionEndDate(
  { assessments, correctiveActions }: Hazard,
  timezone: string,
): string | null {
  const endDates = [
    ...assessments.map(({ assessedAt }) =>
      getRetentionEndDate(assessedAt, ANALYSIS_RETENTION_MONTHS, timezone),
    ),
    ...correctiveActions.flatMap(({ doneAt }) =>
      doneAt ? getRetentionEndDate(doneAt, MITIGATION_RETENTION_MONTHS, timezone) : [],
    ),
  ];
  return endDates.sort().at(-1) ?? null;
}

/** A hazard that is not closed is being mitigated once it has an action. */
export function getActiveStatus(correctiveActions: CorrectiveAction[]): Hazard['status'] {
  return correctiveActions.length > 0 ? 'mitigating' : 'open';
}
