import { STANDARD_LAYERS } from '@airfield/domain/assets/layers';
import type { ImportOptions, ImportReport, RowResult } from '@airfield/domain/imports/schemas';
import { orderBy } from 'es-toolkit/array';
import type { AirportContext } from '../../../database/context.ts';
import { convertFeatures, type SourceFeature } from '../../assets/convertFeatures.ts';
import { buildAssetRows, upsertAssetRows } from '../../assets/importAssets.ts';
import { convertRows, type ConvertedRow, type ImportPlan, type TableImporter } from '../importPlan.ts';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import { parseDegrees } from '../tables/parseNumber.ts';
import type { RowReader } from '../tables/RowReader.ts';

const MAX_LISTED_LAYER_COUNT = 40;

const FIELDS = {
  latitude: { label: 'Latitude', isRequired: true, names: ['Latitude', 'Lat', 'Point Y', 'Y'] },
  longitude: {
    label: 'Longitude',
    isRequired: true,
    names: ['Longitude', 'Lon', 'Lng', 'Long', 'Point X', 'X'],
  },
  name: { label: 'Name', names: ['Name', 'Asset name', 'Asset', 'Label', 'Description'] },
  layer: { label: 'Layer', names: ['Layer', 'Asset type', 'Category', 'Type', 'Class'] },
  id: { label: 'Asset number', names: ['Global ID', 'Asset ID', 'Asset number', 'Asset tag', 'Tag', 'ID'] },
} satisfies FieldDefinitions;

type AssetRow = RowReader<keyof typeof FIELDS>;

function getDegrees(row: AssetRow, field: 'latitude' | 'longitude'): number {
  return (
    row.getValue(field, parseDegrees, 'in decimal degrees, such as 40.6398') ?? row.refuseEmptyCell(field)
  );
}

/** Ignores letter case: a standard layer keeps its spelling, and any other takes that of its first row. */
function getLayerName(row: AssetRow, layerNames: Map<string, string>): string | null {
  const text = row.getText('layer');
  if (!text) return null;

  const layerName = layerNames.get(text.toLowerCase()) ?? text;
  layerNames.set(text.toLowerCase(), layerName);
  return layerName;
}

function convertPoint(row: AssetRow, layerNames: Map<string, string>): SourceFeature {
  return {
    id: row.getText('id'),
    properties: {
      ...row.getUnmatchedCells(),
      [FIELDS.id.label]: row.getText('id') ?? null,
      name: row.getText('name') ?? null,
      layer: getLayerName(row, layerNames),
    },
    geometry: { type: 'Point', coordinates: [getDegrees(row, 'longitude'), getDegrees(row, 'latitude')] },
  };
}

async function loadImportHashes({
  database,
  airportId,
}: AirportContext): Promise<Map<unknown, string | null>> {
  const assets = await database
    .selectFrom('assets')
    .select(['importKey', 'importHash'])
    .where('airportId', '=', airportId)
    .execute();
  return new Map(assets.map((asset) => [asset.importKey, asset.importHash]));
}

function listLargestLayers(assets: { layer: string }[]): ImportReport['layers'] {
  const layers = [...Map.groupBy(assets, (asset) => asset.layer)].map(([name, layerAssets]) => ({
    name,
    assetCount: layerAssets.length,
  }));
  return orderBy(layers, ['assetCount'], ['desc']).slice(0, MAX_LISTED_LAYER_COUNT);
}

export async function planFeatures(
  context: AirportContext,
  features: ConvertedRow<SourceFeature>[],
  attribution: string | undefined,
): Promise<ImportPlan> {
  const { assets, featureNumbers, copies, refusals } = convertFeatures(features.map(({ values }) => values));
  const assetRows = await buildAssetRows(
    context,
    assets.map((asset) => ({ ...asset, attribution })),
  );
  const storedHashes = await loadImportHashes(context);
  const getRowNumber = (featureNumber = 0): number => features[featureNumber - 1]?.rowNumber ?? 0;

  const assetResults = assetRows.map(({ name, importKey, importHash }): RowResult => {
    const rowNumber = getRowNumber(featureNumbers.get(importKey));
    if (!storedHashes.has(importKey)) return { rowNumber, name, outcome: 'created' };
    return { rowNumber, name, outcome: storedHashes.get(importKey) === importHash ? 'unchanged' : 'updated' };
  });
  const copyResults = copies.map(({ featureNumber, name }): RowResult => ({
    rowNumber: getRowNumber(featureNumber),
    name,
    outcome: 'skipped',
    reason: 'An earlier asset has the same name and position.',
  }));
  const refusalResults = refusals.map(({ featureNumber, name, reason }): RowResult => ({
    rowNumber: getRowNumber(featureNumber),
    name,
    outcome: 'refused',
    reason: `It ${reason}.`,
  }));

  return {
    results: [...assetResults, ...copyResults, ...refusalResults],
    notes: [],
    layers: listLargestLayers(assets),
    writeRecords: () => upsertAssetRows(context, assetRows),
  };
}

async function planPoints(
  context: AirportContext,
  rows: AssetRow[],
  options: ImportOptions,
): Promise<ImportPlan> {
  const layerNames = new Map([...STANDARD_LAYERS.values()].map(({ name }) => [name.toLowerCase(), name]));
  const { convertedRows, refusals } = convertRows(rows, 'name', (row) => convertPoint(row, layerNames));
  const plan = await planFeatures(context, convertedRows, options.attribution);
  return { ...plan, results: [...refusals, ...plan.results] };
}

export const ASSET_IMPORTER: TableImporter = { fields: FIELDS, planRows: planPoints };
