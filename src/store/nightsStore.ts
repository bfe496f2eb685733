import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Night, nightSchema } from '../domain/nights/night';
import { createRecordCollection } from './storage/recordCollection';
import type { VersionedStorage } from './storage/versionedStorage';

interface NightsState {
  /** The loaded nights: the recent ones and History's older pages. */
  nights: Night[];
  loadNights: (allKeys: readonly string[], startAt: number) => Promise<void>;
  loadSince: (startAt: number) => Promise<void>;
  hasUnloadedRecords: () => boolean;
  getNewestUnloadedTime: () => number | null;
  /** Adds `night`, or replaces the night with the same id. */
  saveNight: (night: Night) => Promise<void>;
}

export type NightsStore = StoreApi<NightsState>;

export function createNightsStore(storage: VersionedStorage): NightsStore {
  return createStore<NightsState>((set) => {
    const collection = createRecordCollection({
      storage,
      keyPrefix: 'night',
      schema: nightSchema,
      getRecordTime: (night) => night.startedAt,
      compareRecords: (first, second) => second.startedAt - first.startedAt,
      onChange: ({ records }) => set({ nights: records }),
    });

    return {
      nights: [],
      loadNights: collection.loadRecords,
      loadSince: collection.loadSince,
      hasUnloadedRecords: collection.hasUnloadedRecords,
      getNewestUnloadedTime: collection.getNewestUnloadedTime,
      saveNight: (night) => collection.saveRecord(night.id, () => night),
    };
  });
}
