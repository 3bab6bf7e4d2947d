import type { AssetStatus } from '@airfield/domain/assets/schemas';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getAnchorPosition, toLatLng } from '@airfield/domain/geometry/positions';
import { convertFeatures } from '@airfield/server/features/assets/convertFeatures';
import { importAssets } from '@airfield/server/features/assets/importAssets';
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

async function seedCorrectedDiscrepancy(demo: DemoContext): Promise<void> {
  const light = await findDemoAsset(demo.main, 'Runway edge lights', 'Edge light R-014 (10L-28R)');
  demo.setTime(-45, '05:35');
  const { id } = await demo.main.supervisor.post<Discrepancy>('discrepancies', {
    ...toLatLng(getAnchorPosition(light.geometry)),
    assetId: light.id,
    description: 'Lens coated with deicer',
    severity: 'low',
  });
  demo.advanceMinutes(10);
  await demo.main.supervisor.post(`discrepancies/${id}/correct`, { correctiveAction: 'Cleaned the lens.' });
}

export async function seedAssets(demo: DemoContext): Promise<void> {
  demo.setTime(-400, '09:00');
  await demo.runAsSystem(demo.main, async (context) => {
    await importAssets(context, convertFeatures(buildAirfield().features).assets);
    await installTilePack(context, DEMO_TILE_PACK_PATH);
  });

  await seedCorrectedDiscrepancy(demo);

  demo.setTime(-1, '06:20');
  for (const { layer, title, status } of STATUS_CHANGES) {
    const { id, version } = await findDemoAsset(demo.main, layer, title);
    await demo.main.supervisor.patch(`assets/${id}`, { version, status });
  }
}
