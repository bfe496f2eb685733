import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'monitoring-cycle';
/** The shortest interval that either platform schedules. */
const MIN_INTERVAL_MIN = 15;

/** Must be called at module scope: the system can start the task without mounting a component. */
export function defineBackgroundTask(runCycle: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runCycle();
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
