import { hash } from 'node:crypto';
import { nameLights } from '@airfield/domain/assets/nameLights';
import { getBounds } from '@airfield/domain/geometry/bounds';
import { chunk, differenceBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { BATCH_SIZE } from '../../database/bulkRows.ts';
import type { AirportContext } from '../../database/context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { beginBulkWrite } from '../../database/runTransaction.ts';
import { regroupLights } from '../lighting/regroupLights.ts';
import type { ImportedAsset } from './convertFeatures.ts';
import { formatBox } from './formatBox.ts';
import { listBaseAssets } from './layerQueries.ts';

interface ImportedAssetRow extends ImportedAsset {
  bounds: string;
  importHash: string;
}

/** Names unnamed lights after the surfaces in the same file and those that the airport has. */
async function nameImportedLights(
  context: AirportContext,
  assets: ImportedAsset[],
): Promise<ImportedAsset[]> {
  const otherSurfaces = differenceBy(await listBaseAssets(context), assets, (asset) => asset.importKey);
  return nameLights(assets, [...assets, ...otherSurfaces]);
}

/** Adds the generated names and the derived columns. It writes nothing. */
export async function buildAssetRows(
  context: AirportContext,
  assets: ImportedAsset[],
): Promise<ImportedAssetRow[]> {
  return (await nameImportedLights(context, assets)).map((asset) => ({
    ...asset,
    bounds: formatBox(getBounds(asset.geometry)),
    importHash: hash('sha256', JSON.stringify(asset), 'base64url'),
  }));
}

/**
 * Inserts new assets, and updates those whose feature differs from its last import. An update keeps the asset's
 * status and the attributes that were added in the app. Must run in a transaction.
 */
export async function upsertAssetRows(context: AirportContext, rows: ImportedAssetRow[]): Promise<void> {
  await beginBulkWrite(context, 'asset');
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await sql`
      insert into assets (airport_id, import_key, import_hash, layer, name, geometry, attributes, bounds, attribution)
      select ${context.airportId}, source.*
      from jsonb_to_recordset(${toJsonb(batch)}) as source (
        "importKey" text, "importHash" text, layer text, name text, geometry jsonb, attributes jsonb, bounds box,
        attribution text
      )
      on conflict (airport_id, import_key) do update
      set import_hash = excluded.import_hash, name = excluded.name, geometry = excluded.geometry,
        attributes = assets.attributes || excluded.attributes, bounds = excluded.bounds,
        attribution = coalesce(excluded.attribution, assets.attribution)
      where assets.import_hash <> excluded.import_hash
    `.execute(context.database);
  }
  await beginBulkWrite(context, 'lighting_system');
  await regroupLights(context);
}

export async function importAssets(context: AirportContext, assets: ImportedAsset[]): Promise<void> {
  await upsertAssetRows(context, await buildAssetRows(context, assets));
}
