import type { WorkOrderFilters } from '@airfield/domain/workOrders/filters';
import { isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import { UNFINISHED_WORK_ORDER_STATUSES } from '@airfield/domain/workOrders/schemas';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';
import { buildCategoryCondition } from '../categories/expressions.ts';
import { matchesSearch } from '../search/matchesSearch.ts';

export type WorkOrderSelection = SelectQueryBuilder<Tables, 'workOrders', object>;

const isUnfinished = isAnyOf('status', UNFINISHED_WORK_ORDER_STATUSES);

function hasChildRow(table: keyof Tables, condition: RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql`exists (
    select from ${sql.table(table)}
    where airport_id = work_orders.airport_id and work_order_id = work_orders.id and ${condition}
  )`;
}

function hasTruthValue(condition: RawBuilder<unknown>, expectedValue: boolean): RawBuilder<SqlBool> {
  return expectedValue ? sql`${condition}` : sql`(${condition}) is not true`;
}

/** The server's counterpart of the phone's `matchesWorkOrderFilters`. */
export async function filterWorkOrders(
  context: AirportContext,
  selection: WorkOrderSelection,
  filters: WorkOrderFilters,
): Promise<WorkOrderSelection> {
  const { status, search, category, priority, assetId, part139, overdue, needsParts } = filters;
  // The planner does not see this contradiction, and would read every closed work order to find no match.
  const isFinishedOnly = status?.every((value) => !isWorkOrderUnfinished({ status: value }));
  if (isFinishedOnly && (overdue || needsParts)) return selection.where(sql.lit(false));

  let workOrders = selection.where(await buildCategoryCondition(context, category));
  if (status) workOrders = workOrders.where(isAnyOf('status', status));
  if (priority) workOrders = workOrders.where('priority', '=', priority);
  if (part139 !== undefined) workOrders = workOrders.where('part139', '=', part139);
  if (search) workOrders = workOrders.where(matchesSearch(search));
  if (assetId) workOrders = workOrders.where(hasChildRow('workOrderAssets', sql`asset_id = ${assetId}`));
  if (overdue !== undefined) {
    workOrders = workOrders.where(hasTruthValue(sql`${isUnfinished} and due_at < ${context.now}`, overdue));
  }
  if (needsParts !== undefined) {
    const lacksParts = hasChildRow('workOrderParts', sql`quantity_issued < quantity_needed`);
    workOrders = workOrders.where(hasTruthValue(sql`${isUnfinished} and ${lacksParts}`, needsParts));
  }
  return workOrders;
}
