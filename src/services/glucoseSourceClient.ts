import type { Reading } from '../domain/glucose/reading';
import type { GlucoseSource, SourceFailure } from '../domain/glucose/source';

/** `readings` holds the valid rows, including duplicates and future-dated rows; see mergeReadings. */
export type FetchReadingsResult =
  { ok: true; readings: Reading[] } | { ok: false; failure: SourceFailure };

export type DetectSourceResult =
  { ok: true; source: GlucoseSource; readings: Reading[] } | { ok: false; failure: SourceFailure };

/** No method rejects, and each request ends within 10 s. */
export interface GlucoseSourceClient {
  fetchReadings: (source: GlucoseSource, token: string) => Promise<FetchReadingsResult>;
  /** Determines the source kind of `url` with a test fetch. */
  detectSource: (url: string, token: string) => Promise<DetectSourceResult>;
}
