// The subset of RRULE that the app can put into words, edit and preview.

export const WEEKDAY_LABELS = {
  MO: 'Monday',
  TU: 'Tuesday',
  WE: 'Wednesday',
  TH: 'Thursday',
  FR: 'Friday',
  SA: 'Saturday',
  SU: 'Sunday',
};
export type Weekday = keyof typeof WEEKDAY_LABELS;
export const WEEKDAYS = Object.keys(WEEKDAY_LABELS) as Weekday[];

export const FREQUENCY_UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month' };
export const LAST_MONTH_DAY = -1;
const MAX_PREVIEW_DAY_COUNT = 5 * 366;
const DAY_MS = 86_400_000;
const RECURRENCE_PATTERN =
  /^FREQ=(DAILY|WEEKLY|MONTHLY)(?:;INTERVAL=(\d+))?(?:;BYDAY=([A-Z,]+)|;BYMONTHDAY=(-1|\d+))?$/;

export interface Recurrence {
  frequency: keyof typeof FREQUENCY_UNITS;
  interval: number;
  /** Applies to WEEKLY. */
  weekdays: Weekday[];
  /** Applies to MONTHLY. */
  monthDay: number;
}

function getWeekdayIndex(date: Date): number {
  return (date.getUTCDay() + 6) % 7;
}

function getWeekday(date: Date): Weekday {
  return WEEKDAYS[getWeekdayIndex(date)] as Weekday;
}

/** Returns null for a rule outside the subset, which only the API can create. */
export function parseRecurrence(rrule: string, startDate: string): Recurrence | null {
  const [, frequency, interval = 1, weekdays, monthDay] = RECURRENCE_PATTERN.exec(rrule) ?? [];
  if (!frequency || (weekdays && frequency !== 'WEEKLY') || (monthDay && frequency !== 'MONTHLY'))
    return null;
  const start = new Date(startDate);
  return {
    frequency: frequency as Recurrence['frequency'],
    interval: Number(interval),
    weekdays: WEEKDAYS.filter((weekday) => (weekdays ?? getWeekday(start)).includes(weekday)),
    monthDay: Number(monthDay ?? start.getUTCDate()),
  };
}

export function formatRrule({ frequency, interval, weekdays, monthDay }: Recurrence): string {
  const parts = [`FREQ=${frequency}`];
  if (interval > 1) parts.push(`INTERVAL=${interval}`);
  if (frequency === 'WEEKLY') parts.push(`BYDAY=${weekdays.join(',')}`);
  if (frequency === 'MONTHLY') parts.push(`BYMONTHDAY=${monthDay}`);
  return parts.join(';');
}

function occursOn({ frequency, interval, weekdays, monthDay }: Recurrence, start: Date, date: Date): boolean {
  const dayCount = (date.getTime() - start.getTime()) / DAY_MS;
  if (frequency === 'DAILY') return dayCount % interval === 0;
  if (frequency === 'WEEKLY') {
    const weekCount = Math.floor((dayCount + getWeekdayIndex(start)) / 7);
    return weekCount % interval === 0 && weekdays.includes(getWeekday(date));
  }
  const monthCount =
    (date.getUTCFullYear() - start.getUTCFullYear()) * 12 + date.getUTCMonth() - start.getUTCMonth();
  const isLastDay = new Date(date.getTime() + DAY_MS).getUTCDate() === 1;
  return (
    monthCount % interval === 0 && (monthDay === LAST_MONTH_DAY ? isLastDay : date.getUTCDate() === monthDay)
  );
}

/** Returns up to `count` dates on or after `firstDate`. */
export function listRecurrenceDates(
  recurrence: Recurrence,
  startDate: string,
  firstDate: string,
  count: number,
): string[] {
  const start = new Date(startDate);
  const firstTimeMs = Math.max(start.getTime(), Date.parse(firstDate));
  const dates: string[] = [];
  for (let dayOffset = 0; dayOffset < MAX_PREVIEW_DAY_COUNT && dates.length < count; dayOffset++) {
    const date = new Date(firstTimeMs + dayOffset * DAY_MS);
    if (occursOn(recurrence, start, date)) dates.push(date.toISOString().slice(0, 10));
  }
  return dates;
}
