import { expect, it } from 'vitest';
import { suggestCategory } from './conversion.ts';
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

it.each([
  ['Hold sign light out', null, 'Signs'],
  ['Two lamps out', 'Pavement: Holes', 'Electrical'],
  ['Six inches across', 'Pavement: Holes', 'Pavement'],
  ['Torn windsock', null, null],
])("suggests one of the airport's categories for %s", (description, fieldLabel, expectedCategory) => {
  expect(suggestCategory({ description, fieldLabel }, ['Electrical', 'Pavement', 'Signs'])).toBe(
    expectedCategory,
  );
});
