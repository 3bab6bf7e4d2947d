import { bbox } from '@turf/bbox';
import { memoizeByIdentity } from './memoizeByIdentity.ts';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from './positions.ts';
import type { Geometry, Position } from './schemas.ts';

export type Bounds = [west: number, south: number, east: number, north: number];

const getShapeBounds = memoizeByIdentity((geometry: Geometry) => bbox(geometry) as Bounds);

export function getBounds(geometry: Geometry): Bounds {
  if (geometry.type !== 'Point') return getShapeBounds(geometry);
  const [longitude, latitude] = geometry.coordinates;
  return [longitude, latitude, longitude, latitude];
}

/** Returns the bounds of all `geometries`, or null if there are none. */
export function getCombinedBounds(geometries: Geometry[]): Bounds | null {
  if (geometries.length === 0) return null;
  return geometries
    .map(getBounds)
    .reduce((first, second) => [
      Math.min(first[0], second[0]),
      Math.min(first[1], second[1]),
      Math.max(first[2], second[2]),
      Math.max(first[3], second[3]),
    ]);
}

export function expandBounds([west, south, east, north]: Bounds, marginMeters: number): Bounds {
  const latitudeMargin = marginMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeMargin = marginMeters / getMetersPerLongitudeDegree(south);
  return [west - longitudeMargin, south - latitudeMargin, east + longitudeMargin, north + latitudeMargin];
}

export function getBoundsAround(coordinates: Position, radiusMeters: number): Bounds {
  return expandBounds(getBounds({ type: 'Point', coordinates }), radiusMeters);
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}
