import type { Asset, AssetLayer, AssetQuery } from '@airfield/domain/assets/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { requireRow } from '../../database/rows.ts';

export function listAssets({ database, airportId }: AirportContext, query: AssetQuery): Promise<Page<Asset>> {
  let assets = database.selectFrom('assets').selectAll().where('airportId', '=', airportId);
  if (query.layer) assets = assets.where('layer', '=', query.layer);
  return fetchPage(assets, query, { columns: ['layer', 'name', 'id'], direction: 'asc' });
}

export async function getAsset(context: AirportContext, id: string): Promise<Asset> {
  return requireRow(
    await context.database.selectFrom('assets').selectAll().where(isRecord(context, id)).executeTakeFirst(),
    'asset',
    id,
  );
}

export function listAssetLayers({ database, airportId }: AirportContext): Promise<AssetLayer[]> {
  return database
    .selectFrom('assets')
    .select(['layer as name', database.fn.countAll<number>().as('assetCount')])
    .where('airportId', '=', airportId)
    .groupBy('layer')
    .orderBy('layer')
    .execute();
}
