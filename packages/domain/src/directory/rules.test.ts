import { expect, it } from 'vitest';
import { getLeaseStatus, getPhoneUrl } from './rules.ts';

it.each([
  ['2026-12-31', 'upcoming'],
  ['2027-01-01', 'active'],
  ['2027-12-31', 'active'],
  ['2028-01-01', 'ended'],
])('on %s, a lease for 2027 is %s', (today, expectedStatus) => {
  expect(getLeaseStatus({ startDate: '2027-01-01', endDate: '2027-12-31' }, today)).toBe(expectedStatus);
});

it('dials an extension after a pause', () => {
  expect(getPhoneUrl('+1 (303) 555-0142 ext. 12')).toBe('tel:+13035550142,12');
});
