import { expect, it } from 'vitest';
import { classifyFeature } from './classifyFeature.ts';

it.each([
  [{ aeroway: 'runway', ref: '04L/22R' }, 'Runways', 'Runway 4L-22R'],
  [{ aeroway: 'taxiway', name: 'KD' }, 'Taxiways', 'Taxiway KD'],
  [{ aeroway: 'navigationaid', navigationaid: 'rwe' }, 'Runway edge lights', 'Edge light'],
  [{ aeroway: 'gate', ref: 'A28', name: 'A28', layer: '2' }, 'Gates', 'Gate A28'],
  [{ aeroway: 'passenger_pickup', name: 'Pick-up B' }, 'Passenger pickup', 'Pick-up B'],
  [{ layer: 'Vehicles', name: 'Sweeper 2' }, 'Vehicles', 'Sweeper 2'],
  [{ LAYER: 'Vehicles', NAME: 'Plow 1' }, 'Vehicles', 'Plow 1'],
  [{ DESIGNATOR: 'E_E4', TWY_OPER: '2' }, 'Taxiways', 'Taxiway E/E4'],
  [{ DESIGNATOR: 'UNK', APRON_OPER: '2' }, 'Aprons', 'Apron'],
  [{ DESIGNATOR: '07L/25R', COMP_CODE: 'CONC' }, 'Runways', 'Runway 7L-25R'],
  [{ DESIGNATOR: 'H1', COMP_CODE: 'CONC' }, 'Helipads', 'Helipad H1'],
])('classifies %o', (attributes, layer, name) => {
  expect(classifyFeature(attributes)).toEqual({ layer, name });
});
