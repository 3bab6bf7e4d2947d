import { expect, it } from 'vitest';
import { classifyFeature } from './classifyFeature.ts';

it.each([
  [{ aeroway: 'runway', ref: '04L/22R' }, 'Runways', 'Runway 4L-22R'],
  [{ aeroway: 'taxiway', name: 'KD' }, 'Taxiways', 'Taxiway KD'],
  [{ aeroway: 'navigationaid', navigationaid: 'rwe' }, 'Runway edge lights', 'Edge light'],
  [{ aeroway: 'gate', ref: 'A28', name: 'A28', layer: '2' }, 'Gates', 'Gate A28'],
  [{ aeroway: 'passenger_pickup', name: 'Pick-up B' }, 'Passenger pickup', 'Pick-up B'],
  [{ layer: 'Vehicles', name: 'Sweeper 2' }, 'Vehicles', 'Sweeper 2'],
])('classifies %o', (attributes, layer, name) => {
  expect(classifyFeature(attributes)).toEqual({ layer, name });
});
