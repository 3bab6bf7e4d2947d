import { expect, it } from 'vitest';
import { METERS_PER_LATITUDE_DEGREE } from '../geometry/positions.ts';
import { getLocationName } from './locationName.ts';

function toPosition(eastMeters, northMeters) {
  return [eastMeters / METERS_PER_LATITUDE_DEGREE, northMeters / METERS_PER_LATITUDE_DEGREE];
}

function createCenterline(layer, name, start, end) {
  return { layer, name, attributes: {}, geometry: { type: 'LineString', coordinates: [start, end] } };
}

const RUNWAY = createCenterline('Runways', 'Runway 9-27', toPosition(-1000, 0), toPosition(1000, 0));
const TAXIWAY = createCenterline('Taxiways', 'Taxiway Q', toPosition(0, -500), toPosition(0, 500));
const APRON = {
  layer: 'Aprons',
  name: 'Cargo apron',
  attributes: {},
  geometry: {
    type: 'Polygon',
    coordinates: [[toPosition(-200, 400), toPosition(200, 400), toPosition(0, 900), toPosition(-200, 400)]],
  },
};

it.each([
  ['the runway where it overlaps a taxiway', toPosition(0, 20), 'Runway 9-27'],
  ['the taxiway beyond the runway edge', toPosition(0, 30), 'Taxiway Q'],
  ['the taxiway that crosses an apron', toPosition(0, 450), 'Taxiway Q'],
  ['the apron beside that taxiway', toPosition(40, 450), 'Cargo apron'],
  ['the nearest surface from the grass', toPosition(500, 60), 'Runway 9-27'],
  ['nothing far from every surface', toPosition(500, 300), null],
])('names %s', (_description, position, expectedName) => {
  expect(getLocationName(position, [APRON, TAXIWAY, RUNWAY])).toBe(expectedName);
});

it('prefers a taxiway with a designator to a nearer one without', () => {
  const unnamedTaxiway = createCenterline('Taxiways', 'Taxiway', toPosition(5, 0), toPosition(5, 500));

  expect(getLocationName(toPosition(5, 200), [unnamedTaxiway, TAXIWAY])).toBe('Taxiway Q');
});
