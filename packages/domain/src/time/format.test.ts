import { expect, it } from 'vitest';
import { formatAge, formatClock, formatDay } from './format.ts';

const CLOCK = { now: '2027-01-09T11:42:00Z', timezone: 'America/New_York' };

it('shows local and Zulu time', () => {
  expect(formatClock(CLOCK)).toBe('Sat 9 Jan · 06:42 local · 1142Z');
});

it.each([
  ['2027-01-10T04:00:00Z', 'today'],
  ['2027-01-09T04:00:00Z', 'yesterday'],
  ['2027-01-11', 'Mon'],
  ['2027-01-29', '29 Jan'],
  ['2026-01-29', '29 Jan 2026'],
])('formats the day of %s as %s', (value, expected) => {
  expect(formatDay(value, CLOCK)).toBe(expected);
});

it.each([
  ['2027-01-09T11:43:00Z', 'just now'],
  ['2027-01-09T11:38:00Z', '4 min ago'],
  ['2027-01-09T09:00:00Z', '2 h ago'],
  ['2027-01-05T12:00:00Z', '5 Jan'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant, CLOCK)).toBe(expected);
});
