import { expect, it } from 'vitest';
import { isValidTimezone } from './airportTime.ts';

it.for(['America/Denver', 'UTC'])('accepts the time zone %s', (timezone) => {
  expect(isValidTimezone(timezone)).toBe(true);
});

it.for(['+05:00', 'PST', 'America/Nowhere'])('refuses the time zone %s', (timezone) => {
  expect(isValidTimezone(timezone)).toBe(false);
});
