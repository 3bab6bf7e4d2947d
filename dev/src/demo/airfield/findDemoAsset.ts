import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import type { Asset, AssetFeatureCollection } from '@airfield/domain/assets/schemas';
import type { DemoAirport } from '../demoContext.ts';

/** `title` is as `formatAssetTitle` gives it, such as "Edge light R-014 (10L-28R)". */
export async function findDemoAsset(
  { supervisor }: DemoAirport,
  layer: string,
  title: string,
): Promise<Asset> {
  const { features } = await supervisor.get<AssetFeatureCollection>(
    `asset-layers/features?layer=${encodeURIComponent(layer)}`,
  );
  const feature = features.find(({ properties }) => formatAssetTitle(properties) === title);
  if (!feature) throw new Error(`layer ${layer} has no asset with title ${title}`);
  return supervisor.get(`assets/${feature.id}`);
}
