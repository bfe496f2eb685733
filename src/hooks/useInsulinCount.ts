import { useMemo } from 'react';
import { useStore } from 'zustand';

import { calculateInsulinCount, type InsulinCount } from '../domain/insulin/insulinCount';
import { getCurrentSnapshot } from '../domain/supplies/supplies';
import { useRuntime } from './useRuntime';

/** Returns the insulin count, and re-renders when a treatment or the snapshot changes. */
export function useInsulinCount(): InsulinCount {
  const { stores } = useRuntime();
  const snapshot = useStore(stores.supplies, (state) => getCurrentSnapshot(state.supplies));
  const { treatments, unreadableTreatments } = useStore(stores.treatments);

  return useMemo(
    () => calculateInsulinCount({ snapshot, treatments, unreadableTreatments }),
    [snapshot, treatments, unreadableTreatments],
  );
}
