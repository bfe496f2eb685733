import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Treatment, treatmentSchema } from '../domain/treatments/treatment';
import type { ClockService } from '../services/deviceServices';
import { createRecordCollection, type UnreadableRecord } from './storage/recordCollection';
import type { VersionedStorage } from './storage/versionedStorage';

interface TreatmentsState {
  /** The loaded treatments: the recent ones, every counted dose, and History's older pages. */
  treatments: Treatment[];
  unreadableTreatments: UnreadableRecord[];
  /** `allKeys` is null when the keys could not be listed. */
  loadTreatments: (allKeys: readonly string[] | null, startAt: number) => Promise<void>;
  loadSince: (startAt: number) => Promise<void>;
  hasUnloadedRecords: () => boolean;
  getNewestUnloadedTime: () => number | null;
  /** Does nothing when `treatment.id` exists. Also restores a deleted treatment, for undo. */
  addTreatment: (treatment: Treatment) => Promise<void>;
  /** Keeps the stored `createdAt`. Rejects when `treatment.id` does not exist. */
  updateTreatment: (treatment: Treatment) => Promise<void>;
  deleteTreatment: (id: string) => Promise<void>;
}

export type TreatmentsStore = StoreApi<TreatmentsState>;

export function createTreatmentsStore(
  storage: VersionedStorage,
  clock: ClockService,
): TreatmentsStore {
  return createStore<TreatmentsState>((set) => {
    /** Stands for the treatments stored before this launch when their keys could not be listed. */
    let unlistedRecords: UnreadableRecord[] = [];

    const collection = createRecordCollection({
      storage,
      keyPrefix: 'treatment',
      schema: treatmentSchema,
      getRecordTime: (treatment) => treatment.givenAt,
      compareRecords: (first, second) =>
        second.givenAt - first.givenAt || second.createdAt - first.createdAt,
      onChange: ({ records, unreadableRecords }) => {
        set({
          treatments: records,
          unreadableTreatments: [...unreadableRecords, ...unlistedRecords],
        });
      },
    });

    return {
      treatments: [],
      unreadableTreatments: [],
      loadTreatments: (allKeys, startAt) => {
        const now = clock.getTime();
        unlistedRecords = allKeys ? [] : [{ id: `unlisted-${now}`, at: now }];
        return collection.loadRecords(allKeys ?? [], startAt);
      },
      loadSince: collection.loadSince,
      hasUnloadedRecords: collection.hasUnloadedRecords,
      getNewestUnloadedTime: collection.getNewestUnloadedTime,
      addTreatment: (treatment) =>
        collection.saveRecord(treatment.id, (current) => (current ? null : treatment)),
      updateTreatment: (treatment) =>
        collection.saveRecord(treatment.id, (current) => {
          if (!current) throw new Error(`no treatment has id ${treatment.id}`);
          return { ...treatment, createdAt: current.createdAt };
        }),
      deleteTreatment: collection.removeRecord,
    };
  });
}
