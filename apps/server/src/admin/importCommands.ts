import { readFile } from 'node:fs/promises';
import { formatCount } from '@airfield/domain/text/format';
import { Argument, type Command } from 'commander';
import { importAssets } from '../features/assets/importAssets.ts';
import { parseGeoJsonAssets } from '../features/assets/parseGeoJsonAssets.ts';
import { withAirport } from './withDatabase.ts';

export function registerImportCommands(program: Command): void {
  program
    .command('import')
    .description('import a file; importing it again updates its records')
    .addArgument(new Argument('<kind>').choices(['assets']))
    .argument('<file>')
    .requiredOption('--icao <code>')
    .option('--attribution <text>', "for assets, the credit to show on the map, in place of the file's")
    .action(
      async (
        _kind: string,
        filePath: string,
        { icao, ...overrides }: { icao: string; attribution?: string },
      ) => {
        const assets = parseGeoJsonAssets(new TextDecoder().decode(await readFile(filePath)));
        await withAirport(icao, (context) =>
          importAssets(
            context,
            assets.map((asset) => ({ ...asset, ...overrides })),
          ),
        );

        console.log(`Imported ${formatCount(assets.length, 'asset')}.`);
        for (const [layer, layerAssets] of Map.groupBy(assets, (asset) => asset.layer))
          console.log(`  ${layer}: ${layerAssets.length}`);
      },
    );
}
