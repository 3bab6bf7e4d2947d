import { expect, it } from 'vitest';
import { getNotamBody, parseNotamText } from './parseNotamText.ts';

const SURFACES = [
  { id: 'runway', layer: 'Runways', name: 'Runway 4L-22R' },
  { id: 'otherRunway', layer: 'Runways', name: 'Runway 4R-22L' },
  { id: 'westPart', layer: 'Taxiways', name: 'Taxiway A' },
  { id: 'eastPart', layer: 'Taxiways', name: 'Taxiway A' },
  { id: 'otherTaxiway', layer: 'Taxiways', name: 'Taxiway A1' },
];

it('reads every field of a filed closure', () => {
  expect(parseNotamText('!ZHP 01/123 ZHP RWY 04L/22R CLSD\n2701091200-2701101830', SURFACES)).toEqual({
    number: '01/123',
    assetIds: ['runway'],
    closesSurfaces: true,
    startsAt: '2027-01-09T12:00:00.000Z',
    endsAt: '2027-01-10T18:30:00.000Z',
  });
});

it.for([
  ['RWY 22R PAPI U/S', ['runway']],
  ['rwy 4r-22l edge lgt u/s', ['otherRunway']],
  ['TWY A CLSD', ['westPart', 'eastPart']],
  ['TWY A1 HLDG PSN SIGN FOR RWY 04L/22R NOT STD', ['otherTaxiway']],
])('finds the subject of "%s"', ([text, expectedIds]) => {
  expect(parseNotamText(text, SURFACES).assetIds).toEqual(expectedIds);
});

it('finds a runway that is named as NOTAMs write it', () => {
  const surfaces = [{ id: 'runway', layer: 'Runways', name: 'Runway 09/27' }];

  expect(parseNotamText('RWY 09/27 CLSD', surfaces).assetIds).toEqual(['runway']);
});

it.for([
  'TWY A BTN TWY B AND TWY C CLSD',
  'TWY A CLSD TO ACFT WINGSPAN MORE THAN 118FT',
  'RWY 04L/22R CLSD DLY 0300-0900 2701090300-2701120900',
  'RWY 04L/22R CLSD WIP DLY 0300-0900 2701090300-2701120900',
  'RWY 04L/22R CLSD WIP N 1000FT',
  'RWY 04L/22R CLSD EXC TAX',
  'RWY 04L FIRST 1000FT CLSD',
  'RWY 22R CLSD',
])('does not read "%s" as a full closure', (text) => {
  expect(parseNotamText(text, SURFACES)).not.toHaveProperty('closesSurfaces');
});

it('leaves the header and the period out of the body', () => {
  expect(getNotamBody('!ZHP 01/123 ZHP TWY A CLSD 2701091200-PERM')).toBe('TWY A CLSD');
});

it('reads an estimated end', () => {
  expect(parseNotamText('TWY A CLSD 2701091200-2701101200EST', SURFACES).endsAt).toBe(
    '2027-01-10T12:00:00.000Z',
  );
});

it.for(['PERM', '2702301200'])('gives no end for %s', (endText) => {
  expect(parseNotamText(`TWY A CLSD 2701091200-${endText}`, SURFACES)).not.toHaveProperty('endsAt');
});

it.for(['', 'OBST CRANE 500FT N RWY 04L FLAGGED', 'RWY 18/36 CLSD'])('reads nothing from "%s"', (text) => {
  expect(parseNotamText(text, SURFACES)).toEqual({});
});
