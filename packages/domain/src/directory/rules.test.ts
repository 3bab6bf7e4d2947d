import { expect, it } from 'vitest';
import { buildRenewal, getLeaseStatus, getPhoneUrl } from './rules.ts';

it.each([
  ['2027-01-01', '2027-12-31', { startDate: '2028-01-01', endDate: '2028-12-31' }],
  ['2027-02-01', '2027-02-28', { startDate: '2027-03-01', endDate: '2027-03-31' }],
  ['2027-03-01', '2027-03-10', { startDate: '2027-03-11', endDate: '2027-03-20' }],
])('renews a lease from %s to %s as %j', (startDate, endDate, expectedTerm) => {
  expect(buildRenewal({ startDate, endDate })).toEqual(expectedTerm);
});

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
