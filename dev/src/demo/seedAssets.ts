import type { AssetStatus } from '@airfield/domain/assets/schemas';
import { importAssets } from '@airfield/server/features/assets/importAssets';
import { parseGeoJsonAssets } from '@airfield/server/features/assets/parseGeoJsonAssets';
import { installTilePack } from '@airfield/server/features/map/installTilePack';
import { buildAirfield } from './airfield/buildAirfield.ts';
import { findDemoAsset } from './airfield/findDemoAsset.ts';
import { DEMO_TILE_PACK_PATH } from './airfield/tilePackPath.ts';
import type { DemoContext } from './demoContext.ts';

const STATUS_CHANGES: { layer: string; title: string; status: AssetStatus }[] = [
  { layer: 'Runway edge lights', title: 'Edge light R-009 (10L-28R)', status: 'out_of_service' },
  { layer: 'Runway edge lights', title: 'Edge light R-014 (10L-28R)', status: 'out_of_service' },
  { layer: 'Runway edge lights', title: 'Edge light R-020 (10L-28R)', status: 'out_of_service' },
  { layer: 'Signs', title: 'Hold sign 10R-28L at B2', status: 'degraded' },
  { layer: 'Windsocks', title: 'Windsock 3', status: 'degraded' },
];

export async function seedAssets(demo: DemoContext): Promise<void> {
  demo.setTime(-400, '09:00');
  await demo.runAsSystem(demo.main, async (context) => {
    await importAssets(context, parseGeoJsonAssets(JSON.stringify(buildAirfield())));
    await installTilePack(context, DEMO_TILE_PACK_PATH);
  });

  demo.setMinutesAgo(80);
  for (const { layer, title, status } of STATUS_CHANGES) {
    const { id, version } = await findDemoAsset(demo.main, layer, title);
    await demo.main.supervisor.patch(`assets/${id}`, { version, status });
  }
}
