import type { AssetFields } from '@airfield/domain/assets/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { expandBounds, getCombinedBounds, type Bounds } from '@airfield/domain/geometry/bounds';
import { projectPosition } from '@airfield/domain/geometry/mercator';
import { TILE_SIZE } from '@airfield/domain/map/schemas';
import { range } from 'es-toolkit/math';
import sharp from 'sharp';
import { flipTileRow, writeMbtiles } from './mbtiles.ts';
import { renderShading, SHADING_MARGIN_METERS } from './renderShading.ts';
import type { Tile } from './tables.ts';

const PACK = { format: 'png', isImagery: false, minZoom: 11, maxZoom: 16 } as const;
/** Covers about 25 × 25 km at middle latitudes. */
const MAX_TILE_COUNT = 4000;

interface TileGrid {
  zoom: number;
  columns: number[];
  rows: number[];
}

/** The map's zoom assumes 512-pixel tiles, so it is one less than a 256-pixel tile's. */
function toMapZoom(tileZoom: number): number {
  return tileZoom - 1;
}

function getTileGrid([west, south, east, north]: Bounds, zoom: number): TileGrid {
  const [left, top] = projectPosition([west, north], toMapZoom(zoom));
  const [right, bottom] = projectPosition([east, south], toMapZoom(zoom));
  const listIndexes = (start: number, end: number): number[] =>
    range(Math.floor(start / TILE_SIZE), Math.ceil(end / TILE_SIZE));
  return { zoom, columns: listIndexes(left, right), rows: listIndexes(top, bottom) };
}

async function renderTile(assets: AssetFields[], zoom: number, column: number, row: number): Promise<Tile> {
  const shading = renderShading(assets, toMapZoom(zoom), [column * TILE_SIZE, row * TILE_SIZE]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">${shading}</svg>`;
  const tileData = await sharp(Buffer.from(svg)).png({ colors: 16, dither: 0 }).toBuffer();
  return { zoomLevel: zoom, tileColumn: column, tileRow: flipTileRow(row, zoom), tileData };
}

/** Renders ground shading around `assets` into a new MBTiles file at `filePath`. */
export async function buildTilePack(assets: AssetFields[], filePath: string): Promise<void> {
  const bounds = getCombinedBounds(assets.map((asset) => asset.geometry));
  if (!bounds)
    throw new DomainError(
      'invalid_input',
      'the airport has no runways, taxiways or aprons; import its assets first',
    );

  const grids = range(PACK.minZoom, PACK.maxZoom + 1).map((zoom) =>
    getTileGrid(expandBounds(bounds, SHADING_MARGIN_METERS), zoom),
  );
  if (grids.some(({ columns, rows }) => columns.length * rows.length > MAX_TILE_COUNT))
    throw new DomainError(
      'invalid_input',
      `bounds ${bounds.join(', ')} need more than ${MAX_TILE_COUNT} tiles; look for a misplaced asset`,
    );

  const tiles: Tile[] = [];
  for (const { zoom, columns, rows } of grids)
    for (const column of columns)
      tiles.push(...(await Promise.all(rows.map((row) => renderTile(assets, zoom, column, row)))));
  await writeMbtiles(filePath, PACK, tiles);
}
