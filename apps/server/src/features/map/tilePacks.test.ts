import { writeFile } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';
import { it } from '@airfield/testing/server/fixtures';
import { importGeoJson, TAXIWAY_FEATURE } from '@airfield/testing/server/importGeoJson';
import { runAdminCommand } from '@airfield/testing/server/runAdminCommand';
import sharp from 'sharp';
import { expect } from 'vitest';
import { writeMbtiles } from './mbtiles.ts';
import { withTemporaryFile } from './withTemporaryFile.ts';

const TILE = { zoomLevel: 2, tileColumn: 1, tileRow: 3, tileData: new Uint8Array([1, 2, 3]) };

function installImagery(server, airport, format = 'jpg') {
  return withTemporaryFile(async (filePath) => {
    await writeMbtiles(filePath, { format, isImagery: true, minZoom: 2, maxZoom: 2 }, [TILE]);
    await runAdminCommand(server, [
      'install-tiles',
      '--icao',
      airport.icao,
      '--attribution',
      'County survey',
      filePath,
    ]);
  });
}

it("builds a pack that shades the airport's pavement", async ({ server, airport }) => {
  await importGeoJson(server, airport.icao, { features: [TAXIWAY_FEATURE] });

  await runAdminCommand(server, ['build-tiles', '--icao', airport.icao]);

  const response = await airport.field.fetch('tile-pack/14/3413/6202');
  const { channels } = await sharp(await response.bytes()).stats();
  expect(channels[3].max).toBeGreaterThan(0);
});

it('announces installed imagery with its credit', async ({ server, airport }) => {
  await installImagery(server, airport);

  expect(await airport.field.get('base-map')).toMatchObject({
    tilePack: { isImagery: true, maxZoom: 2 },
    attributions: ['County survey'],
  });
});

it('serves the installed tiles as one MBTiles file', async ({ server, airport }) => {
  await installImagery(server, airport);

  const rows = await withTemporaryFile(async (filePath) => {
    await writeFile(filePath, await (await airport.field.fetch('tile-pack')).bytes());
    using file = new DatabaseSync(filePath);
    return file.prepare('select * from tiles').all();
  });

  expect(rows).toEqual([{ zoom_level: 2, tile_column: 1, tile_row: 3, tile_data: TILE.tileData }]);
});

it('refuses vector tiles', async ({ server, airport }) => {
  await expect(installImagery(server, airport, 'pbf')).rejects.toThrow('format must be png, jpg or webp');
});
