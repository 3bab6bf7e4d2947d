import { addMinutes, toInstant } from '@airfield/domain/time/airportTime';
import { memoize } from 'es-toolkit/function';

const LAST_TIME_OF_DAY = '23:59';

/** `localTime` is `HH:mm`. */
export type InstantConverter = (date: string, localTime: string) => string;

function countMinutes(localTime: string): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3));
}

/** Like toInstant, but looks up the time zone, which is slow, once a date unless the clocks change on it. */
export function createInstantConverter(timezone: string): InstantConverter {
  const findRegularDayStart = memoize((date: string): string | null => {
    const dayStart = toInstant(date, '00:00', timezone);
    const regularDayEnd = addMinutes(dayStart, countMinutes(LAST_TIME_OF_DAY));
    return regularDayEnd === toInstant(date, LAST_TIME_OF_DAY, timezone) ? dayStart : null;
  });

  return (date, localTime) => {
    const dayStart = findRegularDayStart(date);
    return dayStart ? addMinutes(dayStart, countMinutes(localTime)) : toInstant(date, localTime, timezone);
  };
}
