import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  getMetersPerLongitudeDegree,
  isArea,
  listSegments,
  METERS_PER_LATITUDE_DEGREE,
} from '../geometry/positions.ts';
import type { Position } from '../geometry/schemas.ts';
import { getLayerKind } from './layers.ts';
import { getSurfaceWidthMeters } from './locationName.ts';
import type { AssetFields } from './schemas.ts';

interface Ray {
  start: Position;
  /** Radians clockwise from true north. */
  heading: number;
}

/** A runway's centerline. It starts at the end that its name gives first: 13L for "Runway 13L-31R". */
export interface RunwayAxis extends Ray {
  name: string;
  end: Position;
  lengthMeters: number;
  widthMeters: number;
}

/** Meters along an axis from its start, and meters to the right of it. */
export interface AxisOffset {
  along: number;
  right: number;
}

export function measureAxisOffset({ start, heading }: Ray, position: Position): AxisOffset {
  const east = (position[0] - start[0]) * getMetersPerLongitudeDegree(start[1]);
  const north = (position[1] - start[1]) * METERS_PER_LATITUDE_DEGREE;
  return {
    along: east * Math.sin(heading) + north * Math.cos(heading),
    right: east * Math.cos(heading) - north * Math.sin(heading),
  };
}

export function locateAxisOffset({ start, heading }: Ray, { along, right }: AxisOffset): Position {
  const east = along * Math.sin(heading) + right * Math.cos(heading);
  const north = along * Math.cos(heading) - right * Math.sin(heading);
  return [
    start[0] + east / getMetersPerLongitudeDegree(start[1]),
    start[1] + north / METERS_PER_LATITUDE_DEGREE,
  ];
}

/** Returns the segments' principal direction, turned to within 90° of the heading that `runwayName` implies. */
function findHeading(runwayName: string, segments: [Position, Position][]): number {
  const vectors = segments.map(([start, end]) => measureAxisOffset({ start, heading: 0 }, end));
  const heading =
    Math.atan2(
      sumBy(vectors, ({ along, right }) => 2 * along * right),
      sumBy(vectors, ({ along, right }) => along ** 2 - right ** 2),
    ) / 2;
  const designatedHeading = (Number(/\d+/.exec(runwayName)?.[0] ?? 0) * 10 * Math.PI) / 180;
  return Math.cos(heading - designatedHeading) >= 0 ? heading : heading + Math.PI;
}

function buildAxis(name: string, parts: AssetFields[]): RunwayAxis {
  const segments = parts.flatMap((part) => listSegments(part.geometry));
  const vertices = segments.flat();
  const ray = { start: vertices[0] as Position, heading: findHeading(name, segments) };
  const offsets = vertices.map((vertex) => measureAxisOffset(ray, vertex));
  const alongValues = offsets.map((offset) => offset.along);
  const rightValues = offsets.map((offset) => offset.right);
  const [minAlong, maxAlong] = [Math.min(...alongValues), Math.max(...alongValues)];
  const [minRight, maxRight] = [Math.min(...rightValues), Math.max(...rightValues)];
  const right = (minRight + maxRight) / 2;

  return {
    name,
    heading: ray.heading,
    start: locateAxisOffset(ray, { along: minAlong, right }),
    end: locateAxisOffset(ray, { along: maxAlong, right }),
    lengthMeters: maxAlong - minAlong,
    widthMeters: parts.some((part) => isArea(part.geometry))
      ? maxRight - minRight
      : Math.max(...parts.map(getSurfaceWidthMeters)),
  };
}

/** Returns one axis for each runway among `assets`. Centerlines and outlines that share a name are one runway. */
export function buildRunwayAxes(assets: AssetFields[]): RunwayAxis[] {
  const parts = assets.filter(
    (asset) => getLayerKind(asset.layer) === 'runway' && asset.geometry.type !== 'Point',
  );
  return uniq(parts.map((part) => part.name)).map((name) =>
    buildAxis(
      name,
      parts.filter((part) => part.name === name),
    ),
  );
}
