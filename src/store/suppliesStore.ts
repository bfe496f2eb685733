import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCountStartAt } from '../domain/insulin/insulinCount';
import type { InsulinSnapshot } from '../domain/insulin/insulinSnapshot';
import {
  DEFAULT_SUPPLIES,
  getCurrentSnapshot,
  type Supplies,
  suppliesSchema,
  type SupplyDetails,
  type SupplyKind,
} from '../domain/supplies/supplies';
import type { DeviceServices } from '../services/deviceServices';
import type { HistoryStore } from './historyStore';
import { createSerialQueue } from './storage/serialQueue';
import type { VersionedStorage } from './storage/versionedStorage';
import type { TreatmentsStore } from './treatmentsStore';

const SUPPLIES_KEY = 'supplies';
const MAX_SNAPSHOT_COUNT = 10;
const CHANGED_AT_FIELDS = { pump: 'pumpChangedAt', sensor: 'sensorChangedAt' } as const;

/** Reverts one action and keeps any later change. Calling it again does nothing. */
export type UndoAction = () => Promise<void>;

interface SuppliesState {
  supplies: Supplies;
  /** Also loads the history store, back to the current snapshot at least. */
  loadSupplies: () => Promise<void>;
  saveDetails: (details: Partial<SupplyDetails>) => Promise<void>;
  /** Restarts the count from the units that the pump shows (0..reservoirU). */
  enterPumpReading: (insulinU: number) => Promise<UndoAction>;
  /** Sets the pump's change date to now. A null `insulinU` (site only) keeps the count. */
  recordPumpChange: (insulinU: number | null) => Promise<UndoAction>;
  /** Sets a change date, which must not be in the future. Never affects the count. */
  setChangedAt: (kind: SupplyKind, changedAt: number) => Promise<UndoAction>;
}

export type SuppliesStore = StoreApi<SuppliesState>;

interface SuppliesDependencies {
  services: Pick<DeviceServices, 'clock' | 'crypto'>;
  storage: VersionedStorage;
  treatments: TreatmentsStore;
  history: HistoryStore;
}

interface SupplyChange {
  snapshot?: InsulinSnapshot;
  date?: { kind: SupplyKind; changedAt: number };
}

function applyChange(supplies: Supplies, { snapshot, date }: SupplyChange): Supplies {
  const result = { ...supplies };
  if (date) result[CHANGED_AT_FIELDS[date.kind]] = date.changedAt;
  if (snapshot) {
    result.insulinSnapshots = [snapshot, ...supplies.insulinSnapshots].slice(0, MAX_SNAPSHOT_COUNT);
  }
  return result;
}

function revertChange(supplies: Supplies, change: SupplyChange, previous: Supplies): Supplies {
  const insulinSnapshots = supplies.insulinSnapshots.filter(({ id }) => id !== change.snapshot?.id);
  const result = { ...supplies, insulinSnapshots };
  if (change.date) {
    const field = CHANGED_AT_FIELDS[change.date.kind];
    if (supplies[field] === change.date.changedAt) result[field] = previous[field];
  }
  return result;
}

export function createSuppliesStore(dependencies: SuppliesDependencies): SuppliesStore {
  const { services, storage, treatments, history } = dependencies;
  const enqueue = createSerialQueue();

  return createStore<SuppliesState>((set, get) => {
    /** Loads the counted doses first, so that no subscriber sees a count that omits some. */
    async function publishSupplies(supplies: Supplies): Promise<void> {
      const snapshot = getCurrentSnapshot(supplies);
      if (snapshot) await history.getState().loadSince(getCountStartAt(snapshot));
      set({ supplies });
    }

    /** Stores the result of `transform` and returns the supplies that it replaced. */
    function updateSupplies(transform: (supplies: Supplies) => Supplies): Promise<Supplies> {
      return enqueue(async () => {
        // After a failed read the state holds the defaults, which must not replace the stored value.
        const storedSupplies = await storage.retryFailedRead(SUPPLIES_KEY, suppliesSchema);
        if (storedSupplies) await publishSupplies(storedSupplies);
        const previous = get().supplies;
        const supplies = suppliesSchema.parse(transform(previous));
        await storage.writeValue(SUPPLIES_KEY, supplies);
        await publishSupplies(supplies);
        return previous;
      });
    }

    async function saveChange(change: SupplyChange): Promise<UndoAction> {
      const previous = await updateSupplies((supplies) => applyChange(supplies, change));
      return async () => {
        await updateSupplies((supplies) => revertChange(supplies, change, previous));
      };
    }

    function createSnapshot(origin: InsulinSnapshot['origin'], insulinU: number): InsulinSnapshot {
      const { reservoirU } = get().supplies;
      if (!(insulinU >= 0 && insulinU <= reservoirU)) {
        throw new RangeError(`insulinU must be in 0..${reservoirU}, got ${insulinU}`);
      }
      return {
        id: services.crypto.createUuid(),
        origin,
        insulinU,
        enteredAt: services.clock.getTime(),
        unreadableTreatmentIds: treatments.getState().unreadableTreatments.map(({ id }) => id),
      };
    }

    return {
      supplies: DEFAULT_SUPPLIES,
      loadSupplies: () =>
        enqueue(async () => {
          const [{ value }] = await Promise.all([
            storage.readValue(SUPPLIES_KEY, suppliesSchema),
            history.getState().loadRecentHistory(),
          ]);
          await publishSupplies(value ?? DEFAULT_SUPPLIES);
        }),
      saveDetails: async (details) => {
        await updateSupplies((supplies) => ({ ...supplies, ...details }));
      },
      enterPumpReading: async (insulinU) =>
        saveChange({ snapshot: createSnapshot('pumpReading', insulinU) }),
      recordPumpChange: async (insulinU) =>
        saveChange({
          snapshot: insulinU === null ? undefined : createSnapshot('pumpChange', insulinU),
          date: { kind: 'pump', changedAt: services.clock.getTime() },
        }),
      setChangedAt: async (kind, changedAt) => {
        const now = services.clock.getTime();
        if (changedAt > now) throw new RangeError(`changedAt must be <= ${now}, got ${changedAt}`);
        return saveChange({ date: { kind, changedAt } });
      },
    };
  });
}
