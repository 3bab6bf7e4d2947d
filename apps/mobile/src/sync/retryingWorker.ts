import { getBackoffDelayMs } from '../api/backoff.ts';

export interface RetryingWorker {
  start: () => void;
  stop: () => void;
  isStarted: () => boolean;
  /** Runs without waiting for the backoff delay, or right after the run in progress. */
  runNow: () => void;
}

/** Runs `work` one call at a time, and again with backoff for as long as it resolves to false. */
export function createRetryingWorker(work: () => Promise<boolean>): RetryingWorker {
  let isStarted = false;
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function finishRun(isComplete: boolean): void {
    isRunning = false;
    failureCount = isComplete ? 0 : failureCount + 1;
    if (isRerunRequested) runNow();
    else if (!isComplete && isStarted) timer = setTimeout(runNow, getBackoffDelayMs(failureCount - 1));
  }

  function runNow(): void {
    isRerunRequested = isRunning;
    if (!isStarted || isRunning) return;
    clearTimeout(timer);
    isRunning = true;
    work().then(finishRun, () => finishRun(false));
  }

  return {
    runNow,
    isStarted: () => isStarted,
    start() {
      isStarted = true;
      runNow();
    },
    stop() {
      isStarted = false;
      clearTimeout(timer);
    },
  };
}
