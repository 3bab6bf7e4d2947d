import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../time/airportTime.ts';
import { describeSchedule } from './describeSchedule.ts';
import { expandRrule } from './expandRrule.ts';
import {
  formatRrule,
  LAST_MONTH_DAY,
  listRecurrenceDates,
  parseRecurrence,
  WEEKDAYS,
  type Recurrence,
} from './recurrence.ts';

const dateArbitrary = fc.integer({ min: 0, max: 1500 }).map((dayCount) => addDays('2026-01-01', dayCount));
const recurrenceArbitrary = fc.record<Recurrence>({
  frequency: fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY'),
  interval: fc.integer({ min: 1, max: 12 }),
  weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
  monthDay: fc.oneof(fc.constant(LAST_MONTH_DAY), fc.integer({ min: 1, max: 31 })),
});

it('previews the dates that the server creates', async () => {
  await fc.assert(
    fc.asyncProperty(
      recurrenceArbitrary,
      dateArbitrary,
      dateArbitrary,
      async (recurrence, startDate, firstDate) => {
        const rrule = formatRrule(recurrence);
        const lastDate = addDays(firstDate, 1800);

        const dates = listRecurrenceDates(
          parseRecurrence(rrule, startDate) as Recurrence,
          startDate,
          firstDate,
          5,
        );

        expect(dates.filter((date) => date <= lastDate)).toEqual(
          expandRrule({ rrule, startDate }, firstDate, lastDate).slice(0, 5),
        );
      },
    ),
    { seed: 139, numRuns: 300 },
  );
});

it.each([
  ['FREQ=DAILY', 'Every day at 06:00'],
  ['FREQ=WEEKLY', 'Every Saturday at 06:00'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TH,MO', 'Every 2 weeks on Mon, Thu at 06:00'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Every month on the last day at 06:00'],
  ['FREQ=MONTHLY;BYDAY=MO', 'On custom dates at 06:00'],
  ['FREQ=DAILY;COUNT=3', 'On custom dates at 06:00'],
])('describes %s', (rrule, expected) => {
  expect(describeSchedule({ rrule, startDate: '2027-01-09', localTime: '06:00' })).toBe(expected);
});
