import { getAirportDate } from '@airfield/domain/time/airportTime';
import { useMemo } from 'react';
import { useAirportClock } from './airportContext.ts';

/** Returns today's date at the airport. */
export function useAirportDate(): string {
  const { now, timezone } = useAirportClock();
  return useMemo(() => getAirportDate(now, timezone), [now, timezone]);
}
