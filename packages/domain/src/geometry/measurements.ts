import { area } from '@turf/area';
import { length } from '@turf/length';
import { round } from 'es-toolkit/math';
import type { Airport } from '../airports/schemas.ts';
import { formatNumber } from '../text/format.ts';
import { isArea } from './positions.ts';
import type { Geometry } from './schemas.ts';

type Units = Airport['units'];

const METERS_PER_FOOT = 0.3048;
const SQUARE_METERS_PER_ACRE = 4046.856;
const SQUARE_METERS_PER_HECTARE = 10_000;
/** Larger areas are given in acres or hectares. */
const MAX_SMALL_AREA_SQUARE_METERS = 50_000;

/** Returns a line's length or an area's perimeter, in meters. */
function measureLength(geometry: Geometry): number {
  return length({ type: 'Feature', properties: {}, geometry }, { units: 'meters' });
}

/** Returns square meters. */
export function measureArea(geometry: Geometry): number {
  return area(geometry);
}

export function formatLength(meters: number, units: Units): string {
  return units === 'us'
    ? `${formatNumber(Math.round(meters / METERS_PER_FOOT))} ft`
    : `${formatNumber(Math.round(meters))} m`;
}

export function formatArea(squareMeters: number, units: Units): string {
  if (squareMeters > MAX_SMALL_AREA_SQUARE_METERS) {
    return units === 'us'
      ? `${formatNumber(round(squareMeters / SQUARE_METERS_PER_ACRE, 1))} acres`
      : `${formatNumber(round(squareMeters / SQUARE_METERS_PER_HECTARE, 1))} ha`;
  }
  return units === 'us'
    ? `${formatNumber(Math.round(squareMeters / METERS_PER_FOOT ** 2))} sq ft`
    : `${formatNumber(Math.round(squareMeters))} m²`;
}

/** "1,250 ft" for a line, "40,000 sq ft · 800 ft around" for an area, and null for a point. */
export function describeSize(geometry: Geometry, units: Units): string | null {
  if (geometry.type === 'Point') return null;
  const lengthText = formatLength(measureLength(geometry), units);
  return isArea(geometry) ? `${formatArea(measureArea(geometry), units)} · ${lengthText} around` : lengthText;
}
