import type * as z from 'zod';

import type { DeviceServices } from '../../services/deviceServices';
import type { StorageProblem } from '../storageProblemsStore';
import { createOrderedWriter } from './orderedWriter';
import { applyStorageTimeout } from './storageTimeout';
import { decodeStoredValue, encodeStoredValue } from './storedValue';

type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'unreadable'; value: null };

/** A first read never rejects: it reports a problem instead. Writes reject on failure or timeout. */
export interface VersionedStorage {
  /** Returns null when the keys cannot be listed. */
  listKeys: () => Promise<readonly string[] | null>;
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Promise<ReadResult<Value>>;
  /** Returns one result per key, in the order of `keys`. */
  readValues: <Value>(
    keys: readonly string[],
    schema: z.ZodType<Value>,
  ) => Promise<ReadResult<Value>[]>;
  /**
   * Reads `key` again if its last read failed, and rejects when this read fails too. Returns null
   * when no retry was needed or it found no valid value.
   */
  retryFailedRead: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  writeValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
}

export function createVersionedStorage(
  { storage: backend, crypto }: Pick<DeviceServices, 'storage' | 'crypto'>,
  reportProblem: (problem: StorageProblem) => void,
): VersionedStorage {
  const writeInOrder = createOrderedWriter(backend);
  /** Unreadable keys that have no backup yet, and so must not be overwritten. */
  const protectedKeys = new Set<string>();
  /** Keys whose last read rejected or timed out, and that have not been written since. */
  const failedReadKeys = new Set<string>();
  /** The backup attempt in progress for a protected key. Writes that await it keep their order. */
  const pendingBackups = new Map<string, Promise<void>>();

  async function readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    return applyStorageTimeout(backend.getItems(keys));
  }

  async function copyToBackupKey(key: string): Promise<void> {
    const [text = null] = await readTexts([key]);
    if (text !== null) {
      // The digest makes the backup idempotent across launches without replacing an earlier one.
      const digest = await applyStorageTimeout(crypto.calculateSha1(text));
      await writeInOrder(`backup:${key}:${digest}`, text);
    }
    protectedKeys.delete(key);
  }

  function backUpValue(key: string): Promise<void> {
    const backup =
      pendingBackups.get(key) ?? copyToBackupKey(key).finally(() => pendingBackups.delete(key));
    pendingBackups.set(key, backup);
    return backup;
  }

  function markUnreadable(key: string, cause: StorageProblem['cause']): ReadResult<never> {
    protectedKeys.add(key);
    reportProblem({ key, cause });
    // A failed backup leaves the key protected, and the next write tries again.
    if (cause !== 'readFailed') void Promise.allSettled([backUpValue(key)]);
    return { status: 'unreadable', value: null };
  }

  function decodeText<Value>(
    key: string,
    text: string | null,
    schema: z.ZodType<Value>,
  ): ReadResult<Value> {
    if (text === null) return { status: 'missing', value: null };
    const result = decodeStoredValue(text, schema);
    return result.ok ? { status: 'found', value: result.value } : markUnreadable(key, result.cause);
  }

  async function readValue<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<ReadResult<Value>> {
    try {
      const [text = null] = await readTexts([key]);
      return decodeText(key, text, schema);
    } catch {
      failedReadKeys.add(key);
      return markUnreadable(key, 'readFailed');
    }
  }

  async function writeText(key: string, text: string | null): Promise<void> {
    if (protectedKeys.has(key) || pendingBackups.has(key)) await backUpValue(key);
    await writeInOrder(key, text);
    failedReadKeys.delete(key);
  }

  return {
    listKeys: async () => {
      try {
        return await applyStorageTimeout(backend.getAllKeys());
      } catch {
        reportProblem({ key: 'history', cause: 'readFailed' });
        return null;
      }
    },
    readValue,
    readValues: async (keys, schema) => {
      if (keys.length === 0) return [];
      try {
        const texts = await readTexts(keys);
        return keys.map((key, index) => decodeText(key, texts[index] ?? null, schema));
      } catch {
        // One unreadable row rejects the whole batch, so read the keys separately.
        return Promise.all(keys.map((key) => readValue(key, schema)));
      }
    },
    retryFailedRead: async (key, schema) => {
      if (!failedReadKeys.has(key)) return null;
      const [text = null] = await readTexts([key]);
      failedReadKeys.delete(key);
      protectedKeys.delete(key);
      return decodeText(key, text, schema).value;
    },
    writeValue: (key, value) => writeText(key, encodeStoredValue(value)),
    removeValue: (key) => writeText(key, null),
  };
}
