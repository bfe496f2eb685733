import type { DeviceServices } from '../services/deviceServices';
import { createDeviceStatusStore, type DeviceStatusStore } from './deviceStatusStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createHouseholdStore, type HouseholdStore } from './householdStore';
import { createMonitorStore, type MonitorStore } from './monitorStore';
import { createNightsStore, type NightsStore } from './nightsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createVersionedStorage, type VersionedStorage } from './storage/versionedStorage';
import { createStorageProblemsStore, type StorageProblemsStore } from './storageProblemsStore';
import { createSuppliesStore, type SuppliesStore } from './suppliesStore';
import { createTreatmentsStore, type TreatmentsStore } from './treatmentsStore';

export interface Stores {
  storage: VersionedStorage;
  storageProblems: StorageProblemsStore;
  settings: SettingsStore;
  supplies: SuppliesStore;
  treatments: TreatmentsStore;
  nights: NightsStore;
  history: HistoryStore;
  monitor: MonitorStore;
  household: HouseholdStore;
  deviceStatus: DeviceStatusStore;
}

export function createStores(services: DeviceServices): Stores {
  const storageProblems = createStorageProblemsStore();
  const { reportProblem, clearProblem } = storageProblems.getState();
  const storage = createVersionedStorage(services, reportProblem);
  const treatments = createTreatmentsStore(storage, services.clock);
  const nights = createNightsStore(storage);
  const history = createHistoryStore({ storage, clock: services.clock, treatments, nights });

  return {
    storage,
    storageProblems,
    settings: createSettingsStore({ services, storage, reportProblem, clearProblem }),
    supplies: createSuppliesStore({ services, storage, treatments, history }),
    treatments,
    nights,
    history,
    monitor: createMonitorStore(storage),
    household: createHouseholdStore(storage),
    deviceStatus: createDeviceStatusStore(services),
  };
}

/** Never rejects: an unreadable key is reported in `storageProblems` and the others still load. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.monitor.getState().loadState(),
    stores.household.getState().loadHousehold(),
    // Loads the treatments and nights too, since the snapshot decides how many are needed.
    stores.supplies.getState().loadSupplies(),
  ]);
}
