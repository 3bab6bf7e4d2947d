import type { Geometry } from '@airfield/domain/geometry/schemas';
import { bbox } from '@turf/bbox';
import { sql } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { beginBulkWrite } from '../../database/runTransaction.ts';
import type { ImportedAsset } from './parseGeoJsonAssets.ts';

/** Returns the geometry's bounding box as a PostgreSQL `box` literal. */
function formatBounds(geometry: Geometry): string {
  return bbox(geometry).join(',');
}

/** Inserts new assets and updates those whose `importKey` exists. Must run in a transaction. */
export async function importAssets(context: AirportContext, assets: ImportedAsset[]): Promise<void> {
  const rowsByKey = new Map(
    assets.map((asset) => [asset.importKey, { ...asset, bounds: formatBounds(asset.geometry) }]),
  );

  await beginBulkWrite(context, 'asset');
  await sql`
    insert into assets (airport_id, import_key, layer, name, geometry, attributes, bounds)
    select ${context.airportId}, "importKey", layer, name, geometry, attributes, bounds
    from jsonb_to_recordset(${toJsonb([...rowsByKey.values()])})
      as source ("importKey" text, layer text, name text, geometry jsonb, attributes jsonb, bounds box)
    on conflict (airport_id, import_key) do update
    set name = excluded.name, geometry = excluded.geometry, attributes = excluded.attributes, bounds = excluded.bounds
    where (assets.name, assets.geometry, assets.attributes) <> (excluded.name, excluded.geometry, excluded.attributes)
  `.execute(context.database);
}
