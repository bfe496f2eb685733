import { DAY_MS } from '../../domain/time/durations';

const ENTRIES_PATH = '/api/v1/entries';
const ENTRY_COUNT = 150;

/** Returns the part of `url` before the entries path, or null when it has no such path. */
export function getNightscoutSiteUrl(url: string): string | null {
  const { origin, pathname } = new URL(url);
  const entriesPathIndex = pathname.toLowerCase().indexOf(ENTRIES_PATH);
  return entriesPathIndex === -1 ? null : origin + pathname.slice(0, entriesPathIndex);
}

/**
 * sgv.json returns sensor rows only. The query changes with `now`, so no request is conditional.
 * After a future-dated row, Nightscout would answer a conditional request with 304 even
 * when a new reading has arrived.
 */
export function createNightscoutEntriesUrl(siteUrl: string, now: number): string {
  const query = new URLSearchParams({
    count: String(ENTRY_COUNT),
    'find[date][$gte]': String(now - DAY_MS),
  });
  return `${siteUrl}${ENTRIES_PATH}/sgv.json?${query.toString()}`;
}
