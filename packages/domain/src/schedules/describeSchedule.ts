import {
  FREQUENCY_UNITS,
  LAST_MONTH_DAY,
  parseRecurrence,
  WEEKDAY_LABELS,
  type Recurrence,
} from './recurrence.ts';
import type { ScheduleFields } from './schemas.ts';

function describeRecurrence({ frequency, interval, weekdays, monthDay }: Recurrence): string {
  const unit = FREQUENCY_UNITS[frequency];
  const period = interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
  if (frequency === 'DAILY') return period;
  if (frequency === 'MONTHLY')
    return `${period} on ${monthDay === LAST_MONTH_DAY ? 'the last day' : `day ${monthDay}`}`;

  const labels = weekdays.map((weekday) => WEEKDAY_LABELS[weekday]);
  const days = labels.map((label) => (labels.length === 1 ? label : label.slice(0, 3))).join(', ');
  return interval === 1 ? `Every ${days}` : `${period} on ${days}`;
}

export function describeRrule(rrule: string, startDate: string): string {
  const recurrence = parseRecurrence(rrule, startDate);
  return recurrence ? describeRecurrence(recurrence) : 'On custom dates';
}

/** "Every 2 weeks on Mon, Thu at 06:00" */
export function describeSchedule({
  rrule,
  startDate,
  localTime,
}: Pick<ScheduleFields, 'rrule' | 'startDate' | 'localTime'>): string {
  return `${describeRrule(rrule, startDate)} at ${localTime}`;
}
