import { BASE_KINDS, getLayerNames } from '@airfield/domain/assets/layers';
import type { AssetFeatureCollection, AssetFields, AssetLayer } from '@airfield/domain/assets/schemas';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';

const LAYER_CHECKSUM = sql<number>`coalesce(sum(checksum), 0)::float8`.as('checksum');

export function listAssetLayers({ database, airportId }: AirportContext): Promise<AssetLayer[]> {
  return database
    .selectFrom('assets')
    .select(['layer as name', database.fn.countAll<number>().as('assetCount'), LAYER_CHECKSUM])
    .where('airportId', '=', airportId)
    .groupBy('layer')
    .orderBy('layer')
    .execute();
}

export async function getLayerChecksum(
  { database, airportId }: AirportContext,
  layer: string,
): Promise<number> {
  const { checksum } = await database
    .selectFrom('assets')
    .select(LAYER_CHECKSUM)
    .where('airportId', '=', airportId)
    .where('layer', '=', layer)
    .executeTakeFirstOrThrow();
  return checksum;
}

export async function getLayerFeatures(
  { database, airportId }: AirportContext,
  layer: string,
): Promise<AssetFeatureCollection> {
  const assets = await database
    .selectFrom('assets')
    .select(['id', 'geometry', 'name', 'version', 'status', 'statusChangedAt', 'attributes'])
    .where('airportId', '=', airportId)
    .where('layer', '=', layer)
    .orderBy(sql`attributes ->> 'runway'`)
    .orderBy('name')
    .execute();
  return {
    type: 'FeatureCollection',
    features: assets.map(({ id, geometry, ...properties }) => ({
      type: 'Feature',
      id,
      geometry,
      properties,
    })),
  };
}

/** Returns the airport's pavement, buildings and boundary. */
export function listBaseAssets({
  database,
  airportId,
}: AirportContext): Promise<(AssetFields & { importKey: string | null })[]> {
  return database
    .selectFrom('assets')
    .select(['layer', 'name', 'geometry', 'attributes', 'importKey'])
    .where('airportId', '=', airportId)
    .where(isAnyOf('layer', getLayerNames(BASE_KINDS)))
    .orderBy('id')
    .execute();
}
