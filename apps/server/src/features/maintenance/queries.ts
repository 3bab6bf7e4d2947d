import type {
  PmOccurrence,
  PmOccurrenceQuery,
  PmSchedule,
  PmScheduleQuery,
} from '@airfield/domain/maintenance/schemas';
import { assertScopeAccess, hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { countRows, isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import type { Tables } from '../../database/tables.ts';
import { selectCategoryName } from '../categories/expressions.ts';
import { buildClassificationCondition, hasSlipped, isOverdue } from './expressions.ts';
import type { PmScheduleRow } from './tables.ts';

function redactCost<Row extends { estimatedCostCents: number | null }>(
  { membership }: MemberContext,
  row: Row,
): Row {
  return hasPermission(membership, 'pm_compliance:read') ? row : { ...row, estimatedCostCents: null };
}

export function selectVisibleOccurrences({
  database,
  airportId,
  membership,
}: MemberContext): SelectQueryBuilder<Tables, 'pmOccurrences', object> {
  return database
    .selectFrom('pmOccurrences')
    .where('airportId', '=', airportId)
    .where(isAnyOf('scope', membership.scopes));
}

export async function loadScheduleParts(
  { database, airportId }: AirportContext,
  scheduleIds: string[],
): Promise<(scheduleId: string) => PmSchedule['neededParts']> {
  const neededParts = await database
    .selectFrom('pmScheduleParts')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('scheduleId', scheduleIds))
    .orderBy('partId')
    .execute();
  const getRows = groupRows(neededParts, (part) => part.scheduleId);
  return (scheduleId) =>
    getRows(scheduleId).map(({ partId, quantityNeeded, note }) => ({ partId, quantityNeeded, note }));
}

async function buildSchedules(context: MemberContext, rows: PmScheduleRow[]): Promise<PmSchedule[]> {
  const ids = rows.map((row) => row.id);
  const getParts = await loadScheduleParts(context, ids);
  const occurrences = await selectVisibleOccurrences(context)
    .selectAll()
    .select(selectCategoryName(context))
    .where('status', '=', 'due')
    .where(isAnyOf('scheduleId', ids))
    .execute();
  const dueOccurrences = new Map(
    occurrences.map((occurrence) => [occurrence.scheduleId, redactCost(context, occurrence)]),
  );
  return rows.map((row) => ({
    ...redactCost(context, row),
    neededParts: getParts(row.id),
    dueOccurrence: dueOccurrences.get(row.id) ?? null,
  }));
}

export async function listPmSchedules(
  context: MemberContext,
  query: PmScheduleQuery,
): Promise<Page<PmSchedule>> {
  let schedules = context.database
    .selectFrom('pmSchedules')
    .selectAll()
    .select(selectCategoryName(context))
    .where('airportId', '=', context.airportId)
    .where(isAnyOf('scope', context.membership.scopes))
    .where(await buildClassificationCondition(context, query));
  if (query.meterId) schedules = schedules.where('meterId', '=', query.meterId);
  if (query.status === 'paused') schedules = schedules.where('isPaused', '=', true);
  if (query.status === 'overdue')
    schedules = schedules.where(
      'id',
      'in',
      selectVisibleOccurrences(context).select('scheduleId').where(isOverdue(context)),
    );

  const page = await fetchPage(schedules, query, { columns: ['sortDate', 'id'], direction: 'asc' });
  return { ...page, items: await buildSchedules(context, page.items) };
}

export async function getPmSchedule(context: MemberContext, id: string): Promise<PmSchedule> {
  const rows = await context.database
    .selectFrom('pmSchedules')
    .selectAll()
    .select(selectCategoryName(context))
    .where(isRecord(context, id))
    .execute();
  const schedule = requireRow((await buildSchedules(context, rows))[0], 'pm_schedule', id);
  assertScopeAccess(context.membership, schedule.scope);
  return schedule;
}

export async function lockPmSchedule(context: WriteContext, id: string): Promise<PmSchedule> {
  await lockRow(context, 'pmSchedules', id);
  return getPmSchedule(context, id);
}

export async function listPmOccurrences(
  context: MemberContext,
  query: PmOccurrenceQuery,
): Promise<Page<PmOccurrence>> {
  const { scheduleId, assetId, dueFrom, dueThrough, outcome } = query;
  let occurrences = selectVisibleOccurrences(context)
    .selectAll()
    .select(selectCategoryName(context))
    .where(await buildClassificationCondition(context, query));
  if (scheduleId) occurrences = occurrences.where('scheduleId', '=', scheduleId);
  if (assetId) occurrences = occurrences.where('assetId', '=', assetId);
  if (outcome)
    occurrences = occurrences.where(outcome === 'overdue' ? isOverdue(context) : hasSlipped(context));
  if (dueThrough) occurrences = occurrences.where('dueDate', '<=', dueThrough);
  if (dueFrom && dueThrough) occurrences = occurrences.where('dueDate', '>=', dueFrom);
  // As in compliance, a period that runs to today includes what is still overdue from before it.
  if (dueFrom && !dueThrough)
    occurrences = occurrences.where(sql<SqlBool>`(due_date >= ${dueFrom} or ${isOverdue(context)})`);

  const page = await fetchPage(occurrences, query, { columns: ['dueDate', 'id'], direction: 'desc' });
  return { ...page, items: page.items.map((occurrence) => redactCost(context, occurrence)) };
}

export async function countOverduePm(context: MemberContext): Promise<number> {
  if (!hasPermission(context.membership, 'pm:read')) return 0;
  return countRows(selectVisibleOccurrences(context).where(isOverdue(context)));
}
