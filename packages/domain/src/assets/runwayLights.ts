import { groupBy, minBy } from 'es-toolkit/array';
import { getAnchorPosition } from '../geometry/positions.ts';
import { getLayerTag } from './layers.ts';
import { measureAxisOffset, type RunwayAxis } from './runwayAxes.ts';
import type { AssetFields } from './schemas.ts';

/** As seen from the start of the runway's axis. */
export type RunwaySide = 'left' | 'center' | 'right';

/** The lights of one layer on one side of one runway, in order from the start of its axis. */
export interface RunwayLightRow<Light> {
  runway: RunwayAxis;
  layer: string;
  side: RunwaySide;
  lights: Light[];
}

interface LightPattern {
  /** The expected distance from the centerline, as a fraction of half the runway's width. */
  edgeRatio: number;
  toleranceMeters: number;
  /** How far beyond a runway end the lights can be. */
  overrunMeters: number;
}

/** Keyed by layer tag. */
const LIGHT_PATTERNS: Partial<Record<string, LightPattern>> = {
  rwe: { edgeRatio: 1, toleranceMeters: 25, overrunMeters: 300 },
  rwc: { edgeRatio: 0, toleranceMeters: 15, overrunMeters: 300 },
  tdz: { edgeRatio: 0.5, toleranceMeters: 20, overrunMeters: 0 },
  rwt: { edgeRatio: 0.75, toleranceMeters: 40, overrunMeters: 300 },
  papi: { edgeRatio: 2, toleranceMeters: 60, overrunMeters: 0 },
  als: { edgeRatio: 0, toleranceMeters: 60, overrunMeters: 1000 },
};

interface Placement {
  runway: RunwayAxis;
  side: RunwaySide;
  along: number;
}

/** `rightMeters` is the light's offset to the right of the runway's axis. */
export function getRunwaySide(layer: string, rightMeters: number): RunwaySide {
  if (LIGHT_PATTERNS[getLayerTag(layer)]?.edgeRatio === 0) return 'center';
  return rightMeters < 0 ? 'left' : 'right';
}

/** Where runways cross, a light belongs to the one on which it is closest to its expected offset. */
function findPlacement(light: AssetFields, runways: RunwayAxis[]): Placement | undefined {
  const pattern = LIGHT_PATTERNS[getLayerTag(light.layer)];
  if (!pattern) return undefined;

  const candidates = runways
    .map((runway) => {
      const { along, right } = measureAxisOffset(runway, getAnchorPosition(light.geometry));
      const deviation = Math.abs(Math.abs(right) - (pattern.edgeRatio * runway.widthMeters) / 2);
      const overrun = Math.max(0, -along, along - runway.lengthMeters);
      return { runway, along, right, deviation, overrun };
    })
    .filter(
      ({ deviation, overrun }) => deviation <= pattern.toleranceMeters && overrun <= pattern.overrunMeters,
    );
  const closest = minBy(candidates, (candidate) => candidate.deviation);
  if (!closest) return undefined;

  return { runway: closest.runway, along: closest.along, side: getRunwaySide(light.layer, closest.right) };
}

/** Groups runway lights by runway, layer and side. Other assets, and lights far from every runway, are left out. */
export function listRunwayLightRows<Light extends AssetFields>(
  assets: Light[],
  runways: RunwayAxis[],
): RunwayLightRow<Light>[] {
  const placedLights = assets
    .flatMap((light) => {
      const placement = findPlacement(light, runways);
      return placement ? { light, ...placement } : [];
    })
    .sort((first, second) => first.along - second.along);
  const rows = groupBy(placedLights, ({ runway, light, side }) => `${runway.name}|${light.layer}|${side}`);

  return Object.values(rows).map((row) => {
    const { runway, side, light } = row[0] as (typeof row)[number];
    return { runway, side, layer: light.layer, lights: row.map((placedLight) => placedLight.light) };
  });
}
