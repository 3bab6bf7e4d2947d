import { systemClock, type Clock } from '@airfield/server/services';

export interface AdjustableClock extends Clock {
  /** Stops the clock at `instant`; null returns it to the system time. */
  setNow: (instant: string | null) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let fixedInstant: string | null = null;
  return {
    getNow: () => fixedInstant ?? systemClock.getNow(),
    setNow(instant) {
      fixedInstant = instant && new Date(instant).toISOString();
    },
  };
}
