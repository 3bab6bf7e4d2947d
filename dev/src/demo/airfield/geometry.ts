import type { Geometry, Position } from '@airfield/domain/geometry/schemas';

/** Meters from the airfield's center: x along the main runways, y to their left. */
export type Point = [x: number, y: number];

/** A GeoJSON feature with OpenStreetMap tags, as the asset importer reads them. */
export interface Feature {
  type: 'Feature';
  properties: Record<string, string>;
  geometry: Geometry;
}

const CENTER = { lat: 40.052, lng: -103.412 };
/** Gives the main runways a heading of 100 degrees. */
const ROTATION_RADIANS = (-10 * Math.PI) / 180;
const METERS_PER_DEGREE = 111_195;
const CURVE_SEGMENT_COUNT = 12;

export function toLatLng([x, y]: Point): { lat: number; lng: number } {
  const east = x * Math.cos(ROTATION_RADIANS) - y * Math.sin(ROTATION_RADIANS);
  const north = x * Math.sin(ROTATION_RADIANS) + y * Math.cos(ROTATION_RADIANS);
  const lng = CENTER.lng + east / (METERS_PER_DEGREE * Math.cos((CENTER.lat * Math.PI) / 180));
  return { lat: Number((CENTER.lat + north / METERS_PER_DEGREE).toFixed(7)), lng: Number(lng.toFixed(7)) };
}

export function toPosition(point: Point): Position {
  const { lat, lng } = toLatLng(point);
  return [lng, lat];
}

export function createPointFeature(point: Point, properties: Feature['properties']): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toPosition(point) } };
}

export function createLineFeature(points: Point[], properties: Feature['properties']): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: points.map(toPosition) },
  };
}

export function createPolygonFeature(points: Point[], properties: Feature['properties']): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates: [[...points, ...points.slice(0, 1)].map(toPosition)] },
  };
}

export function buildRectangle([left, bottom]: Point, width: number, height: number): Point[] {
  return [
    [left, bottom],
    [left + width, bottom],
    [left + width, bottom + height],
    [left, bottom + height],
  ];
}

/** Returns the points of a quadratic Bézier curve. */
export function buildCurve(start: Point, control: Point, end: Point): Point[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / CURVE_SEGMENT_COUNT;
    const interpolateAxis = (axis: 0 | 1): number =>
      (1 - progress) ** 2 * start[axis] +
      2 * progress * (1 - progress) * control[axis] +
      progress ** 2 * end[axis];
    return [interpolateAxis(0), interpolateAxis(1)];
  });
}

export function measureLength(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the point `distance` meters from `start` toward `end`, and `leftOffset` meters to the left. */
export function locatePoint(start: Point, end: Point, distance: number, leftOffset = 0): Point {
  const length = measureLength(start, end);
  const [directionX, directionY] = [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
  return [
    start[0] + directionX * distance - directionY * leftOffset,
    start[1] + directionY * distance + directionX * leftOffset,
  ];
}

/** Returns a point for each of `leftOffsets`, every `spacing` meters along `path`. */
export function distributePoints(path: Point[], spacing: number, leftOffsets: number[]): Point[] {
  const points: Point[] = [];
  let distance = 0;
  for (const [index, end] of path.entries()) {
    const start = path[index - 1];
    if (!start) continue;
    for (; distance < measureLength(start, end); distance += spacing) {
      points.push(...leftOffsets.map((offset) => locatePoint(start, end, distance, offset)));
    }
    distance -= measureLength(start, end);
  }
  return points;
}
