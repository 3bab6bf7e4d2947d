// For the server only: rrule-temporal brings a Temporal polyfill. The phone uses recurrence.ts.

import { RRuleTemporal } from 'rrule-temporal';
import { DomainError } from '../errors/DomainError.ts';
import { addDays } from '../time/airportTime.ts';
import type { ScheduleFields } from './schemas.ts';

/** Long enough to hold the next occurrence of a yearly rule. */
export const LOOKAHEAD_DAY_COUNT = 400;

/** A rule with COUNT is expanded day by day from its startDate, which can be a century before lastDate. */
const MAX_ITERATION_COUNT = 40_000;

type Rule = Pick<ScheduleFields, 'rrule' | 'startDate'>;

/** Returns the rule's dates from `firstDate` through `lastDate`. Dates are expanded in UTC, which skips no hour. */
export function expandRrule({ rrule, startDate }: Rule, firstDate: string, lastDate: string): string[] {
  const rruleString = `DTSTART:${startDate.replaceAll('-', '')}T000000Z\nRRULE:${rrule}`;
  return new RRuleTemporal({ rruleString, maxIterations: MAX_ITERATION_COUNT })
    .between(new Date(firstDate), new Date(lastDate), true)
    .map((occurrence) => occurrence.toPlainDate().toString());
}

function createRruleError(rrule: string, reason: string): DomainError {
  return new DomainError('invalid_input', `rrule ${rrule} is invalid: ${reason}`, {
    errors: { rrule: 'This does not repeat within a year of its start date.' },
  });
}

export function assertRruleOccurs(rule: Rule): void {
  let dates: string[];
  try {
    dates = expandRrule(rule, rule.startDate, addDays(rule.startDate, LOOKAHEAD_DAY_COUNT));
  } catch (error) {
    throw createRruleError(rule.rrule, String(error));
  }
  if (dates.length === 0)
    throw createRruleError(
      rule.rrule,
      `no occurrence within ${LOOKAHEAD_DAY_COUNT} days of startDate ${rule.startDate}`,
    );
}
