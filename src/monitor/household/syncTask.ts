import type { ClockService } from '../../services/deviceServices';

export interface SyncTask {
  /** Runs after any run in progress. Calls made in the meantime share one run. Never rejects. */
  requestRun: () => Promise<void>;
  /** Runs when `intervalMs` has passed since the last run was requested. */
  requestRunIfDue: () => void;
  /** Resolves when the latest requested run has ended. */
  waitForRun: () => Promise<void>;
}

/** Serializes `executeTask`, so that an older request never completes after a newer one. */
export function createSyncTask(
  clock: ClockService,
  intervalMs: number,
  executeTask: () => Promise<void>,
): SyncTask {
  let lastRequestedAt = -Infinity;
  let lastRun = Promise.resolve();
  let isQueued = false;

  function requestRun(): Promise<void> {
    lastRequestedAt = clock.getTime();
    if (isQueued) return lastRun;
    isQueued = true;
    lastRun = lastRun
      .then(() => {
        isQueued = false;
        return executeTask();
      })
      // A failed run is repeated at the next interval, and must not reach the monitor.
      .catch(() => undefined);
    return lastRun;
  }

  function requestRunIfDue(): void {
    // The absolute value keeps the task running after the clock is set back.
    if (Math.abs(clock.getTime() - lastRequestedAt) >= intervalMs) void requestRun();
  }

  return { requestRun, requestRunIfDue, waitForRun: () => lastRun };
}
