import { pointOnFeature } from '@turf/point-on-feature';
import { memoizeByIdentity } from './memoizeByIdentity.ts';
import type { Geometry, Position } from './schemas.ts';

export interface LatLng {
  lat: number;
  lng: number;
}

export const METERS_PER_LATITUDE_DEGREE = 111_195;

export function getMetersPerLongitudeDegree(latitude: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

export function toPoint({ lat, lng }: LatLng): Geometry & { type: 'Point' } {
  return { type: 'Point', coordinates: [lng, lat] };
}

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

/** Returns the position at `ratio` of the way from `start` to `end`. A ratio outside 0 to 1 extrapolates. */
export function interpolatePosition(start: Position, end: Position, ratio: number): Position {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

/** Returns a geometry's lines and rings. */
export function listPaths(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return geometry.coordinates;
  }
}

/** Returns the segments of a geometry's lines and rings. */
export function listSegments(geometry: Geometry): [start: Position, end: Position][] {
  return listPaths(geometry).flatMap((path) =>
    path.slice(1).map((end, index): [Position, Position] => [path[index] as Position, end]),
  );
}

export function isArea(
  geometry: Geometry,
): geometry is Extract<Geometry, { type: 'Polygon' | 'MultiPolygon' }> {
  return geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

/** Returns a position on the geometry, near its middle, for a marker or a label. */
export const getAnchorPosition = memoizeByIdentity((geometry: Geometry): Position => {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (isArea(geometry)) return pointOnFeature(geometry).geometry.coordinates as Position;

  const segments = listSegments(geometry);
  const [start, end] = segments[Math.floor(segments.length / 2)] as [Position, Position];
  return interpolatePosition(start, end, 0.5);
});
