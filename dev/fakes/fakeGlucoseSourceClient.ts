import type { Reading } from '../../src/domain/glucose/reading';
import type { SourceFailure } from '../../src/domain/glucose/source';
import type {
  FetchReadingsResult,
  GlucoseSourceClient,
} from '../../src/services/glucoseSourceClient';

export interface FakeGlucoseSourceClient extends GlucoseSourceClient {
  /** The rows of the next response, newest first. */
  readings: Reading[];
  /** `hang` never settles, which the real client's deadline prevents. */
  failure: SourceFailure | 'hang' | null;
  requestCount: number;
}

export function createFakeGlucoseSourceClient(readings: Reading[] = []): FakeGlucoseSourceClient {
  function fetchReadings(): Promise<FetchReadingsResult> {
    client.requestCount += 1;
    if (client.failure === 'hang') return new Promise(() => undefined);
    if (client.failure !== null) return Promise.resolve({ ok: false, failure: client.failure });
    return Promise.resolve({ ok: true, readings: [...client.readings] });
  }

  const client: FakeGlucoseSourceClient = {
    readings,
    failure: null,
    requestCount: 0,
    fetchReadings,
    detectSource: async (url) => {
      const result = await fetchReadings();
      return result.ok ? { ...result, source: { kind: 'standard', url } } : result;
    },
  };
  return client;
}
