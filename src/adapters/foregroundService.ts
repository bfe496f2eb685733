import BackgroundActions from 'react-native-background-actions';

import { SECOND_MS } from '../domain/time/durations';
import type { BackgroundService } from '../services/deviceServices';

const START_TIMEOUT_MS = 10 * SECOND_MS;

const SERVICE_OPTIONS: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'monitoring',
  taskTitle: 'Emberwatch is on',
  taskDesc: 'Keeping watch, and ready to wake you.',
  // The expo-notifications config plugin generates this resource. start rejects if it is missing.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: '#9B1218',
  // Must match plugins/withForegroundService.ts. Android limits dataSync to 6 h a day.
  foregroundServiceType: ['specialUse'],
};

interface StartAttempt {
  requestedAtMs: number;
  hasTaskStarted: boolean;
}

/** Android only. Its headless task keeps JavaScript timers running while the activity is paused. */
export function createForegroundService(): BackgroundService {
  // BackgroundActions.isRunning() is true even when Android refuses to promote the service, so the
  // start of the task is the only evidence that the service runs.
  let currentAttempt: StartAttempt | null = null;

  function isRunningOrStarting(): boolean {
    if (currentAttempt === null) return false;
    const elapsedMs = performance.now() - currentAttempt.requestedAtMs;
    return currentAttempt.hasTaskStarted || elapsedMs < START_TIMEOUT_MS;
  }

  return {
    startKeepAlive: async () => {
      if (isRunningOrStarting()) return;
      const attempt = { requestedAtMs: performance.now(), hasTaskStarted: false };
      currentAttempt = attempt;
      try {
        await BackgroundActions.start(() => {
          attempt.hasTaskStarted = true;
          // Never resolves: the library calls stop() when a task ends, even during a later night.
          return new Promise(() => undefined);
        }, SERVICE_OPTIONS);
      } catch (error) {
        // A start that is refused in the background must be repeated as soon as the app is opened.
        currentAttempt = null;
        throw error;
      }
    },
    stopKeepAlive: () => {
      currentAttempt = null;
      return BackgroundActions.stop();
    },
  };
}
