import { addMinutes } from '@airfield/domain/time/airportTime';
import { systemClock, type Clock } from '@airfield/server/services';

export interface AdjustableClock extends Clock {
  /** Stops the clock at `instant`; null returns it to the system time. */
  setNow: (instant: string | null) => void;
  /** Stops the clock `minuteCount` minutes after its current time. */
  advanceMinutes: (minuteCount: number) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let fixedInstant: string | null = null;
  const getNow = (): string => fixedInstant ?? systemClock.getNow();
  return {
    getNow,
    setNow(instant) {
      fixedInstant = instant && new Date(instant).toISOString();
    },
    advanceMinutes(minuteCount) {
      fixedInstant = addMinutes(getNow(), minuteCount);
    },
  };
}
