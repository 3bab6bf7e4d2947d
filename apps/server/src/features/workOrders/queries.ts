import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import {
  MAX_SEARCH_MATCH_COUNT,
  type WorkOrderCount,
  type WorkOrderFilters,
  type WorkOrderQuery,
} from '@airfield/domain/workOrders/filters';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { MemberContext, WriteContext } from '../../database/context.ts';
import { countRows, isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { selectCategoryName } from '../categories/expressions.ts';
import type { WithCategoryId } from '../categories/tables.ts';
import { assertAudienceAccess } from '../records/recordAccess.ts';
import { buildWorkOrders } from './buildWorkOrders.ts';
import { filterWorkOrders, type WorkOrderSelection } from './filterWorkOrders.ts';
import type { WorkOrderRow } from './tables.ts';

export function selectVisibleWorkOrders({
  database,
  airportId,
  membership,
}: MemberContext): WorkOrderSelection {
  const workOrders = database
    .selectFrom('workOrders')
    .where('airportId', '=', airportId)
    .where(isAnyOf('scope', membership.scopes));
  return hasPermission(membership, 'work_order:write')
    ? workOrders
    : workOrders.where('assigneeId', '=', membership.userId);
}

export async function listWorkOrders(
  context: MemberContext,
  query: WorkOrderQuery,
): Promise<Page<WorkOrder>> {
  const workOrders = await filterWorkOrders(context, selectVisibleWorkOrders(context), query);
  const page = await fetchPage(workOrders.selectAll().select(selectCategoryName(context)), query, {
    columns: query.sort === 'priority' ? ['priority', 'number'] : ['number'],
    direction: query.sort === 'oldest' ? 'asc' : 'desc',
  });
  return { ...page, items: await buildWorkOrders(context, page.items) };
}

export async function countWorkOrders(
  context: MemberContext,
  filters: WorkOrderFilters,
): Promise<WorkOrderCount> {
  const workOrders = await filterWorkOrders(context, selectVisibleWorkOrders(context), filters);
  if (!filters.search) return { count: await countRows(workOrders), isCapped: false };

  const count = await countRows(
    context.database.selectFrom(workOrders.select('id').limit(MAX_SEARCH_MATCH_COUNT).as('matches')),
  );
  return { count, isCapped: count === MAX_SEARCH_MATCH_COUNT };
}

export function countPendingApprovals(context: MemberContext): Promise<number> {
  return countRows(selectVisibleWorkOrders(context).where('status', '=', 'pending_approval'));
}

export async function getWorkOrder(context: MemberContext, id: string): Promise<WorkOrder> {
  const rows = await context.database
    .selectFrom('workOrders')
    .selectAll()
    .select(selectCategoryName(context))
    .where(isRecord(context, id))
    .execute();
  const workOrder = requireRow((await buildWorkOrders(context, rows))[0], 'work_order', id);
  assertAudienceAccess(context, {
    entity: 'work_order',
    scope: workOrder.scope,
    ownerIds: [workOrder.assigneeId],
  });
  return workOrder;
}

export async function lockWorkOrder(context: WriteContext, id: string): Promise<WorkOrder> {
  await lockRow(context, 'workOrders', id);
  return getWorkOrder(context, id);
}

export async function updateWorkOrder(
  context: WriteContext,
  id: string,
  changes: Partial<WithCategoryId<WorkOrderRow>>,
): Promise<WorkOrder> {
  await context.database.updateTable('workOrders').set(changes).where(isRecord(context, id)).execute();
  return getWorkOrder(context, id);
}
