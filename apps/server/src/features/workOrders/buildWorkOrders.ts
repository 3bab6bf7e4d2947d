import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { pick } from 'es-toolkit/object';
import { sql, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { groupRows } from '../../database/rows.ts';
import { loadComments } from '../comments/queries.ts';
import { loadMedia } from '../media/queries.ts';
import type { WorkOrderRow } from './tables.ts';

function groupByWorkOrder<Row extends { workOrderId: string }>(rows: Row[]): (workOrderId: string) => Row[] {
  return groupRows(rows, (row) => row.workOrderId);
}

/** Adds each row's child records, with one query for each kind. */
export async function buildWorkOrders(context: AirportContext, rows: WorkOrderRow[]): Promise<WorkOrder[]> {
  const { database, airportId } = context;
  const ids = rows.map((row) => row.id);
  const isChild = sql<SqlBool>`child.airport_id = ${airportId} and ${isAnyOf('workOrderId', ids)}`;

  const [reviewSteps, assetLinks, invoices, parts, getComments, getMedia] = await Promise.all([
    database.selectFrom('reviewSteps as child').selectAll().where(isChild).orderBy('order').execute(),
    database.selectFrom('workOrderAssets as child').selectAll().where(isChild).orderBy('assetId').execute(),
    database.selectFrom('invoices as child').selectAll().where(isChild).orderBy('createdAt').execute(),
    database
      .selectFrom('workOrderParts as child')
      .innerJoin('parts', (join) =>
        join.on('parts.airportId', '=', airportId).onRef('parts.id', '=', 'child.partId'),
      )
      .selectAll('child')
      .select(['name', 'sku'])
      .where(isChild)
      .orderBy('name')
      .execute(),
    loadComments(context, ids),
    loadMedia(context, [...ids, ...rows.flatMap((row) => row.discrepancyId ?? [])]),
  ]);
  const getReviewSteps = groupByWorkOrder(reviewSteps);
  const getAssetLinks = groupByWorkOrder(assetLinks);
  const getInvoices = groupByWorkOrder(invoices);
  const getParts = groupByWorkOrder(
    parts.filter((part) => part.quantityNeeded > 0 || part.quantityIssued > 0),
  );
  const getNeededParts = groupByWorkOrder(parts.filter((part) => part.quantityNeeded > 0));

  return rows.map((row) => ({
    ...row,
    assetIds: getAssetLinks(row.id).map((link) => link.assetId),
    neededParts: getNeededParts(row.id).map((part) => pick(part, ['partId', 'quantityNeeded', 'note'])),
    parts: getParts(row.id),
    invoices: getInvoices(row.id),
    reviewSteps: getReviewSteps(row.id),
    comments: getComments(row.id),
    media: getMedia(row.id),
    // A rejection unlinks the discrepancy, which the work order's readers may then no longer read.
    discrepancyMedia: row.discrepancyId && row.status !== 'rejected' ? getMedia(row.discrepancyId) : [],
  }));
}
