import { type AlertReason, alertReasonSchema } from '../domain/alerts/alertReason';
import { getDefaultSnoozeMin, snoozeAlert } from '../domain/alerts/snooze';
import type { CheckResult } from '../domain/checklist/checkResult';
import { SECOND_MS } from '../domain/time/durations';
import type { Unsubscribe } from '../services/deviceServices';
import type { Services } from '../services/services';
import type { Stores } from '../store/stores';
import { callWithFallback, runGuarded } from './guardedCalls';
import { createMonitorLoop } from './monitorLoop';
import { createDeviceOutputs } from './outputs/deviceOutputs';
import { getNotificationContent } from './outputs/notificationContent';
import { createRinger } from './ringer';
import { createTestSound } from './testSound';
import { applyAlertState, enterNight, leaveNight } from './transitions';

const TICK_INTERVAL_MS = SECOND_MS;

interface MonitorDependencies {
  services: Services;
  stores: Stores;
  /** Called on each tick, after the alarm outputs. An exception from it is logged and ignored. */
  onTick: () => void;
}

/** Synchronous actions take effect at once. A failed write sets the store's `hasSaveFailed`. */
export interface Monitor {
  /** Resumes the stored night or standby and starts ticking. Call after loadStores. Idempotent. */
  startTicking: () => void;
  /** Stops ticking for good and leaves the device as it is. It does not end the night. */
  stopTicking: () => void;
  /** Starts a night. During a night it only replaces the stored `checklist`. */
  startNight: (checklist: CheckResult[]) => void;
  /** Does nothing during a night. */
  startStandby: () => void;
  /** Ends the night or standby. */
  endNight: () => void;
  /** `reason` is the one that the carer saw. `durationMin` defaults to getDefaultSnoozeMin. */
  snoozeAlert: (reason: AlertReason, durationMin?: number) => void;
  dismissGapNotice: () => void;
  /** Plays the real ramp. Does nothing while a real alert rings. */
  startPreview: () => void;
  stopPreview: () => void;
  /** Resolves after a few seconds of the tone at the system volume. Rejects when it cannot play. */
  playTestSound: () => Promise<void>;
  /** Polls the source in any mode. Resolves within 10 s and never rejects. */
  refreshReadings: () => Promise<void>;
  /** Starts the monitor, polls once, evaluates and notifies. Call after loadStores. */
  runBackgroundCycle: () => Promise<void>;
  /** Notifies of whatever rings, audibly unless the app has been running for a whole cycle. */
  notifyBeforeSuspension: () => Promise<void>;
}

