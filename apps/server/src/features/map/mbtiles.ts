import { DatabaseSync } from 'node:sqlite';
import type { StoredTilePack, Tile } from './tables.ts';

/** Converts between an XYZ row, which counts from the north, and an MBTiles row. */
export function flipTileRow(row: number, zoom: number): number {
  return 2 ** zoom - 1 - row;
}

/** Creates an MBTiles file at `filePath`, which must not exist. */
export async function writeMbtiles(
  filePath: string,
  pack: Pick<StoredTilePack, 'format' | 'isImagery' | 'minZoom' | 'maxZoom'>,
  tiles: AsyncIterable<Tile> | Iterable<Tile>,
): Promise<void> {
  const metadata = {
    name: 'Airfield',
    format: pack.format,
    type: pack.isImagery ? 'baselayer' : 'overlay',
    content: pack.isImagery ? 'imagery' : 'shading',
    minzoom: String(pack.minZoom),
    maxzoom: String(pack.maxZoom),
  };

  using file = new DatabaseSync(filePath);
  file.exec(`
    begin;
    create table metadata (name text, value text);
    create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);
    create unique index tile_index on tiles (zoom_level, tile_column, tile_row);
  `);
  const insertMetadata = file.prepare('insert into metadata values (?, ?)');
  for (const [name, value] of Object.entries(metadata)) insertMetadata.run(name, value);
  const insertTile = file.prepare('insert into tiles values (?, ?, ?, ?)');
  for await (const tile of tiles)
    insertTile.run(tile.zoomLevel, tile.tileColumn, tile.tileRow, tile.tileData);
  file.exec('commit');
}
