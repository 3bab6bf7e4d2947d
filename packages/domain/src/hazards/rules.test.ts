import { expect, it } from 'vitest';
import { getHazardRetentionEndDate } from './rules.ts';

it.each([
  ['2027-06-01T12:00:00Z', '2030-01-31'],
  ['2029-06-01T12:00:00Z', '2030-06-30'],
])('keeps a hazard assessed in January 2027 and mitigated on %s through %s', (doneAt, expectedDate) => {
  const hazard = { assessments: [{ assessedAt: '2027-01-09T12:00:00Z' }], correctiveActions: [{ doneAt }] };

  expect(getHazardRetentionEndDate(hazard, 'America/Denver')).toBe(expectedDate);
});
