import type * as z from 'zod';

import { createSerialQueue } from './serialQueue';
import type { VersionedStorage } from './versionedStorage';

/** Zero-padded to a fixed width, so that keys compare in time order as strings. */
const KEY_TIME_LENGTH = 13;

export interface UnreadableRecord {
  id: string;
  /** The time in the record's key. */
  at: number;
}

interface CollectionContents<Item> {
  /** Newest first. */
  records: Item[];
  unreadableRecords: UnreadableRecord[];
}

interface CollectionOptions<Item> {
  storage: VersionedStorage;
  keyPrefix: string;
  schema: z.ZodType<Item>;
  getRecordTime: (record: Item) => number;
  compareRecords: (first: Item, second: Item) => number;
  onChange: (contents: CollectionContents<Item>) => void;
}

interface RecordCollection<Item> {
  /** Discards what is loaded, then loads the records of `allKeys` that are dated >= `startAt`. */
  loadRecords: (allKeys: readonly string[], startAt: number) => Promise<void>;
  loadSince: (startAt: number) => Promise<void>;
  hasUnloadedRecords: () => boolean;
  /** Returns the key time of the newest record that is not loaded, or null when there is none. */
  getNewestUnloadedTime: () => number | null;
  /** Stores the result of `getRecord` for `id`. A null result stores nothing. */
  saveRecord: (id: string, getRecord: (current: Item | null) => Item | null) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
}

/**
 * Stores each record under `<keyPrefix>:<time>:<id>` and loads records newest first.
 *
 * A record's key time never decreases, so it is an upper bound of the record's own time. An edit
 * to an earlier time overwrites the key. An edit to a later time writes a greater key and then
 * removes the old one; if both survive, the greater key is loaded first and supersedes the other.
 * Either way a single write commits the edit.
 */
export function createRecordCollection<Item>(
  options: CollectionOptions<Item>,
): RecordCollection<Item> {
  const { storage, keyPrefix, schema } = options;
  const timeStartIndex = keyPrefix.length + 1;
  const idStartIndex = timeStartIndex + KEY_TIME_LENGTH + 1;
  const enqueue = createSerialQueue();
  /** `record` is null when the stored value is unreadable. */
  const entriesById = new Map<string, { key: string; record: Item | null }>();
  let contents: CollectionContents<Item> = { records: [], unreadableRecords: [] };
  let unloadedKeys: string[] = [];
  /** Keys that may hold a copy of a record other than its current one. */
  const supersededKeys = new Set<string>();

  function createKey(at: number, id: string): string {
    return `${keyPrefix}:${String(at).padStart(KEY_TIME_LENGTH, '0')}:${id}`;
  }

  function parseKeyTime(key: string): number {
    return Number(key.slice(timeStartIndex, idStartIndex - 1));
  }

  function filterKeysById(keys: readonly string[], id: string): string[] {
    const suffix = `:${id}`;
    return keys.filter((key) => key.endsWith(suffix));
  }

  function publishContents(): void {
    contents = { records: [], unreadableRecords: [] };
    for (const [id, { key, record }] of entriesById) {
      if (record === null) contents.unreadableRecords.push({ id, at: parseKeyTime(key) });
      else contents.records.push(record);
    }
    contents.records.sort(options.compareRecords);
    options.onChange(contents);
  }

  /** Replaces `previous` with `record` without sorting the others again. Either may be null. */
  function publishChange(id: string, previous: Item | null, record: Item | null): void {
    const records = contents.records.filter((other) => other !== previous);
    if (record !== null) {
      const index = records.findIndex((other) => options.compareRecords(record, other) < 0);
      records.splice(index === -1 ? records.length : index, 0, record);
    }
    const unreadableRecords = contents.unreadableRecords.filter((other) => other.id !== id);
    contents = { records, unreadableRecords };
    options.onChange(contents);
  }

  async function removeSupersededKey(key: string): Promise<void> {
    await storage.removeValue(key);
    supersededKeys.delete(key);
  }

  /** A failed removal is harmless: the key stays superseded, and a later load retries it. */
  function discardKey(key: string): void {
    supersededKeys.add(key);
    void Promise.allSettled([removeSupersededKey(key)]);
  }

  async function readRecordsSince(startAt: number): Promise<void> {
    const firstKey = createKey(Math.max(0, startAt), '');
    const keys: string[] = [];
    const olderKeys: string[] = [];
    for (const key of unloadedKeys) (key >= firstKey ? keys : olderKeys).push(key);
    keys.sort().reverse();

    const results = await storage.readValues(keys, schema);
    unloadedKeys = olderKeys;
    for (const [index, key] of keys.entries()) {
      const result = results[index];
      if (!result || result.status === 'missing') continue;
      const id = key.slice(idStartIndex);
      const loadedKey = entriesById.get(id)?.key;
      if (loadedKey === undefined) entriesById.set(id, { key, record: result.value });
      else if (loadedKey !== key) discardKey(key);
    }
    publishContents();
  }

  return {
    loadRecords: (allKeys, startAt) =>
      enqueue(() => {
        entriesById.clear();
        const prefix = `${keyPrefix}:`;
        unloadedKeys = allKeys.filter((key) => key.startsWith(prefix));
        return readRecordsSince(startAt);
      }),

    loadSince: (startAt) => enqueue(() => readRecordsSince(startAt)),

    hasUnloadedRecords: () => unloadedKeys.length > 0,

    getNewestUnloadedTime: () => {
      if (unloadedKeys.length === 0) return null;
      return parseKeyTime(unloadedKeys.reduce((newest, key) => (key > newest ? key : newest)));
    },

    saveRecord: (id, getRecord) =>
      enqueue(async () => {
        const entry = entriesById.get(id);
        const candidate = getRecord(entry?.record ?? null);
        if (candidate === null) return;
        const record = schema.parse(candidate);
        const recordKey = createKey(options.getRecordTime(record), id);
        const key = entry && entry.key > recordKey ? entry.key : recordKey;

        // A write that times out may still complete, so the key is tracked until it is committed.
        if (key !== entry?.key) supersededKeys.add(key);
        await storage.writeValue(key, record);
        if (entry) supersededKeys.add(entry.key);
        supersededKeys.delete(key);
        entriesById.set(id, { key, record });
        filterKeysById([...supersededKeys], id).forEach(discardKey);
        publishChange(id, entry?.record ?? null, record);
      }),

    removeRecord: (id) =>
      enqueue(async () => {
        const entry = entriesById.get(id);
        if (!entry) return;
        // Superseded copies go first, or an interrupted removal would bring one of them back.
        const copyKeys = [
          ...filterKeysById([...supersededKeys], id),
          ...filterKeysById(unloadedKeys, id),
        ];
        await Promise.all(copyKeys.map(removeSupersededKey));
        await storage.removeValue(entry.key);
        entriesById.delete(id);
        publishChange(id, entry.record, null);
      }),
  };
}
