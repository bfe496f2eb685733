import * as z from 'zod';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { type Reading, readingSchema } from './reading';

const MAX_STATUS_CODE = 12;
const MIN_READING_INTERVAL_MS = 30 * SECOND_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** Measured back from the newest reading. Covers the two-hour chart and the 30 min high run. */
const READING_RETENTION_MS = 150 * MINUTE_MS;
const REJECTION_RETENTION_MS = DAY_MS;
const MAX_REJECTED_ROW_COUNT = 3000;

/**
 * Includes mgdl because a second uploader with a correct clock can later send a valid row with the
 * same timestamp.
 */
const rejectedRowSchema = readingSchema.pick({ at: true, mgdl: true });
type RejectedRow = z.infer<typeof rejectedRowSchema>;

export const readingBufferSchema = z.object({
  readings: z.array(readingSchema),
  /** Rows that were seen more than MAX_CLOCK_SKEW_MS in the future, oldest first. */
  rejectedRows: z.array(rejectedRowSchema),
});
export type ReadingBuffer = z.infer<typeof readingBufferSchema>;

export const EMPTY_READING_BUFFER: ReadingBuffer = { readings: [], rejectedRows: [] };

function getRowKey({ at, mgdl }: RejectedRow): string {
  return `${at}:${mgdl}`;
}

function areRowsEqual(first: readonly RejectedRow[], second: readonly RejectedRow[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ at, mgdl }, index) => at === second[index]?.at && mgdl === second[index].mgdl)
  );
}

function addRejectedRows(
  rejectedRows: readonly RejectedRow[],
  futureRows: readonly Reading[],
  now: number,
): RejectedRow[] {
  const rowsByKey = new Map(
    [...rejectedRows, ...futureRows].map(({ at, mgdl }) => [getRowKey({ at, mgdl }), { at, mgdl }]),
  );
  // The limit drops the rows furthest ahead, which the next poll rejects again by their timestamp.
  return [...rowsByKey.values()]
    .filter(({ at }) => now - at <= REJECTION_RETENTION_MS)
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_REJECTED_ROW_COUNT);
}

/** Sorts newest first and drops duplicates and expired rows. For equal timestamps the first wins. */
function normalizeRows(rows: readonly Reading[]): Reading[] {
  const readings: Reading[] = [];
  for (const row of [...rows].sort((first, second) => second.at - first.at)) {
    const newestAt = readings[0]?.at ?? row.at;
    if (newestAt - row.at > READING_RETENTION_MS) break;
    const lastKeptAt = readings[readings.length - 1]?.at ?? Infinity;
    if (lastKeptAt - row.at >= MIN_READING_INTERVAL_MS) readings.push(row);
  }
  return readings;
}

/**
 * Merges the rows of one poll, in any order, into `buffer`. Drops sensor status codes, duplicates
 * and future-dated rows. Returns `buffer` itself when nothing changed, and keeps the identity of
 * `buffer.readings` when only `rejectedRows` changed.
 */
export function mergeReadings(
  buffer: ReadingBuffer,
  polledRows: readonly Reading[],
  now: number,
): ReadingBuffer {
  const rejectedKeys = new Set(buffer.rejectedRows.map(getRowKey));
  const rows = [
    ...polledRows.filter((row) => row.mgdl > MAX_STATUS_CODE && !rejectedKeys.has(getRowKey(row))),
    ...buffer.readings,
  ];
  const maxAcceptedAt = now + MAX_CLOCK_SKEW_MS;
  const readings = normalizeRows(rows.filter(({ at }) => at <= maxAcceptedAt));
  const futureRows = rows.filter(({ at }) => at > maxAcceptedAt);
  const rejectedRows = addRejectedRows(buffer.rejectedRows, futureRows, now);

  if (!areRowsEqual(readings, buffer.readings)) return { readings, rejectedRows };
  if (!areRowsEqual(rejectedRows, buffer.rejectedRows)) return { ...buffer, rejectedRows };
  return buffer;
}

/** Returns true while a rejected row is still dated after `now`. */
export function hasFutureReadings(buffer: ReadingBuffer, now: number): boolean {
  return buffer.rejectedRows.some(({ at }) => at > now);
}
