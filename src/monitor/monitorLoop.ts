import { evaluateAlert } from '../domain/alerts/evaluateAlert';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations';
import { getLocalMinuteOfDay } from '../domain/time/localTime';
import type { Services } from '../services/services';
import { type MonitorData, selectAlert } from '../store/monitorStore';
import type { Stores } from '../store/stores';
import { callWithFallback, runGuarded } from './guardedCalls';
import { createPoller, POLL_TIMEOUT_MS, type PollResponse } from './poller';
import { createStateWriter } from './stateWriter';
import {
  applyAlertState,
  applyPollResponse,
  compensateClockChange,
  MIN_GAP_MS,
  recordGap,
  resumeNight,
} from './transitions';

const CYCLE_INTERVAL_MS = MINUTE_MS;
/** A longer interval between two ticks means that the app was suspended. */
const MAX_TICK_INTERVAL_MS = 10 * SECOND_MS;

interface LoopDependencies {
  services: Services;
  stores: Stores;
  onPollComplete: () => void;
  /** Called with a negative `offsetMs` when the clock has been set back. */
  onClockChange: (offsetMs: number) => void;
}

interface MonitorLoop {
  /** Continues from the loaded state. */
  resumeFromStoredState: () => void;
  /** Returns the current time, after handling any gap or clock change since the last call. */
  syncClock: () => number;
  /** Starts a cycle if one is due, and evaluates the alert. Idempotent. */
  advanceCycle: () => void;
  /** Starts a cycle now. In a night, evaluation waits for its poll, for at most POLL_TIMEOUT_MS. */
  restartCycle: (now: number) => void;
  /** Applies `changes` at once, and writes them to storage without waiting. */
  commitChanges: (changes: Partial<MonitorData>) => void;
  /** Returns the start of the last cycle in which `advanceCycle` ran to its end. */
  getCompletedCycleAt: () => number;
  /** Returns true when the app has been neither launched nor suspended for a whole cycle. */
  isRunningContinuously: () => boolean;
  startPoll: () => Promise<void>;
  joinPoll: () => Promise<void>;
  saveState: () => Promise<void>;
}

/** Keeps the monitor store current: polls, evaluates and persists. It drives no device output. */
export function createMonitorLoop(dependencies: LoopDependencies): MonitorLoop {
  const { services, stores, onPollComplete, onClockChange } = dependencies;
  const { getState } = stores.monitor;
  const { saveState } = createStateWriter(stores, services.clock);
  const { startPoll, joinPoll } = createPoller({
    client: services.glucoseSource,
    settings: stores.settings,
    onComplete: completePoll,
  });
  let lastActiveAt: number | null = null;
  let resumedAt = Infinity;
  let localTime: { epochMinute: number; minuteOfDay: number } | null = null;
  let cycleStartedAt = -Infinity;
  let completedCycleAt = -Infinity;
  let awaitingPollSince: number | null = null;

  function commitChanges(changes: Partial<MonitorData>): void {
    runGuarded(() => getState().applyChanges(changes));
    void saveState();
  }

  /** In a night the write follows the poll. It renews `savedAt` and retries a failed write. */
  function startCycle(now: number): void {
    cycleStartedAt = now;
    void stores.settings.getState().retryFailedReads();
    const { mode, hasSaveFailed } = getState();
    if (mode === 'monitoring') void startPoll();
    else if (mode === 'standby' || hasSaveFailed) void saveState();
  }

  function restartCycle(now: number): void {
    // An earlier wait is not extended, or consecutive gaps could postpone evaluation for ever.
    if (getState().mode === 'monitoring') awaitingPollSince ??= now;
    startCycle(now);
  }

  function syncClock(): number {
    const now = services.clock.getTime();
    const previousActiveAt = lastActiveAt ?? now;
    const elapsedMs = now - previousActiveAt;
    lastActiveAt = now;
    if (elapsedMs > MAX_TICK_INTERVAL_MS) resumedAt = now;
    if (elapsedMs < 0) {
      onClockChange(elapsedMs);
      commitChanges(compensateClockChange(getState(), elapsedMs, now));
    } else if (elapsedMs >= MIN_GAP_MS && getState().mode !== 'off') {
      commitChanges(recordGap(getState(), { startedAt: previousActiveAt, endedAt: now }));
      restartCycle(now);
    }
    return now;
  }

  function completePoll(response: PollResponse | null): void {
    awaitingPollSince = null;
    const now = syncClock();
    const changes = response ? applyPollResponse(getState(), response, now) : {};
    if (getState().mode === 'monitoring') commitChanges(changes);
    else getState().applyChanges(changes);
    onPollComplete();
  }

  /** Each getLocalMinuteOfDay call creates a native formatter, which is too costly for each tick. */
  function getCachedMinuteOfDay(now: number): number {
    const epochMinute = Math.floor(now / MINUTE_MS);
    if (localTime?.epochMinute !== epochMinute) {
      // NaN is outside every quiet hours window, so a failure of Intl delays no alert.
      const minuteOfDay = callWithFallback(() => getLocalMinuteOfDay(now), NaN);
      localTime = { epochMinute, minuteOfDay };
    }
    return localTime.minuteOfDay;
  }

  function updateAlertState(now: number): void {
    const state = getState();
    if (state.night === null) return;
    const alertState = evaluateAlert(state.alertState, {
      readings: state.readings,
      treatments: stores.treatments.getState().treatments,
      settings: stores.settings.getState().settings,
      nightStartedAt: state.night.startedAt,
      localMinuteOfDay: getCachedMinuteOfDay(now),
      now,
    });
    if (alertState === state.alertState) return;
    commitChanges(applyAlertState(state, state.night, alertState, now));
  }

  function assignEscalationId(): void {
    const alert = selectAlert(getState());
    const isEscalated = alert?.status === 'ringing' && alert.escalatedAt !== null;
    if (!isEscalated || getState().escalationId !== null) return;
    const escalationId = callWithFallback<string | null>(() => services.crypto.createUuid(), null);
    if (escalationId !== null) commitChanges({ escalationId });
  }

  // Intervals are compared by absolute value, so that they also expire when the clock is set back.
  function advanceCycle(): void {
    const now = syncClock();
    if (Math.abs(now - cycleStartedAt) >= CYCLE_INTERVAL_MS) startCycle(now);
    if (awaitingPollSince !== null && Math.abs(now - awaitingPollSince) < POLL_TIMEOUT_MS) return;
    awaitingPollSince = null;
    updateAlertState(now);
    assignEscalationId();
    completedCycleAt = cycleStartedAt;
  }

  function resumeFromStoredState(): void {
    const hadRunningNight = getState().night !== null;
    getState().applyChanges(resumeNight(getState(), stores.nights.getState().nights));
    const { night, endedNight, previousLaunchSavedAt } = getState();
    lastActiveAt = previousLaunchSavedAt;
    const now = syncClock();
    resumedAt = now;
    if (cycleStartedAt !== now) restartCycle(now);
    if (endedNight !== null || (hadRunningNight && night === null)) void saveState();
  }

  return {
    resumeFromStoredState,
    syncClock,
    advanceCycle,
    restartCycle,
    commitChanges,
    getCompletedCycleAt: () => completedCycleAt,
    isRunningContinuously: () => services.clock.getTime() - resumedAt >= CYCLE_INTERVAL_MS,
    startPoll,
    joinPoll,
    saveState,
  };
}
