import { createStore, type StoreApi } from 'zustand/vanilla';

import { getNightPeriodStartAt } from '../domain/nights/nightPeriod';
import { DAY_MS } from '../domain/time/durations';
import type { ClockService } from '../services/deviceServices';
import type { NightsStore } from './nightsStore';
import type { VersionedStorage } from './storage/versionedStorage';
import type { TreatmentsStore } from './treatmentsStore';

const PAGE_DURATION_MS = 14 * DAY_MS;

interface HistoryState {
  hasOlderHistory: boolean;
  /** Loads the treatments and nights of the most recent page. */
  loadRecentHistory: () => Promise<void>;
  /** Extends the loaded treatments and nights back to the local noon before `startAt`. */
  loadSince: (startAt: number) => Promise<void>;
  /** Loads the next page, skipping any interval that has no records. */
  loadOlderHistory: () => Promise<void>;
}

export type HistoryStore = StoreApi<HistoryState>;

interface HistoryDependencies {
  storage: VersionedStorage;
  clock: ClockService;
  treatments: TreatmentsStore;
  nights: NightsStore;
}

/** Pages the treatments and nights stores together, in whole noon-to-noon periods. */
export function createHistoryStore(dependencies: HistoryDependencies): HistoryStore {
  const { storage, clock } = dependencies;
  const treatments = dependencies.treatments.getState();
  const nights = dependencies.nights.getState();

  return createStore<HistoryState>((set, get) => {
    let loadedStartAt = Infinity;

    function updateHasOlderHistory(): void {
      set({ hasOlderHistory: treatments.hasUnloadedRecords() || nights.hasUnloadedRecords() });
    }

    return {
      hasOlderHistory: false,
      loadRecentHistory: async () => {
        const allKeys = await storage.listKeys();
        const startAt = getNightPeriodStartAt(clock.getTime() - PAGE_DURATION_MS);
        await Promise.all([
          treatments.loadTreatments(allKeys, startAt),
          nights.loadNights(allKeys ?? [], startAt),
        ]);
        loadedStartAt = startAt;
        updateHasOlderHistory();
      },
      loadSince: async (startAt) => {
        if (startAt >= loadedStartAt) return;
        const periodStartAt = getNightPeriodStartAt(startAt);
        await Promise.all([treatments.loadSince(periodStartAt), nights.loadSince(periodStartAt)]);
        loadedStartAt = Math.min(loadedStartAt, periodStartAt);
        updateHasOlderHistory();
      },
      loadOlderHistory: async () => {
        const unloadedTimes = [
          treatments.getNewestUnloadedTime(),
          nights.getNewestUnloadedTime(),
        ].filter((at) => at !== null);
        if (unloadedTimes.length === 0) return;
        await get().loadSince(Math.max(...unloadedTimes) - PAGE_DURATION_MS);
      },
    };
  });
}
