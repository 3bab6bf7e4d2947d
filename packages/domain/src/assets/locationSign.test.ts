import { expect, it } from 'vitest';
import { getLocationSign } from './locationSign.ts';

it.each([
  ['Runway 13L-31R', { kind: 'runway', text: '13L-31R' }],
  ['Taxiway Q', { kind: 'taxiway', text: 'TWY Q' }],
  ['T4 apron', { kind: 'area', text: 'T4 APRON' }],
])('gives %s its sign', (locationName, expectedSign) => {
  expect(getLocationSign(locationName)).toEqual(expectedSign);
});
