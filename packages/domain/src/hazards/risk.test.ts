import { expect, it } from 'vitest';
import { getRiskLevel } from './risk.ts';

it.each([
  [2, 2, 'low'],
  [5, 1, 'medium'],
  [3, 4, 'medium'],
  [5, 3, 'high'],
])('rates %i × %i as %s', (likelihood, severity, expectedLevel) => {
  expect(getRiskLevel({ likelihood, severity })).toBe(expectedLevel);
});
