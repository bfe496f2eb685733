import { SECOND_MS } from '../../src/domain/time/durations';
import { createHouseholdSync, type HouseholdSync } from '../../src/monitor/household/householdSync';
import type { MonitorMode } from '../../src/store/monitorStore';
import type { Stores } from '../../src/store/stores';
import {
  createFakeHouseholdBackend,
  FAKE_HOUSEHOLD,
  type FakeHouseholdBackend,
} from '../fakes/fakeHouseholdClient';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { launchStores } from './launchStores';

/** The household sync without a monitor or a screen. Requires Jest's fake timers. */
interface HouseholdSyncHarness {
  backend: FakeHouseholdBackend;
  services: FakeServices;
  stores: Stores;
  sync: HouseholdSync;
  getHousehold: Stores['household']['getState'];
  /** Advances the clock, calling `sync.runDueTasks` once a second. */
  advanceTime: (durationMs: number) => Promise<void>;
  setMode: (mode: MonitorMode) => Promise<void>;
  /** Starts a new sync on the same storage and backend. */
  relaunchApp: () => Promise<HouseholdSyncHarness>;
}

async function launchSync(
  services: FakeServices,
  backend: FakeHouseholdBackend,
): Promise<HouseholdSyncHarness> {
  const stores = await launchStores(services);
  const sync = createHouseholdSync({ services, stores });
  sync.startSync();

  async function advanceTime(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
      await jest.advanceTimersByTimeAsync(SECOND_MS);
      sync.runDueTasks();
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  await advanceTime(0);
  return {
    backend,
    services,
    stores,
    sync,
    getHousehold: stores.household.getState,
    advanceTime,
    setMode: (mode) => {
      stores.monitor.setState({ mode });
      return advanceTime(0);
    },
    relaunchApp: () => {
      sync.stopSync();
      return launchSync(services, backend);
    },
  };
}

export function launchWithoutHousehold(): Promise<HouseholdSyncHarness> {
  const backend = createFakeHouseholdBackend();
  return launchSync({ ...createFakeServices(), household: backend.client }, backend);
}

/** Joins as "Alex’s phone", then sets the monitor's mode. */
export async function launchAsMember(mode: MonitorMode = 'off'): Promise<HouseholdSyncHarness> {
  const harness = await launchWithoutHousehold();
  await harness.sync.joinHousehold(FAKE_HOUSEHOLD.code, 'Alex’s phone');
  await harness.setMode(mode);
  return harness;
}
