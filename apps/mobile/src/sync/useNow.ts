import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 2000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), POLL_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function getCurrentMinute(): string {
  return new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** Returns the start of the current minute. */
export function useNow(): string {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
