import type { Discrepancy, DiscrepancyQuery } from '@airfield/domain/discrepancies/schemas';
import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { countRows, isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { loadComments } from '../comments/queries.ts';
import { loadMedia } from '../media/queries.ts';
import type { DiscrepancyRow } from './tables.ts';

export async function buildDiscrepancies(
  context: AirportContext,
  rows: DiscrepancyRow[],
): Promise<Discrepancy[]> {
  const ids = rows.map((row) => row.id);
  const getComments = await loadComments(context, ids);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({ ...row, comments: getComments(row.id), media: getMedia(row.id) }));
}

export async function listDiscrepancies(
  context: AirportContext,
  query: DiscrepancyQuery,
): Promise<Page<Discrepancy>> {
  let discrepancies = context.database
    .selectFrom('discrepancies')
    .selectAll()
    .where('airportId', '=', context.airportId);
  if (query.status) discrepancies = discrepancies.where(isAnyOf('status', query.status));
  if (query.inspectionId) discrepancies = discrepancies.where('inspectionId', '=', query.inspectionId);
  if (query.assetId) discrepancies = discrepancies.where('assetId', '=', query.assetId);

  const page = await fetchPage(discrepancies, query, { columns: ['reportedAt', 'id'], direction: 'desc' });
  return { ...page, items: await buildDiscrepancies(context, page.items) };
}

export async function countNewDiscrepancies({
  database,
  airportId,
  membership,
}: MemberContext): Promise<number> {
  if (!hasPermission(membership, 'inspection:run')) return 0;
  return countRows(
    database.selectFrom('discrepancies').where('airportId', '=', airportId).where('status', '=', 'new'),
  );
}

export async function getDiscrepancy(context: AirportContext, id: string): Promise<Discrepancy> {
  const rows = await context.database
    .selectFrom('discrepancies')
    .selectAll()
    .where(isRecord(context, id))
    .execute();
  return requireRow((await buildDiscrepancies(context, rows))[0], 'discrepancy', id);
}

export async function lockDiscrepancy(context: WriteContext, id: string): Promise<Discrepancy> {
  await lockRow(context, 'discrepancies', id);
  return getDiscrepancy(context, id);
}

export async function updateDiscrepancy(
  context: WriteContext,
  id: string,
  changes: Partial<DiscrepancyRow>,
): Promise<Discrepancy> {
  await context.database.updateTable('discrepancies').set(changes).where(isRecord(context, id)).execute();
  return getDiscrepancy(context, id);
}
