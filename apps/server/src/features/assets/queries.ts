import type { Asset, AssetQuery } from '@airfield/domain/assets/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import type { Selectable } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { loadMedia } from '../media/queries.ts';
import type { AssetTables } from './tables.ts';

async function buildAssets(
  context: AirportContext,
  rows: Selectable<AssetTables['assets']>[],
): Promise<Asset[]> {
  const ids = rows.map((row) => row.id);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({ ...row, qrCode: row.id, media: getMedia(row.id) }));
}

export async function listAssets(context: AirportContext, query: AssetQuery): Promise<Page<Asset>> {
  let assets = context.database.selectFrom('assets').selectAll().where('airportId', '=', context.airportId);
  if (query.layer) assets = assets.where('layer', '=', query.layer);
  if (query.status) assets = assets.where(isAnyOf('status', query.status));

  const page = await fetchPage(assets, query, { columns: ['layer', 'name', 'id'], direction: 'asc' });
  return { ...page, items: await buildAssets(context, page.items) };
}

export async function getAsset(context: AirportContext, id: string): Promise<Asset> {
  const rows = await context.database.selectFrom('assets').selectAll().where(isRecord(context, id)).execute();
  return requireRow((await buildAssets(context, rows))[0], 'asset', id);
}

export async function lockAsset(context: AirportContext, id: string): Promise<Asset> {
  await lockRow(context, 'assets', id);
  return getAsset(context, id);
}
