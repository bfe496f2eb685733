import { MINUTE_MS } from '../time/durations';
import type { Reading } from './reading';

const MAX_FRESH_AGE_MS = 10 * MINUTE_MS;

/** Returns the age by the reading's own timestamp, or 0 when that is after `now`. */
export function getReadingAgeMs(reading: Pick<Reading, 'at'>, now: number): number {
  return Math.max(0, now - reading.at);
}

/** Returns the age of the newest reading, or the time since `nightStartedAt` when there is none. */
export function getNewestReadingAgeMs(
  readings: readonly Reading[],
  nightStartedAt: number,
  now: number,
): number {
  return getReadingAgeMs(readings[0] ?? { at: nightStartedAt }, now);
}

/** Returns true above 10 min of age. An old reading is displayed in grey, without its forecast. */
export function isReadingOld(reading: Reading, now: number): boolean {
  return getReadingAgeMs(reading, now) > MAX_FRESH_AGE_MS;
}
