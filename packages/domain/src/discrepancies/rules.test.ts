import { expect, it } from 'vitest';
import { needsAttention } from './rules.ts';

it.each([
  [{ status: 'new', severity: 'low', part139: false }, true],
  [{ status: 'triaged', severity: 'high', part139: false }, true],
  [{ status: 'triaged', severity: 'low', part139: true }, true],
  [{ status: 'triaged', severity: 'low', part139: false }, false],
  [{ status: 'converted', severity: 'high', part139: true }, false],
])('needsAttention(%o) is %s', (discrepancy, expected) => {
  expect(needsAttention(discrepancy)).toBe(expected);
});
