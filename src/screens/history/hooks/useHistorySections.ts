import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { groupHistory, type HistorySection } from '../../../domain/history/historySections';
import { useRuntime } from '../../../hooks/useRuntime';

interface HistorySections {
  sections: HistorySection[];
  hasOlderHistory: boolean;
  loadOlderHistory: () => Promise<void>;
}

export function useHistorySections(): HistorySections {
  const { stores } = useRuntime();
  const { treatments, unreadableTreatments } = useStore(stores.treatments);
  const { hasOlderHistory, loadOlderHistory } = useStore(stores.history);
  const savedNights = useStore(stores.nights, (state) => state.nights);
  const runningNight = useStore(stores.monitor, (state) => state.night);
  const endedNight = useStore(stores.monitor, (state) => state.endedNight);

  const sections = useMemo(() => {
    // The monitor's copies come last and win: they are current even when their write has failed.
    const copies = [...savedNights, endedNight, runningNight].filter((night) => night !== null);
    const nights = [...new Map(copies.map((night) => [night.id, night])).values()];
    return groupHistory({ treatments, unreadableTreatments, nights });
  }, [treatments, unreadableTreatments, savedNights, endedNight, runningNight]);

  // An empty list cannot be scrolled to request the next page.
  useEffect(() => {
    if (sections.length === 0 && hasOlderHistory) void loadOlderHistory();
  }, [sections, hasOlderHistory, loadOlderHistory]);

  return { sections, hasOlderHistory, loadOlderHistory };
}
