import { useRef } from 'react';

import { SECOND_MS } from '../../domain/time/durations';
import { useRuntime } from '../../hooks/useRuntime';
import { SAVE_FAILED_MESSAGE, showToast, showUndoToast } from '../toast';

/** A second change within this interval would make Undo restore the first tap's date. */
const DOUBLE_TAP_INTERVAL_MS = 2 * SECOND_MS;

/** Returns a handler that sets the sensor's change date to now and offers Undo in a toast. */
export function useRecordSensorChange(): () => void {
  const { stores, services } = useRuntime();
  const lastTapAtRef = useRef<number | null>(null);

  return () => {
    const now = services.clock.getTime();
    const lastTapAt = lastTapAtRef.current;
    if (lastTapAt !== null && Math.abs(now - lastTapAt) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAtRef.current = now;

    stores.supplies
      .getState()
      .setChangedAt('sensor', now)
      .then(
        (undo) => showUndoToast('Sensor change saved', undo),
        () => {
          lastTapAtRef.current = null;
          showToast(SAVE_FAILED_MESSAGE);
        },
      );
  };
}
