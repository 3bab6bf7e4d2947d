import { importAssets } from '@airfield/server/features/assets/importAssets';
import { parseGeoJsonAssets } from '@airfield/server/features/assets/parseGeoJsonAssets';
import { buildAirfield } from './airfield/buildAirfield.ts';
import type { DemoContext } from './demoContext.ts';

export async function seedAssets(demo: DemoContext): Promise<void> {
  demo.setTime(-400, '09:00');
  await demo.runAsSystem(demo.main, (context) =>
    importAssets(context, parseGeoJsonAssets(JSON.stringify(buildAirfield()))),
  );
}
