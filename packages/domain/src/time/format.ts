import { countDaysBetween, getAirportDate, toAirportTime } from './airportTime.ts';

/** The instant and time zone that relative wording is based on. */
export interface AirportClock {
  now: string;
  timezone: string;
}

/** "06:42" */
export function formatTime(instant: string, timezone: string): string {
  return toAirportTime(instant, timezone).toFormat('HH:mm');
}

/** "9 Jan 2027", for an instant or a date. */
export function formatDate(value: string, timezone: string): string {
  return toAirportTime(value, timezone).toFormat('d LLL yyyy');
}

/** "9 Jan 2027, 06:42" */
export function formatDateTime(instant: string, timezone: string): string {
  return toAirportTime(instant, timezone).toFormat('d LLL yyyy, HH:mm');
}

/** "today", "tomorrow", "Mon" within the coming week, "15 Jan", or "15 Jan 2026"; for an instant or a date. */
export function formatDay(value: string, { now, timezone }: AirportClock): string {
  const time = toAirportTime(value, timezone);
  const today = getAirportDate(now, timezone);
  const dayOffset = countDaysBetween(today, time.toISODate());

  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset > 1 && dayOffset < 7) return time.toFormat('ccc');
  return time.toFormat(Math.abs(dayOffset) < 180 ? 'd LLL' : 'd LLL yyyy');
}

/** "06:42" today; otherwise with its day, as in "yesterday 06:42". */
export function formatDayAndTime(instant: string, clock: AirportClock): string {
  const day = formatDay(instant, clock);
  const time = formatTime(instant, clock.timezone);
  return day === 'today' ? time : `${day} ${time}`;
}

/** "just now", "4 min ago", "2 h ago", then the day. */
export function formatAge(instant: string, clock: AirportClock): string {
  const minuteCount = Math.floor((Date.parse(clock.now) - Date.parse(instant)) / 60_000);

  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatDay(instant, clock);
}

/** "Sat 9 Jan · 06:42 local · 1142Z" */
export function formatClock({ now, timezone }: AirportClock): string {
  const time = toAirportTime(now, timezone);
  return `${time.toFormat('ccc d LLL · HH:mm')} local · ${time.toUTC().toFormat('HHmm')}Z`;
}
