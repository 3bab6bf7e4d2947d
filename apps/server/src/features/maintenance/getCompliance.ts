import type { Compliance, ComplianceQuery, ComplianceTotals } from '@airfield/domain/maintenance/schemas';
import { getAirportDate, toAirportTime } from '@airfield/domain/time/airportTime';
import { orderBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { selectCategoryName } from '../categories/expressions.ts';
import { buildClassificationCondition, hasSlipped, IS_ON_TIME, isDecided, isOverdue } from './expressions.ts';
import { selectVisibleOccurrences } from './queries.ts';

const MAX_ASSET_COUNT = 10;

type MonthlyTotals = ComplianceTotals & { month: string; category: string; subCategory: string | null };

/** The period's decided items, and those still overdue from before it. Each half reads one index. */
async function selectItems(
  context: MemberContext,
  query: ComplianceQuery,
  startDate: string,
): Promise<RawBuilder<unknown>> {
  const items = selectVisibleOccurrences(context)
    .select([
      'dueDate',
      'categoryId',
      'subCategory',
      'assetId',
      'status',
      'completedOn',
      'estimatedCostCents',
    ])
    .where(await buildClassificationCondition(context, query));
  return sql`(
    ${items.where('dueDate', '>=', startDate).where(isDecided(context))}
    union all ${items.where('dueDate', '<', startDate).where(isOverdue(context))}
  ) items`;
}

function selectTotals(context: MemberContext): RawBuilder<unknown> {
  const today = getAirportDate(context.now, context.timezone);
  return sql`
    count(*) as due_count, count(*) filter (where ${IS_ON_TIME}) as on_time_count,
    count(*) filter (where ${isOverdue(context)}) as overdue_count,
    coalesce(sum(estimated_cost_cents) filter (where ${isOverdue(context)}), 0) as overdue_cost_cents,
    coalesce(${today}::date - min(due_date) filter (where ${isOverdue(context)}), 0) as max_overdue_day_count
  `;
}

function sumTotals(rows: ComplianceTotals[]): ComplianceTotals {
  return {
    dueCount: sumBy(rows, (row) => row.dueCount),
    onTimeCount: sumBy(rows, (row) => row.onTimeCount),
    overdueCount: sumBy(rows, (row) => row.overdueCount),
    overdueCostCents: sumBy(rows, (row) => row.overdueCostCents),
    maxOverdueDayCount: Math.max(0, ...rows.map((row) => row.maxOverdueDayCount)),
  };
}

/** Keeps the groups with a slip, the costliest first. */
function rankSlips<Group extends ComplianceTotals>(groups: Group[]): Group[] {
  return orderBy(
    groups.filter((group) => group.onTimeCount < group.dueCount),
    ['overdueCostCents', (group) => group.onTimeCount / group.dueCount],
    ['desc', 'asc'],
  );
}

async function listWorstAssets(
  context: MemberContext,
  items: RawBuilder<unknown>,
): Promise<Compliance['byAsset']> {
  const { rows: worstAssets } = await sql<{ assetId: string }>`
    select asset_id, ${selectTotals(context)} from ${items} where ${hasSlipped(context)}
    group by asset_id order by overdue_cost_cents desc, due_count desc limit ${MAX_ASSET_COUNT}
  `.execute(context.database);
  const assetIds = worstAssets.map(({ assetId }) => assetId);
  const { rows } = await sql<Compliance['byAsset'][number]>`
    select asset_id, ${selectTotals(context)} from ${items} where ${isAnyOf('assetId', assetIds)} group by asset_id
  `.execute(context.database);
  return rankSlips(rows);
}

export async function getCompliance(context: MemberContext, query: ComplianceQuery): Promise<Compliance> {
  const firstMonth = toAirportTime(context.now, context.timezone)
    .startOf('month')
    .minus({ months: query.monthCount - 1 });
  const startDate = firstMonth.toISODate();
  const months = Array.from({ length: query.monthCount }, (_, index) =>
    firstMonth.plus({ months: index }).toISODate(),
  );
  const items = await selectItems(context, query, startDate);

  const [{ rows }, byAsset] = await Promise.all([
    sql<MonthlyTotals>`
      select date_trunc('month', due_date::timestamp)::date as month, ${selectCategoryName(context)}, sub_category,
        ${selectTotals(context)}
      from ${items} group by month, category_id, sub_category
    `.execute(context.database),
    listWorstAssets(context, items),
  ]);
  const sumWhere = (matches: (row: MonthlyTotals) => boolean): ComplianceTotals =>
    sumTotals(rows.filter(matches));
  const categories = uniq(rows.map((row) => row.category));
  const subCategories = uniqBy(
    rows.flatMap(({ category, subCategory }) => (subCategory ? { category, subCategory } : [])),
    (pair) => JSON.stringify(pair),
  );

  return {
    ...sumTotals(rows),
    startDate,
    byMonth: months.map((month) => ({ month, ...sumWhere((row) => row.month === month) })),
    byCategory: rankSlips(
      categories.map((category) => ({ category, ...sumWhere((row) => row.category === category) })),
    ),
    bySubCategory: rankSlips(
      subCategories.map((pair) => ({
        ...pair,
        ...sumWhere((row) => row.category === pair.category && row.subCategory === pair.subCategory),
      })),
    ),
    byAsset,
  };
}
