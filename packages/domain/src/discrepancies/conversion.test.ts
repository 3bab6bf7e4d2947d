import { expect, it } from 'vitest';
import { suggestCategory } from './conversion.ts';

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
