import { hash } from 'node:crypto';
import { hasScope } from '@airfield/domain/members/permissions';
import type { ReadinessItem } from '@airfield/domain/readiness/schemas';
import type { NotNull } from 'kysely';
import type { AirportContext, MemberContext } from '../../database/context.ts';
import {
  checkLightingLimits,
  checkOldDiscrepancies,
  checkOverdueWorkOrders,
  checkWildlifeTriggers,
} from './checks/airfieldChecks.ts';
import type { CheckResult } from './checks/checkResult.ts';
import {
  checkMissingDays,
  checkUnreviewedInspections,
  checkZeroDiscrepancyPeriod,
} from './checks/inspectionChecks.ts';
import { checkExpiringNotams, checkMissingNotams, checkNotamsAfterRepair } from './checks/notamChecks.ts';

/** In the order of READINESS_CODES. */
const CHECKS = [
  checkMissingNotams,
  checkLightingLimits,
  checkExpiringNotams,
  checkNotamsAfterRepair,
  checkWildlifeTriggers,
  checkMissingDays,
  checkOverdueWorkOrders,
  checkOldDiscrepancies,
  checkUnreviewedInspections,
  checkZeroDiscrepancyPeriod,
];

/** Returns a name-based UUID (version 8), so an item has its id before any row is stored for it. */
function computeItemId({ code, entityId, date, occurrenceKey }: CheckResult): string {
  const digest = hash('sha256', [code, entityId ?? date, occurrenceKey].join('|'));
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export async function runReadinessChecks(context: AirportContext): Promise<(CheckResult & { id: string })[]> {
  const results: CheckResult[] = [];
  for (const runCheck of CHECKS) results.push(...(await runCheck(context)));
  return results.map((result) => ({ ...result, id: computeItemId(result) }));
}

export async function listReadinessItems(context: MemberContext): Promise<ReadinessItem[]> {
  const acknowledgements = await context.database
    .selectFrom('readinessItems')
    .select(['id', 'note', 'acknowledgedBy', 'acknowledgedAt'])
    .where('airportId', '=', context.airportId)
    .where('note', 'is not', null)
    .$narrowType<{ note: NotNull; acknowledgedBy: NotNull; acknowledgedAt: NotNull }>()
    .execute();
  const acknowledgementsById = new Map(
    acknowledgements.map(({ id, ...acknowledgement }) => [id, acknowledgement]),
  );
  return (await runReadinessChecks(context))
    .filter(({ scope = null }) => hasScope(context.membership, scope))
    .map((result) => ({ ...result, acknowledgement: acknowledgementsById.get(result.id) ?? null }));
}
