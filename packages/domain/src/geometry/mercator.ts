import { clamp } from 'es-toolkit/math';
import { getMetersPerLongitudeDegree } from './positions.ts';
import type { Position } from './schemas.ts';

/** Web Mercator pixels from the world's northwest corner. */
export type Pixel = [x: number, y: number];

const MAX_LATITUDE = 85.0511;

/** MapLibre's world is 512 pixels wide at zoom 0. */
function getWorldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

export function projectPosition([longitude, latitude]: Position, zoom: number): Pixel {
  const radians = (clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  const worldSize = getWorldSize(zoom);
  return [
    (0.5 + longitude / 360) * worldSize,
    (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * worldSize,
  ];
}

export function unprojectPixel([x, y]: Pixel, zoom: number): Position {
  const worldSize = getWorldSize(zoom);
  const radians = Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI));
  return [(x / worldSize - 0.5) * 360, (radians * 180) / Math.PI];
}

export function getMetersPerPixel(latitude: number, zoom: number): number {
  return (360 * getMetersPerLongitudeDegree(latitude)) / getWorldSize(zoom);
}

export function measurePixelDistance(first: Position, second: Position, zoom: number): number {
  const [firstX, firstY] = projectPosition(first, zoom);
  const [secondX, secondY] = projectPosition(second, zoom);
  return Math.hypot(secondX - firstX, secondY - firstY);
}
