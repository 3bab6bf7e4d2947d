import { getAirportDate } from '@airfield/domain/time/airportTime';
import { useAirportClock } from '../../sync/airportContext.ts';

/** Returns the date at the active airport. */
export function useToday(): string {
  const { now, timezone } = useAirportClock();
  return getAirportDate(now, timezone);
}
