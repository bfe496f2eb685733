import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageProblem {
  key: string;
  /** `readFailed`: the read rejected or timed out, so the stored value may be intact. */
  cause: 'invalidData' | 'newerFormat' | 'readFailed';
}

interface StorageProblemsState {
  /** The keys that could not be read since launch, each listed once. */
  problems: StorageProblem[];
  reportProblem: (problem: StorageProblem) => void;
  clearProblem: (key: string) => void;
  dismissProblems: () => void;
}

export type StorageProblemsStore = StoreApi<StorageProblemsState>;

export function createStorageProblemsStore(): StorageProblemsStore {
  return createStore<StorageProblemsState>((set) => ({
    problems: [],
    reportProblem: (problem) => {
      set(({ problems }) => ({
        problems: [...problems.filter(({ key }) => key !== problem.key), problem],
      }));
    },
    clearProblem: (key) => {
      set(({ problems }) => ({ problems: problems.filter((problem) => problem.key !== key) }));
    },
    dismissProblems: () => set({ problems: [] }),
  }));
}
