import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { AirportContext } from '../../database/context.ts';
import { requireRow } from '../../database/rows.ts';
import { writeMbtiles } from './mbtiles.ts';
import { findTilePack, iterateTiles } from './queries.ts';
import { withTemporaryFile } from './withTemporaryFile.ts';

/** Returns the airport's pack as an MBTiles file. */
export async function exportTilePack(context: AirportContext): Promise<Readable> {
  const pack = requireRow(await findTilePack(context), 'tile pack of airport', context.airportId);
  return withTemporaryFile(async (filePath) => {
    await writeMbtiles(filePath, pack, iterateTiles(context));
    // The open descriptor keeps the content readable after the file is deleted.
    return (await open(filePath)).createReadStream();
  });
}
