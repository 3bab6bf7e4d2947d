import type { BaseMap } from '@airfield/domain/map/schemas';
import { compact, uniq } from 'es-toolkit/array';
import type { AirportContext } from '../../database/context.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { flipTileRow } from './mbtiles.ts';
import type { StoredTilePack, Tile } from './tables.ts';

export const TILE_BATCH_SIZE = 200;

export function findTilePack({ database, airportId }: AirportContext): Promise<StoredTilePack | undefined> {
  return database.selectFrom('tilePacks').selectAll().where('airportId', '=', airportId).executeTakeFirst();
}

export async function getBaseMap(context: AirportContext): Promise<BaseMap> {
  const tilePack = (await findTilePack(context)) ?? null;
  const assetSources = await context.database
    .selectFrom('assets')
    .select('attribution')
    .distinct()
    .where('airportId', '=', context.airportId)
    .where('attribution', 'is not', null)
    .orderBy('attribution')
    .execute();
  return {
    tilePack,
    attributions: uniq(compact([...assetSources, tilePack].map((source) => source?.attribution))),
  };
}

export function findTile(
  { database, airportId }: AirportContext,
  { zoom, x, y }: { zoom: number; x: number; y: number },
): Promise<(Pick<Tile, 'tileData'> & Pick<StoredTilePack, 'format'>) | undefined> {
  return database
    .selectFrom('tiles')
    .innerJoin('tilePacks', 'tilePacks.airportId', 'tiles.airportId')
    .select(['tileData', 'format'])
    .where('tiles.airportId', '=', airportId)
    .where('zoomLevel', '=', zoom)
    .where('tileColumn', '=', x)
    .where('tileRow', '=', flipTileRow(y, zoom))
    .executeTakeFirst();
}

export async function* iterateTiles({ database, airportId }: AirportContext): AsyncGenerator<Tile> {
  const tiles = database.selectFrom('tiles').selectAll().where('airportId', '=', airportId);
  let cursor: string | undefined;
  do {
    const page = await fetchPage(
      tiles,
      { cursor, limit: TILE_BATCH_SIZE },
      { columns: ['zoomLevel', 'tileColumn', 'tileRow'], direction: 'asc' },
    );
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
