import { createHouseholdSync, type HouseholdSync } from '../monitor/household/householdSync';
import { createMonitor, type Monitor } from '../monitor/monitor';
import type { Unsubscribe } from '../services/deviceServices';
import type { Services } from '../services/services';
import { createStores, loadStores, type Stores } from '../store/stores';

/** Everything that outlives the UI. Screens read it with useRuntime. */
export interface Runtime {
  services: Services;
  stores: Stores;
  monitor: Monitor;
  householdSync: HouseholdSync;
  /** Resolves when the stored data is loaded and the monitor has started. Never rejects. */
  loaded: Promise<void>;
  /** Calls `listener` on each tick of the monitor, about once a second. */
  subscribeToTick: (listener: () => void) => Unsubscribe;
  /** The work of the system's background task, after which the app may be suspended. */
  runBackgroundCycle: () => Promise<void>;
  stopRuntime: () => void;
}

/** Creates the runtime and starts it: a night that was running resumes without any screen. */
export function createRuntime(services: Services): Runtime {
  const stores = createStores(services);
  const householdSync = createHouseholdSync({ services, stores });
  const tickListeners = new Set([householdSync.runDueTasks]);
  const monitor = createMonitor({
    services,
    stores,
    onTick: () => tickListeners.forEach((listener) => listener()),
  });
  const stopWatchingDevice = stores.deviceStatus.getState().startWatching();

  const loaded = loadStores(stores).then(() => {
    monitor.startTicking();
    householdSync.startSync();
  });

  async function runBackgroundCycle(): Promise<void> {
    await loaded;
    await monitor.runBackgroundCycle();
    // The cycle can make an escalation due, and the inbox can hold a push that must ring.
    await householdSync.completeDueTasks();
    await monitor.notifyBeforeSuspension();
  }

  return {
    services,
    stores,
    monitor,
    householdSync,
    loaded,
    subscribeToTick: (listener) => {
      tickListeners.add(listener);
      return () => void tickListeners.delete(listener);
    },
    runBackgroundCycle,
    stopRuntime: () => {
      monitor.stopTicking();
      householdSync.stopSync();
      stopWatchingDevice();
    },
  };
}
