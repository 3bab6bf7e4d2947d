import { DateTime, IANAZone, Settings } from 'luxon';

Settings.throwOnInvalid = true;
Settings.defaultLocale = 'en-US';

declare module 'luxon' {
  interface TSSettings {
    throwOnInvalid: true;
  }
}

/** `value` is an ISO instant, or a date, which is read as the start of that day at the airport. */
export function toAirportTime(value: string, timezone: string): DateTime {
  return DateTime.fromISO(value, { zone: timezone });
}

export function getAirportDate(instant: string, timezone: string): string {
  return toAirportTime(instant, timezone).toISODate();
}

/** `localTime` is `HH:mm`. A time inside a daylight saving gap moves forward by the gap's length. */
export function toInstant(date: string, localTime: string, timezone: string): string {
  return toAirportTime(`${date}T${localTime}`, timezone).toUTC().toISO();
}

export function addDays(date: string, dayCount: number): string {
  return toAirportTime(date, 'utc').plus({ days: dayCount }).toISODate();
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return toAirportTime(endDate, 'utc').diff(toAirportTime(startDate, 'utc'), 'days').days;
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}

/** Refuses offsets and abbreviations such as "PST", which PostgreSQL and ICU read differently. */
export function isValidTimezone(timezone: string): boolean {
  return (timezone === 'UTC' || timezone.includes('/')) && IANAZone.isValidZone(timezone);
}

/** Orders instants from earliest to latest, with null last. */
export function compareInstants(first: string | null, second: string | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return Date.parse(first) - Date.parse(second);
}
