import { expect, it } from 'vitest';
import { createInstantConverter } from './createInstantConverter.ts';

it.each([
  ['2026-01-15', '2026-01-15T14:05:00.000Z'],
  ['2026-03-08', '2026-03-08T13:05:00.000Z'],
  ['2026-11-01', '2026-11-01T14:05:00.000Z'],
])('converts 07:05 on %s in Denver to %s', (date, expectedInstant) => {
  expect(createInstantConverter('America/Denver')(date, '07:05')).toBe(expectedInstant);
});
