import { SECOND_MS } from '../domain/time/durations';
import { callWithTimeout } from '../services/callWithTimeout';
import type { FetchReadingsResult, GlucoseSourceClient } from '../services/glucoseSourceClient';
import type { SettingsStore } from '../store/settingsStore';
import { runGuarded } from './guardedCalls';

export const POLL_TIMEOUT_MS = 10 * SECOND_MS;

const TIMEOUT_RESULT: FetchReadingsResult = { ok: false, failure: 'timeout' };

export interface PollResponse {
  sourceUrl: string;
  result: FetchReadingsResult;
}

interface PollerDependencies {
  client: GlucoseSourceClient;
  settings: SettingsStore;
  /** Called with the response of the latest poll only, or with null when there is no source. */
  onComplete: (response: PollResponse | null) => void;
}

/** Both methods resolve within POLL_TIMEOUT_MS and never reject. */
interface Poller {
  /** Starts a poll, which supersedes any that is in progress. */
  startPoll: () => Promise<void>;
  /** Returns the poll in progress, or starts one. */
  joinPoll: () => Promise<void>;
}

export function createPoller({ client, settings, onComplete }: PollerDependencies): Poller {
  let currentPoll: Promise<void> | null = null;

  async function fetchResponse(): Promise<PollResponse | null> {
    const { source, sourceToken } = settings.getState();
    if (source === null) return null;
    const fetchReadings = (): Promise<FetchReadingsResult> =>
      client.fetchReadings(source, sourceToken);
    const result = await callWithTimeout(fetchReadings, POLL_TIMEOUT_MS, TIMEOUT_RESULT);
    return { sourceUrl: source.url, result };
  }

  function startPoll(): Promise<void> {
    const poll: Promise<void> = fetchResponse().then((response) => {
      if (poll !== currentPoll) return;
      currentPoll = null;
      runGuarded(() => onComplete(response));
    });
    currentPoll = poll;
    return poll;
  }

  return { startPoll, joinPoll: () => currentPoll ?? startPoll() };
}
