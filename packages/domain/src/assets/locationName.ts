import { pointToLineDistance } from '@turf/point-to-line-distance';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { Position } from '../geometry/schemas.ts';
import { getLayerKind, getLayerNames, type LayerKind } from './layers.ts';
import type { AssetFields } from './schemas.ts';

/** Where surfaces overlap, the earlier kind names the location. */
const SURFACE_KINDS: LayerKind[] = ['runway', 'taxiway', 'building', 'apron'];
export const SURFACE_LAYER_NAMES = getLayerNames(SURFACE_KINDS);

/** Half the width of a 500 ft runway safety area. A position farther from every surface has no name. */
export const MAX_SURFACE_DISTANCE_METERS = 76;

const DEFAULT_RUNWAY_WIDTH_METERS = 45;
const DEFAULT_TAXIWAY_WIDTH_METERS = 23;

export function getSurfaceWidthMeters(surface: Pick<AssetFields, 'layer' | 'attributes'>): number {
  const width = Number(surface.attributes.width);
  if (width > 0) return width;
  return getLayerKind(surface.layer) === 'taxiway'
    ? DEFAULT_TAXIWAY_WIDTH_METERS
    : DEFAULT_RUNWAY_WIDTH_METERS;
}

/** Returns the distance to the surface's edge in meters; it is negative on the surface. */
function measureEdgeDistance(position: Position, surface: AssetFields): number {
  const { geometry } = surface;
  if (geometry.type === 'Point') return Infinity;
  if (geometry.type === 'Polygon' || geometry.type === 'MultiPolygon') {
    return pointToPolygonDistance(position, geometry, { units: 'meters' });
  }

  const centerlines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  const distances = centerlines.map((coordinates) =>
    pointToLineDistance(position, { type: 'LineString', coordinates }, { units: 'meters' }),
  );
  return Math.min(...distances) - getSurfaceWidthMeters(surface) / 2;
}

/** Lower ranks win: by kind, then a surface with a designator before one called only "Taxiway". */
function getOverlapRank(surface: AssetFields): number {
  const hasDesignator = surface.name.includes(' ');
  return SURFACE_KINDS.indexOf(getLayerKind(surface.layer)) * 2 + (hasDesignator ? 0 : 1);
}

/** Names the surface under `position`, or else the nearest one within the safety area distance. */
export function getLocationName(position: Position, surfaces: AssetFields[]): string | null {
  const nearbySurfaces = surfaces
    .map((surface) => ({ surface, distance: measureEdgeDistance(position, surface) }))
    .filter(({ distance }) => distance <= MAX_SURFACE_DISTANCE_METERS)
    .sort((first, second) => first.distance - second.distance);
  const containingSurfaces = nearbySurfaces
    .filter(({ distance }) => distance <= 0)
    .sort((first, second) => getOverlapRank(first.surface) - getOverlapRank(second.surface));

  return (containingSurfaces[0] ?? nearbySurfaces[0])?.surface.name ?? null;
}
