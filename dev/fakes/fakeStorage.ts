import type { SecureStorageService, StorageService } from '../../src/services/deviceServices';

type FailureMode = 'none' | 'reject' | 'hang';

export interface FakeStorage extends StorageService, SecureStorageService {
  items: Map<string, string>;
  readFailure: FailureMode;
  writeFailure: FailureMode;
  /** The number of successful setItem and removeItem calls. */
  writeCount: number;
}

function runOperation<Result>(failure: FailureMode, operation: () => Result): Promise<Result> {
  if (failure === 'reject') return Promise.reject(new Error('fake storage: operation rejected'));
  if (failure === 'hang') return new Promise(() => undefined);
  return Promise.resolve(operation());
}

/** In-memory storage. Pass the `items` of an earlier instance to simulate a relaunch. */
export function createFakeStorage(items = new Map<string, string>()): FakeStorage {
  const storage: FakeStorage = {
    items,
    readFailure: 'none',
    writeFailure: 'none',
    writeCount: 0,
    getAllKeys: () => runOperation(storage.readFailure, () => [...items.keys()]),
    getItem: (key) => runOperation(storage.readFailure, () => items.get(key) ?? null),
    getItems: (keys) =>
      runOperation(storage.readFailure, () => keys.map((key) => items.get(key) ?? null)),
    setItem: (key, value) =>
      runOperation(storage.writeFailure, () => {
        items.set(key, value);
        storage.writeCount += 1;
      }),
    removeItem: (key) =>
      runOperation(storage.writeFailure, () => {
        items.delete(key);
        storage.writeCount += 1;
      }),
  };
  return storage;
}
