import type { Reading } from '../../src/domain/glucose/reading';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { createReading } from './factories';

/** The time at which each screen test starts: Monday 11 January 2027, 21:42 local time. */
export const APP_START_TIME = new Date(2027, 0, 11, 21, 42).getTime();

/** Takes values oldest first, and returns readings 5 min apart, newest first, that end now. */
export function createReadingSeries(valuesMgdl: number[]): Reading[] {
  return [...valuesMgdl]
    .reverse()
    .map((mgdl, index) => createReading({ mgdl, at: Date.now() - index * 5 * MINUTE_MS }));
}
