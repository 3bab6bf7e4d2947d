import type { DateOrder } from '@airfield/domain/imports/schemas';
import { z } from 'zod';
import type { Readings } from './notation.ts';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
/** As in POSIX strptime, 69 is 1969 and 68 is 2068. */
const CENTURY_PIVOT_YEAR = 69;
const MAX_DATE_LENGTH = 60;

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const TIME_SUFFIX = /(t|,?\s+)\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})\W(?<month>\d{1,2}|[a-z]{3,})\W(?<day>\d{1,2})$/,
  /^(?<year>(19|20)\d{2})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})\W*(?<month>[a-z]{3,})\W*(?<year>\d{4}|\d{2})$/,
  /^(?<month>[a-z]{3,})\W+(?<day>\d{1,2})\W+(?<year>\d{4}|\d{2})$/,
];
const MONTH_FIRST_PATTERN = /^(?<month>\d{1,2})\W+(?<day>\d{1,2})\W+(?<year>\d{4}|\d{2})$/;
const DAY_FIRST_PATTERN = /^(?<day>\d{1,2})\W+(?<month>\d{1,2})\W+(?<year>\d{4}|\d{2})$/;

/** "7:05", "0705", "7:05:00 PM", or the ISO instant that a workbook's time cell becomes. */
const TIME_PATTERN = /^(?:[\d-]{10}t)?(\d{1,2}):?([0-5]\d)(?::[\d.]+z?)?\s*(am|pm)?$/;

function matchDate(text: string, pattern: RegExp): string | null {
  const { year, month, day } = pattern.exec(text)?.groups ?? {};
  if (!year || !month || !day) return null;

  const century = Number(year) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  const date = `${year.padStart(4, century)}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) && !date.startsWith('0') ? date : null;
}

/** Reads `text` as a `YYYY-MM-DD` date in each order. A weekday and a time of day are ignored. */
export function parseDate(text: string): Readings<DateOrder, string> {
  const dateText = text
    .slice(0, MAX_DATE_LENGTH)
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '');
  const pattern = UNAMBIGUOUS_PATTERNS.find((candidate) => candidate.test(dateText));
  return {
    month_first: matchDate(dateText, pattern ?? MONTH_FIRST_PATTERN),
    day_first: matchDate(dateText, pattern ?? DAY_FIRST_PATTERN),
  };
}

/** Returns `HH:mm`, or null if `text` is not a time of day. */
export function parseTime(text: string): string | null {
  const [, hourText, minuteText, period] = TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!hourText || Number(hourText) > 23) return null;

  const periodStartHour = period === 'pm' ? 12 : 0;
  const hour = period ? periodStartHour + (Number(hourText) % 12) : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
