import { expect, it } from 'vitest';
import { getRetentionEndDate } from './retention.ts';

it('keeps a record to the end of the twelfth following month', () => {
  expect(getRetentionEndDate('2027-01-09T12:00:00Z', 12, 'America/Denver')).toBe('2028-01-31');
});

it("counts from the airport's month", () => {
  expect(getRetentionEndDate('2027-02-01T03:00:00Z', 12, 'America/Denver')).toBe('2028-01-31');
});
