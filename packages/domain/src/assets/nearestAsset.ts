import { minBy } from 'es-toolkit/array';
import type { Position } from '../geometry/schemas.ts';
import { getLayerKind } from './layers.ts';
import { listNearbyAssets } from './locationName.ts';
import type { AssetFields } from './schemas.ts';

const DIMENSIONS = { Point: 0, LineString: 1, MultiLineString: 1, Polygon: 2, MultiPolygon: 2 };

/** Returns the nearest point within `radiusMeters`, or else the nearest line, or else the nearest area. */
export function findNearestAsset<Item extends AssetFields>(
  position: Position,
  assets: Item[],
  radiusMeters: number,
): Item | undefined {
  const candidates = listNearbyAssets(position, assets, radiusMeters)
    .map(({ asset }) => asset)
    .filter((asset) => getLayerKind(asset.layer) !== 'boundary');
  return minBy(candidates, (asset) => DIMENSIONS[asset.geometry.type]);
}
