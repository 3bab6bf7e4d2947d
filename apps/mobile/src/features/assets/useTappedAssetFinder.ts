import { isBaseLayer } from '@airfield/domain/assets/layers';
import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { getMetersPerPixel } from '@airfield/domain/geometry/mercator';
import type { Position } from '@airfield/domain/geometry/schemas';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { useLocator } from '../map/useLocator.ts';
import { useAssetLayers } from './catalog.ts';

/** Returns the function that finds the asset under a tap on a map that shows `shownLayerNames`. */
export function useTappedAssetFinder(
  shownLayerNames: string[],
): (position: Position, zoom: number) => AssetSummary | undefined {
  const { findNearestAsset } = useLocator();
  const baseLayerNames = useAssetLayers()
    .map((layer) => layer.name)
    .filter(isBaseLayer);
  return (position, zoom) =>
    findNearestAsset(position, {
      layerNames: [...baseLayerNames, ...shownLayerNames],
      radiusMeters: (TOUCH_TARGET_SIZE / 2) * getMetersPerPixel(position[1], zoom),
    });
}
