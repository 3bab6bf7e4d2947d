import { expect, it } from 'vitest';
import { inferNotation, listValues } from './notation.ts';
import { parseDate, parseTime } from './parseDate.ts';
import { parseNumber } from './parseNumber.ts';

function inferDateOrder(...texts) {
  return inferNotation(
    texts.map((text, index) => ({ rowNumber: index + 2, header: 'Start', text })),
    parseDate,
  );
}

it.each([
  '2026-03-04',
  '2026/3/4',
  '20260304',
  '2026-03-04 00:00:00',
  '4 Mar 2026',
  '04-MAR-26',
  'March 4th, 2026',
  'Wednesday, March 4, 2026',
])('reads the date %s in one way', (text) => {
  expect(listValues(parseDate(text))).toEqual(['2026-03-04']);
});

it.each(['2026-02-30', '13/13/2026', '4 Foo 2026', '46085'])('rejects the date %s', (text) => {
  expect(listValues(parseDate(text))).toEqual([]);
});

it('takes the date order from a date that is valid in one order only', () => {
  expect(inferDateOrder('4/7/98', '7/26/16')).toEqual({ notation: 'month_first', ambiguousCell: null });
});

it('infers no date order from dates that disagree', () => {
  expect(inferDateOrder('7/26/16', '26/7/16', '4/7/16').ambiguousCell.text).toBe('4/7/16');
});

it.each([
  ['$1,234.50', [1234.5]],
  ['1.234,50 €', [1234.5]],
  ['1 234,5', [1234.5]],
  ['0,125', [0.125]],
  ['1.2E+03', [1200]],
  ['1.001E+03', [1001]],
  ['1,250', [1250, 1.25]],
  ['12 boxes', []],
])('reads the number %s as %j', (text, expectedValues) => {
  expect(listValues(parseNumber(text))).toEqual(expectedValues);
});

it.each([
  ['7:05', '07:05'],
  ['0705', '07:05'],
  ['12:05:00 AM', '00:05'],
  ['7:05 pm', '19:05'],
  ['1899-12-30T07:05:00.000Z', '07:05'],
  ['25:00', null],
])('reads the time %s as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});