export function createMonitor({ services, stores, onTick }: MonitorDependencies): Monitor {
  const { getState } = stores.monitor;
  const ringer = createRinger(stores);
  const outputs = createDeviceOutputs(services, handleTick);
  const loop = createMonitorLoop({
    services,
    stores,
    onPollComplete: updateStateAndOutputs,
    onClockChange: ringer.shiftRamps,
  });
  const testSound = createTestSound({
    onChange: updateStateAndOutputs,
    isToneFailing: () => outputs.isToneFailing(services.clock.getTime()),
  });
  let status: 'created' | 'running' | 'stopped' = 'created';
  const earlySnoozeReasons: AlertReason[] = [];
  // Subscribes before startTicking, because the Snooze action can be what launched the app.
  const subscriptions: Unsubscribe[] = [];
  runGuarded(() =>
    subscriptions.push(services.notifications.subscribeToSnooze(handleSnoozeAction)),
  );

  function updateOutputs(forcesAudibleNotification: boolean): void {
    const now = services.clock.getTime();
    const { mode, readings, applyChanges } = getState();
    const { minVolume, unit } = stores.settings.getState().settings;
    const { ringing, alarmVolume } = ringer.updateStatus(now);
    const targets = {
      completedCycleAt: mode === 'off' ? null : loop.getCompletedCycleAt(),
      alarmVolume,
      minVolume,
      isTestSoundActive: testSound.isActive(),
      notification: getNotificationContent(ringing, readings, unit),
      forcesAudibleNotification,
    };
    applyChanges({ ringing, ...outputs.applyTargets(targets, now) });
  }

  function updateStateAndOutputs(): void {
    if (status !== 'running') return;
    runGuarded(loop.advanceCycle);
    runGuarded(() => updateOutputs(false));
  }

  function handleTick(): void {
    updateStateAndOutputs();
    if (status === 'running') runGuarded(onTick);
  }

  /** Wraps `action` so that it sees the synchronized clock and its effects are applied at once. */
  function createAction<Args extends unknown[]>(
    action: (now: number, ...args: Args) => void,
  ): (...args: Args) => void {
    return (...args) => {
      action(loop.syncClock(), ...args);
      updateStateAndOutputs();
    };
  }

  function applySnooze(now: number, reason: AlertReason, durationMin?: number): void {
    const state = getState();
    const { night, readings } = state;
    const { settings } = stores.settings.getState();
    const request = {
      reason,
      durationMin: durationMin ?? getDefaultSnoozeMin(reason, { readings, settings }),
    };
    const alertState = snoozeAlert(state.alertState, request, { readings, now });
    if (night === null || alertState === state.alertState) return;
    loop.commitChanges(applyAlertState(state, night, alertState, now));
  }

  const requestSnooze = createAction(applySnooze);

  function handleSnoozeAction(snoozeReason: string): void {
    const { data: reason } = alertReasonSchema.safeParse(snoozeReason);
    if (reason === undefined) return;
    if (status === 'created') earlySnoozeReasons.push(reason);
    else requestSnooze(reason);
  }

  function startNight(now: number, checklist: CheckResult[]): void {
    const { night } = getState();
    if (night) {
      loop.commitChanges({ night: { ...night, checklist } });
      return;
    }
    const id = callWithFallback(() => services.crypto.createUuid(), String(now));
    loop.commitChanges(
      enterNight({ id, startedAt: now, endedAt: null, checklist, alerts: [], gaps: [] }),
    );
    loop.restartCycle(now);
  }

  function startStandby(now: number): void {
    if (getState().mode !== 'off') return;
    loop.commitChanges({ mode: 'standby' });
    loop.restartCycle(now);
  }

  function subscribeToChanges(): void {
    subscriptions.push(
      stores.settings.subscribe(({ source, sourceToken }, previous) => {
        if (source !== previous.source || sourceToken !== previous.sourceToken) {
          void loop.startPoll();
        }
        updateStateAndOutputs();
      }),
      stores.household.subscribe(({ incomingAlert }, previous) => {
        if (incomingAlert !== previous.incomingAlert) updateStateAndOutputs();
      }),
    );
    subscriptions.push(
      services.lifecycle.subscribeToForeground(() => {
        outputs.invalidateOnForeground();
        handleTick();
      }),
    );
    if (services.lifecycle.isInForeground()) outputs.invalidateOnForeground();
  }

  function startTicking(): void {
    if (status !== 'created') return;
    status = 'running';
    const timer = setInterval(handleTick, TICK_INTERVAL_MS);
    subscriptions.push(() => clearInterval(timer));
    runGuarded(loop.resumeFromStoredState);
    earlySnoozeReasons.forEach((reason) => applySnooze(loop.syncClock(), reason));
    runGuarded(subscribeToChanges);
    updateStateAndOutputs();
  }

  function stopTicking(): void {
    status = 'stopped';
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  function notifyBeforeSuspension(): Promise<void> {
    // An app that runs only for one cycle is suspended again before the ramp reaches its sound.
    runGuarded(() => updateOutputs(!loop.isRunningContinuously()));
    return outputs.waitForNotification();
  }

  async function runBackgroundCycle(): Promise<void> {
    startTicking();
    handleTick();
    if (getState().mode === 'off') return;
    if (getState().mode === 'monitoring') await loop.joinPoll();
    await Promise.all([notifyBeforeSuspension(), loop.saveState()]);
  }

  return {
    startTicking,
    stopTicking,
    startNight: createAction(startNight),
    startStandby: createAction(startStandby),
    endNight: createAction((now) => loop.commitChanges(leaveNight(getState(), now))),
    snoozeAlert: requestSnooze,
    dismissGapNotice: () => loop.commitChanges({ gapNotice: null }),
    startPreview: createAction(ringer.startPreview),
    stopPreview: createAction(ringer.stopPreview),
    playTestSound: testSound.playSound,
    refreshReadings: loop.joinPoll,
    runBackgroundCycle,
    notifyBeforeSuspension,
  };
}
