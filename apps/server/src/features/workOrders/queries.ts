import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import type { WorkOrder, WorkOrderQuery } from '@airfield/domain/workOrders/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { countRows, isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import type { Tables } from '../../database/tables.ts';
import { loadComments } from '../comments/queries.ts';
import { loadMedia } from '../media/queries.ts';
import { assertAudienceAccess } from '../records/recordAccess.ts';
import type { WorkOrderRow } from './tables.ts';

export function selectVisibleWorkOrders({
  database,
  airportId,
  membership,
}: MemberContext): SelectQueryBuilder<Tables, 'workOrders', object> {
  const workOrders = database
    .selectFrom('workOrders')
    .where('airportId', '=', airportId)
    .where(isAnyOf('scope', membership.scopes));
  return hasPermission(membership, 'work_order:write')
    ? workOrders
    : workOrders.where('assigneeId', '=', membership.userId);
}

async function buildWorkOrders(context: AirportContext, rows: WorkOrderRow[]): Promise<WorkOrder[]> {
  const { database, airportId } = context;
  const ids = rows.map((row) => row.id);
  const reviewSteps = await database
    .selectFrom('reviewSteps')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('workOrderId', ids))
    .orderBy('order')
    .execute();
  const assetLinks = await database
    .selectFrom('workOrderAssets')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('workOrderId', ids))
    .execute();
  const getReviewSteps = groupRows(reviewSteps, (step) => step.workOrderId);
  const getAssetLinks = groupRows(assetLinks, (link) => link.workOrderId);
  const getComments = await loadComments(context, ids);
  const getMedia = await loadMedia(context, [...ids, ...rows.flatMap((row) => row.discrepancyId ?? [])]);

  return rows.map((row) => ({
    ...row,
    assetIds: getAssetLinks(row.id).map((link) => link.assetId),
    reviewSteps: getReviewSteps(row.id),
    comments: getComments(row.id),
    media: getMedia(row.id),
    // A rejection unlinks the discrepancy, which the work order's readers may then no longer read.
    discrepancyMedia: row.discrepancyId && row.status !== 'rejected' ? getMedia(row.discrepancyId) : [],
  }));
}

export async function listWorkOrders(
  context: MemberContext,
  query: WorkOrderQuery,
): Promise<Page<WorkOrder>> {
  let workOrders = selectVisibleWorkOrders(context).selectAll();
  if (query.status) workOrders = workOrders.where(isAnyOf('status', query.status));

  const page = await fetchPage(workOrders, query, { columns: ['number'], direction: 'desc' });
  return { ...page, items: await buildWorkOrders(context, page.items) };
}

export function countPendingApprovals(context: MemberContext): Promise<number> {
  return countRows(selectVisibleWorkOrders(context).where('status', '=', 'pending_approval'));
}

export async function getWorkOrder(context: MemberContext, id: string): Promise<WorkOrder> {
  const rows = await context.database
    .selectFrom('workOrders')
    .selectAll()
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
  changes: Partial<WorkOrderRow>,
): Promise<WorkOrder> {
  await context.database.updateTable('workOrders').set(changes).where(isRecord(context, id)).execute();
  return getWorkOrder(context, id);
}
