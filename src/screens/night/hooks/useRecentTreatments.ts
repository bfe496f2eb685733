import { useStore } from 'zustand';

import { HOUR_MS } from '../../../domain/time/durations';
import type { Treatment } from '../../../domain/treatments/treatment';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTimeSelector } from '../../../hooks/useTime';

export const RECENT_TREATMENT_HOURS = 8;

/** Returns the treatments of the last RECENT_TREATMENT_HOURS, newest first. */
export function useRecentTreatments(): Treatment[] {
  const treatments = useStore(useRuntime().stores.treatments, (state) => state.treatments);
  const firstExpiredIndex = useTimeSelector((now) =>
    treatments.findIndex(({ givenAt }) => now - givenAt > RECENT_TREATMENT_HOURS * HOUR_MS),
  );
  return firstExpiredIndex === -1 ? treatments : treatments.slice(0, firstExpiredIndex);
}
