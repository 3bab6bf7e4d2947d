import { suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { ACTIVE_DISCREPANCY_STATUSES } from '@airfield/domain/discrepancies/schemas';
import { describeWorkingCount } from '@airfield/domain/lighting/limits';
import { formatSystemName } from '@airfield/domain/lighting/systemTypes';
import { joinDetails } from '@airfield/domain/text/format';
import { addMinutes, getAirportDate } from '@airfield/domain/time/airportTime';
import { formatDate } from '@airfield/domain/time/format';
import { getSpeciesLabel } from '@airfield/domain/wildlife/format';
import { listAssessmentTriggers } from '@airfield/domain/wildlife/rules';
import { ASSESSMENT_TRIGGER_LABELS } from '@airfield/domain/wildlife/schemas';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { UNFINISHED_WORK_ORDER_STATUSES } from '@airfield/domain/workOrders/schemas';
import type { AirportContext } from '../../../database/context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { listEvaluatedSystems } from '../../lighting/queries.ts';
import { getReviewPeriodStart, type CheckResult } from './checkResult.ts';

const DEFAULT_REPAIR_PERIOD_MINUTES = 30 * 24 * 60;

export async function checkOverdueWorkOrders({
  database,
  airportId,
  now,
  timezone,
}: AirportContext): Promise<CheckResult[]> {
  const workOrders = await database
    .selectFrom('workOrders')
    .select(['id', 'number', 'title', 'scope', 'dueAt'])
    .where('airportId', '=', airportId)
    .where('part139', '=', true)
    .where(isAnyOf('status', UNFINISHED_WORK_ORDER_STATUSES))
    .where('dueAt', '<', now)
    .orderBy('dueAt')
    .$narrowType<{ dueAt: string }>()
    .execute();
  return workOrders.map((workOrder) => ({
    code: 'repair_overdue',
    entity: 'work_order',
    entityId: workOrder.id,
    scope: workOrder.scope,
    occurrenceKey: workOrder.dueAt,
    detail: joinDetails(
      workOrder.title,
      formatWorkOrderNumber(workOrder),
      `due ${formatDate(workOrder.dueAt, timezone)}`,
    ),
  }));
}

/** Covers the findings whose repair has no due time. */
export async function checkOldDiscrepancies({
  database,
  airportId,
  now,
  timezone,
}: AirportContext): Promise<CheckResult[]> {
  const discrepancies = await database
    .selectFrom('discrepancies')
    .leftJoin('workOrders', (join) =>
      join.on('workOrders.airportId', '=', airportId).onRef('workOrders.id', '=', 'workOrderId'),
    )
    .select(['discrepancies.id', 'discrepancies.description', 'reportedAt'])
    .where('discrepancies.airportId', '=', airportId)
    .where('discrepancies.part139', '=', true)
    .where(isAnyOf('discrepancies.status', ACTIVE_DISCREPANCY_STATUSES))
    .where('reportedAt', '<', addMinutes(now, -DEFAULT_REPAIR_PERIOD_MINUTES))
    .where('dueAt', 'is', null)
    .orderBy('reportedAt')
    .execute();
  return discrepancies.map((discrepancy) => ({
    code: 'repair_overdue',
    entity: 'discrepancy',
    entityId: discrepancy.id,
    detail: joinDetails(suggestTitle(discrepancy), `found ${formatDate(discrepancy.reportedAt, timezone)}`),
  }));
}

export async function checkLightingLimits(context: AirportContext): Promise<CheckResult[]> {
  return (await listEvaluatedSystems(context))
    .filter((system) => system.level === 'below_limit')
    .map((system) => ({
      code: 'lighting_below_limit',
      entity: 'lighting_system',
      entityId: system.id,
      occurrenceKey: system.failedLightIds.join(),
      detail: joinDetails(formatSystemName(system), system.runwayName, describeWorkingCount(system)),
    }));
}

export async function checkWildlifeTriggers(context: AirportContext): Promise<CheckResult[]> {
  const { database, airportId, timezone } = context;
  const strikes = await database
    .selectFrom('wildlifeEvents')
    .select([
      'id',
      'occurredAt',
      'species',
      'type',
      'isAirCarrier',
      'count',
      'countRange',
      'damage',
      'ingestions',
    ])
    .where('airportId', '=', airportId)
    .where('meetsAssessmentTrigger', '=', true)
    .where('occurredAt', '>=', getReviewPeriodStart(context))
    .orderBy('occurredAt', 'desc')
    .execute();
  return strikes.map((strike) => ({
    code: 'wildlife_trigger',
    entity: 'wildlife_event',
    entityId: strike.id,
    date: getAirportDate(strike.occurredAt, timezone),
    detail: joinDetails(
      getSpeciesLabel(strike.species),
      ...listAssessmentTriggers(strike).map((trigger) => ASSESSMENT_TRIGGER_LABELS[trigger]),
      formatDate(strike.occurredAt, timezone),
    ),
  }));
}
