import { expect, it } from 'vitest';
import { matchesSearch } from './search.ts';

it.each([
  ['sock', 'Torn windsock'],
  ['LAMP edge', 'Edge light lamp'],
  ['taxiway b', 'Taxiway B2'],
  ['10L/28R', 'Runway 10L-28R'],
  ['21', 'Runway 3-21'],
  ['', 'Anything'],
])('finds "%s" in "%s"', (search, text) => {
  expect(matchesSearch(search, text)).toBe(true);
});

it.each([
  ['taxiway b', 'Rubber on Taxiway C'],
  ['gate 7', 'WO-1074 Gate 2'],
])('does not find the short word of "%s" inside a word of "%s"', (search, text) => {
  expect(matchesSearch(search, text)).toBe(false);
});
