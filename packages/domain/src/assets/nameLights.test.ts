import { expect, it } from 'vitest';
import { METERS_PER_LATITUDE_DEGREE } from '../geometry/positions.ts';
import { formatAssetTitle } from './assetTitle.ts';
import { nameLights } from './nameLights.ts';

function toDegrees(meters) {
  return Array.isArray(meters) ? meters.map(toDegrees) : meters / METERS_PER_LATITUDE_DEGREE;
}

function createAsset(layer, name, type, meters) {
  return { layer, name, attributes: {}, geometry: { type, coordinates: toDegrees(meters) } };
}

function createLine(layer, name, ...points) {
  return createAsset(layer, name, 'LineString', points);
}

function getEdgeLightTitles(surfaces, ...points) {
  const lights = points.map((point) => createAsset('Runway edge lights', 'Edge light', 'Point', point));
  return nameLights(lights, surfaces).map(formatAssetTitle);
}

const RUNWAY = createLine('Runways', 'Runway 9-27', [1000, 0], [-1000, 0]);

it('numbers each side from the end that the name gives first, whichever way the line is drawn', () => {
  expect(getEdgeLightTitles([RUNWAY], [0, -24], [-900, -24], [0, 24])).toEqual([
    'Edge light R-002 (9-27)',
    'Edge light R-001 (9-27)',
    'Edge light L-001 (9-27)',
  ]);
});

it('continues the numbers across the segments of one runway', () => {
  const extension = createLine('Runways', 'Runway 9-27', [1000, 0], [1800, 0]);

  expect(getEdgeLightTitles([RUNWAY, extension], [0, 24], [1700, 24]).at(-1)).toBe('Edge light L-002 (9-27)');
});

it('gives a light at a crossing to the runway whose edge it is on', () => {
  const crossingRunway = createLine('Runways', 'Runway 18-36', [0, 1000], [0, -1000]);

  expect(getEdgeLightTitles([crossingRunway, RUNWAY], [3, 24])).toEqual(['Edge light L-001 (9-27)']);
});

it('finds the sides of a runway that is drawn as an outline', () => {
  // prettier-ignore
  const outline = createAsset('Runways', 'Runway 9-27', 'Polygon', [[[-900, 22], [900, 22], [900, -22], [-900, -22], [-900, 22]]]);

  expect(getEdgeLightTitles([outline], [880, -24])).toEqual(['Edge light R-001 (9-27)']);
});

it('keeps the name that a light already has', () => {
  const light = createAsset('Runway edge lights', 'REL 77', 'Point', [0, 24]);

  expect(nameLights([light], [RUNWAY])).toEqual([light]);
});

it('names a taxiway light after its taxiway', () => {
  const light = createAsset('Taxiway edge lights', 'Taxiway edge light', 'Point', [12, 100]);

  expect(nameLights([light], [createLine('Taxiways', 'Taxiway Q', [0, 0], [0, 500])])).toMatchObject([
    { name: 'Taxiway edge light Q-001' },
  ]);
});
