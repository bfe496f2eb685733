import type { Reading } from '../../src/domain/glucose/reading';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { createReading } from './factories';

/** Parses "65@0 50@5", meaning mg/dL at minutes after `startAt`, into readings, newest first. */
export function parseTrace(trace: string, startAt: number): Reading[] {
  return trace
    .split(' ')
    .filter((token) => token !== '')
    .map((token) => {
      const [mgdl, minute] = token.split('@');
      const at = startAt + Math.round(Number(minute) * MINUTE_MS);
      return createReading({ id: token, at, mgdl: Number(mgdl) });
    })
    .sort((first, second) => second.at - first.at);
}

/** Returns the trace of `mgdl` every `intervalMin`, from minute 0 to `lastMinute`. */
export function createFlatTrace(mgdl: number, lastMinute: number, intervalMin = 5): string {
  const readingCount = Math.floor(lastMinute / intervalMin) + 1;
  return Array.from({ length: readingCount }, (_, index) => `${mgdl}@${index * intervalMin}`).join(
    ' ',
  );
}
