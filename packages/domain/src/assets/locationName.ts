import { distance } from '@turf/distance';
import { pointToLineDistance } from '@turf/point-to-line-distance';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { getBounds, getBoundsAround, hasOverlap, type Bounds } from '../geometry/bounds.ts';
import { isArea } from '../geometry/positions.ts';
import type { Position } from '../geometry/schemas.ts';
import { getLayerKind, getLayerNames, type LayerKind } from './layers.ts';
import type { AssetFields } from './schemas.ts';

/** Where surfaces overlap, the earlier kind names the location. */
const SURFACE_KINDS: LayerKind[] = ['runway', 'taxiway', 'building', 'apron'];
export const SURFACE_LAYER_NAMES = getLayerNames(SURFACE_KINDS);

/** Half the width of a 500 ft runway safety area. A position farther from every surface has no name. */
export const MAX_SURFACE_DISTANCE_METERS = 76;

const MAX_HALF_WIDTH_METERS = 50;
/** A line of the apron kind is a stopway. */
const DEFAULT_WIDTHS_METERS: Partial<Record<LayerKind, number>> = { runway: 45, apron: 45, taxiway: 23 };
const DISTANCE_OPTIONS = { units: 'meters', method: 'planar' } as const;

/** Returns the width of the pavement around a centerline, or 0 for a line that is not pavement. */
export function getSurfaceWidthMeters(surface: Pick<AssetFields, 'layer' | 'attributes'>): number {
  const defaultWidth = DEFAULT_WIDTHS_METERS[getLayerKind(surface.layer)];
  if (!defaultWidth) return 0;
  const width = Number(surface.attributes.width);
  return width > 0 && width <= 2 * MAX_HALF_WIDTH_METERS ? width : defaultWidth;
}

/** Returns the distance to the asset's edge in meters; it is negative on a surface. */
function measureEdgeDistance(position: Position, asset: AssetFields): number {
  const { geometry } = asset;
  if (geometry.type === 'Point') return distance(position, geometry, DISTANCE_OPTIONS);
  if (isArea(geometry)) return pointToPolygonDistance(position, geometry, DISTANCE_OPTIONS);

  const centerlines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  const distances = centerlines.map((coordinates) =>
    pointToLineDistance(position, { type: 'LineString', coordinates }, DISTANCE_OPTIONS),
  );
  return Math.min(...distances) - getSurfaceWidthMeters(asset) / 2;
}

/** The bounds of a centerline exclude the surface's width, so a search extends beyond `radiusMeters`. */
export function getSearchBounds(position: Position, radiusMeters: number): Bounds {
  return getBoundsAround(position, radiusMeters + MAX_HALF_WIDTH_METERS);
}

/** Returns the assets whose edge is within `radiusMeters`, nearest first. */
export function listNearbyAssets<Item extends AssetFields>(
  position: Position,
  assets: Item[],
  radiusMeters: number,
): { asset: Item; edgeDistance: number }[] {
  const searchBounds = getSearchBounds(position, radiusMeters);
  return assets
    .filter((asset) => hasOverlap(getBounds(asset.geometry), searchBounds))
    .map((asset) => ({ asset, edgeDistance: measureEdgeDistance(position, asset) }))
    .filter(({ edgeDistance }) => edgeDistance <= radiusMeters)
    .sort((first, second) => first.edgeDistance - second.edgeDistance);
}

/** Lower ranks win: by kind, then a surface with a designator before one called only "Taxiway". */
function getOverlapRank(surface: AssetFields): number {
  const hasDesignator = surface.name.includes(' ');
  return SURFACE_KINDS.indexOf(getLayerKind(surface.layer)) * 2 + (hasDesignator ? 0 : 1);
}

/** Names the surface under `position`, or else the nearest one within the safety area distance. */
export function getLocationName(position: Position, surfaces: AssetFields[]): string | null {
  const nearbySurfaces = listNearbyAssets(position, surfaces, MAX_SURFACE_DISTANCE_METERS).filter(
    ({ asset }) => asset.geometry.type !== 'Point',
  );
  const containingSurfaces = nearbySurfaces
    .filter(({ edgeDistance }) => edgeDistance <= 0)
    .sort((first, second) => getOverlapRank(first.asset) - getOverlapRank(second.asset));

  return (containingSurfaces[0] ?? nearbySurfaces[0])?.asset.name ?? null;
}
