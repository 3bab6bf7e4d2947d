import { expect, it } from 'vitest';
import { listRunwayStatuses } from './rules.ts';

const CLOSURE = {
  surfaceNames: ['Runway 18-36'],
  closesSurfaces: true,
  startsAt: '2027-01-09T10:00:00Z',
  endsAt: '2027-01-09T12:00:00Z',
  cancelledAt: null,
};

function listConditions(reports, now = '2027-01-09T11:00:00Z') {
  return listRunwayStatuses(
    ['Runway 18-36', 'Runway 9-27'],
    { notams: [], debris: [], lightingSystems: [], ...reports },
    now,
  ).map((status) => status.condition);
}

it.each([
  ['09:59', 'notam'],
  ['10:00', 'closed'],
  ['12:00', 'no_reports'],
])('at %s, a closure from 10:00 to 12:00 gives %s', (time, condition) => {
  expect(listConditions({ notams: [CLOSURE] }, `2027-01-09T${time}:00Z`)).toEqual([condition, 'no_reports']);
});

it('ignores a cancelled closure', () => {
  const notams = [{ ...CLOSURE, cancelledAt: '2027-01-09T10:30:00Z' }];

  expect(listConditions({ notams })).toEqual(['no_reports', 'no_reports']);
});

it.each([
  ['Runway 9-27', ['no_reports', 'debris']],
  [null, ['possible_debris', 'possible_debris']],
  ['Taxiway A', ['possible_debris', 'possible_debris']],
])('shows runway debris with locationName %s as %j', (locationName, conditions) => {
  expect(listConditions({ debris: [{ locationName }] })).toEqual(conditions);
});

it.each([
  ['within_limit', 'no_reports'],
  ['at_limit', 'lights_warning'],
  ['below_limit', 'lights_below_limit'],
])('shows lighting level %s as %s', (level, condition) => {
  expect(listConditions({ lightingSystems: [{ runwayName: 'Runway 18-36', level }] })[0]).toBe(condition);
});
