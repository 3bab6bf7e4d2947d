const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
