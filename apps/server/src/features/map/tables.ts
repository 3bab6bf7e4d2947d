import type { TilePack } from '@airfield/domain/map/schemas';

export interface StoredTilePack extends TilePack {
  format: 'png' | 'jpg' | 'webp';
}

/** Addressed as in MBTiles: `tileRow` counts from the south. */
export interface Tile {
  zoomLevel: number;
  tileColumn: number;
  tileRow: number;
  tileData: Uint8Array;
}

export interface MapTables {
  tilePacks: StoredTilePack & { airportId: string };
  tiles: Tile & { airportId: string };
}
