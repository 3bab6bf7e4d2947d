import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { pipeline } from 'node:stream/promises';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { MAX_TILE_ZOOM } from '@airfield/domain/map/schemas';
import { z } from 'zod';
import type { AirportContext } from '../../database/context.ts';
import { beginBulkWrite } from '../../database/runTransaction.ts';
import { TILE_BATCH_SIZE } from './queries.ts';
import type { StoredTilePack, Tile } from './tables.ts';

const zoomSchema = z.int('the pack has no tiles').min(0).max(MAX_TILE_ZOOM);
const descriptionSchema = z.object({
  format: z.enum(['png', 'jpg', 'webp'], 'its format must be png, jpg or webp'),
  content: z.string().optional(),
  attribution: z.string().nullable().default(null),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
});

function readDescription(file: DatabaseSync, filePath: string): Omit<StoredTilePack, 'checksum'> {
  try {
    const metadata = file.prepare('select name, value from metadata').all();
    const { content, ...description } = descriptionSchema.parse({
      ...Object.fromEntries(metadata.map(({ name, value }) => [name, value])),
      ...file.prepare('select min(zoom_level) as minZoom, max(zoom_level) as maxZoom from tiles').get(),
    });
    return { ...description, isImagery: content !== 'shading' };
  } catch (error) {
    const reason = error instanceof z.ZodError ? error.issues[0]?.message : (error as Error).message;
    throw new DomainError('invalid_input', `${filePath} is not a raster MBTiles file: ${reason}`);
  }
}

async function computeChecksum(filePath: string): Promise<string> {
  const hash = createHash('md5');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Replaces the airport's tile pack with the MBTiles file at `filePath`. Must run in a transaction. */
export async function installTilePack(
  context: AirportContext,
  filePath: string,
  attribution?: string,
): Promise<StoredTilePack> {
  const { database, airportId } = context;
  const checksum = await computeChecksum(filePath);
  using file = new DatabaseSync(filePath, { readOnly: true });
  const description = readDescription(file, filePath);
  const pack = { ...description, checksum, attribution: attribution ?? description.attribution };

  // Phones check the base map whenever assets change.
  await beginBulkWrite(context, 'asset');
  await database.deleteFrom('tilePacks').where('airportId', '=', airportId).execute();
  await database
    .insertInto('tilePacks')
    .values({ ...pack, airportId })
    .execute();

  const selectTiles = file.prepare(`
    select zoom_level as zoomLevel, tile_column as tileColumn, tile_row as tileRow, tile_data as tileData
    from tiles order by 1, 2, 3 limit ${TILE_BATCH_SIZE} offset ?
  `);
  for (let offset = 0; ; offset += TILE_BATCH_SIZE) {
    const tiles = selectTiles.all(offset) as unknown as Tile[];
    if (tiles.length === 0) return pack;
    await database
      .insertInto('tiles')
      .values(tiles.map((tile) => ({ ...tile, airportId })))
      .execute();
  }
}
