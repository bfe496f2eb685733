import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import type { LifecycleService } from '../services/deviceServices';

const TASK_NAME = 'monitoring-cycle';
/** The shortest interval that either platform schedules. */
const MIN_INTERVAL_MIN = 15;

function waitForForeground(lifecycle: LifecycleService): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.isInForeground()) resolve();
    else lifecycle.subscribeToForeground(resolve);
  });
}

/** Must be called at module scope: the system can start the task without mounting a component. */
export function defineBackgroundTask(
  runCycle: () => Promise<void>,
  lifecycle: LifecycleService,
): void {
  const firstForeground = waitForForeground(lifecycle);

  defineTask(TASK_NAME, async () => {
    try {
      await runCycle();
      // In a process that has had no activity, expo-task-manager destroys the JavaScript runtime 2 s
      // after the task ends. The foreground service would remain, with no monitor behind it.
      if (Platform.OS === 'android' && BackgroundActions.isRunning()) await firstForeground;
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export function registerBackgroundTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN });
}

export function unregisterBackgroundTask(): Promise<void> {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
