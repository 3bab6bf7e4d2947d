import { copyFile } from 'node:fs/promises';
import type { TilePack } from '@airfield/domain/map/schemas';
import type { Command } from 'commander';
import { listBaseAssets } from '../features/assets/layerQueries.ts';
import { buildTilePack } from '../features/map/buildTilePack.ts';
import { installTilePack } from '../features/map/installTilePack.ts';
import { withTemporaryFile } from '../features/map/withTemporaryFile.ts';
import { withAirport } from './withDatabase.ts';

function printInstalledPack(icao: string, { minZoom, maxZoom }: TilePack): void {
  console.log(`Installed a tile pack for ${icao} with zoom levels ${minZoom} to ${maxZoom}.`);
}

export function registerTileCommands(program: Command): void {
  program
    .command('build-tiles')
    .description("render a tile pack from the airport's geometry, and install it")
    .requiredOption('--icao <code>')
    .option('--output <file>', 'also save the pack, for bundling with the app')
    .action(async ({ icao, output }: { icao: string; output?: string }) => {
      const pack = await withAirport(icao, (context) =>
        withTemporaryFile(async (filePath) => {
          await buildTilePack(await listBaseAssets(context), filePath);
          if (output) await copyFile(filePath, output);
          return installTilePack(context, filePath);
        }),
      );
      printInstalledPack(icao, pack);
    });

  program
    .command('install-tiles')
    .description("install the airport's own raster MBTiles imagery, in place of its current pack")
    .argument('<file>')
    .requiredOption('--icao <code>')
    .option('--attribution <text>', "the credit to show on the map, in place of the file's")
    .action(async (filePath: string, { icao, attribution }: { icao: string; attribution?: string }) => {
      printInstalledPack(
        icao,
        await withAirport(icao, (context) => installTilePack(context, filePath, attribution)),
      );
    });
}
