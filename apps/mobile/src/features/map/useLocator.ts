import { getAssetRunway } from '@airfield/domain/assets/assetTitle';
import { isBaseLayer } from '@airfield/domain/assets/layers';
import { getLocationName, listNearbyAssets, SURFACE_LAYER_NAMES } from '@airfield/domain/assets/locationName';
import { findNearestAsset } from '@airfield/domain/assets/nearestAsset';
import type { AssetFields, AssetSummary } from '@airfield/domain/assets/schemas';
import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import type { Position } from '@airfield/domain/geometry/schemas';
import { useAssetLayers, type CatalogLayer } from '../assets/catalog.ts';

const DEFAULT_RADIUS_METERS = 30;
const AIRFIELD_RADIUS_METERS = 10_000;

interface NearestAssetOptions {
  radiusMeters?: number;
  /** Defaults to every layer. */
  layerNames?: string[];
}

interface Locator {
  /** Names the surface at `position` as the server will, such as "Taxiway B". */
  getLocationName: (position: Position) => string | null;
  /** Names the surface that an asset is on. Returns null for an asset that is itself a surface. */
  getAssetLocationName: (asset: AssetFields) => string | null;
  findNearestAsset: (position: Position, options?: NearestAssetOptions) => AssetSummary | undefined;
  /** Of the assets called `name`, such as the parts of one taxiway, returns the nearest to `position`. */
  findNamedAsset: (name: string, position: Position) => AssetSummary | undefined;
}

const createLocator = memoizeByIdentity((layers: CatalogLayer[]): Locator => {
  const listAssets = (layerNames?: string[]): AssetSummary[] =>
    layers.filter((layer) => layerNames?.includes(layer.name) ?? true).flatMap((layer) => layer.assets);
  const surfaces = listAssets(SURFACE_LAYER_NAMES);

  return {
    getLocationName: (position) => getLocationName(position, surfaces),
    getAssetLocationName: memoizeByIdentity((asset: AssetFields) => {
      if (isBaseLayer(asset.layer)) return null;
      const runway = getAssetRunway(asset);
      return runway ? `Runway ${runway}` : getLocationName(getAnchorPosition(asset.geometry), surfaces);
    }),
    findNearestAsset: (position, { radiusMeters = DEFAULT_RADIUS_METERS, layerNames } = {}) =>
      findNearestAsset(position, listAssets(layerNames), radiusMeters),
    findNamedAsset(name, position) {
      const parts = listAssets().filter((asset) => asset.name === name);
      return listNearbyAssets(position, parts, AIRFIELD_RADIUS_METERS)[0]?.asset;
    },
  };
});

/** Answers questions about positions from the cached assets, so it works offline. */
export function useLocator(): Locator {
  return createLocator(useAssetLayers());
}
