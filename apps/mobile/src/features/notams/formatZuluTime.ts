import { toAirportTime } from '@airfield/domain/time/airportTime';

/** "091142Z": the day of the month and the time in UTC. */
export function formatZuluTime(instant: string): string {
  return toAirportTime(instant, 'utc').toFormat("ddHHmm'Z'");
}
