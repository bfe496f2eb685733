import type { Night } from '../domain/nights/night';
import type { ClockService } from '../services/deviceServices';
import type { Stores } from '../store/stores';
import { attemptCall, runGuarded } from './guardedCalls';

interface StateWriter {
  /**
   * Writes the monitor's state, and its nights if they changed. Calls made during a write share
   * the next one. Never rejects: the outcome is the store's `hasSaveFailed`.
   */
  saveState: () => Promise<void>;
}

export function createStateWriter(
  stores: Pick<Stores, 'monitor' | 'nights'>,
  clock: ClockService,
): StateWriter {
  const savedNights = new WeakSet<Night>();
  let hasUnsavedChanges = false;
  let pendingWrite: Promise<void> | null = null;

  async function saveNight(night: Night | null): Promise<void> {
    if (night === null || savedNights.has(night)) return;
    await stores.nights.getState().saveNight(night);
    savedNights.add(night);
  }

  async function writeUntilCurrent(): Promise<void> {
    while (hasUnsavedChanges) {
      hasUnsavedChanges = false;
      const { saveState, applyChanges, night, endedNight } = stores.monitor.getState();
      const outcomes = await Promise.all([
        attemptCall(() => saveState(clock.getTime())),
        attemptCall(() => saveNight(endedNight)),
        attemptCall(() => saveNight(night)),
      ]);
      runGuarded(() => applyChanges({ hasSaveFailed: outcomes.includes(false) }));
    }
    pendingWrite = null;
  }

  return {
    saveState: () => {
      hasUnsavedChanges = true;
      pendingWrite ??= writeUntilCurrent();
      return pendingWrite;
    },
  };
}
