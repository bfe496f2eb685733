import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  type ActiveAlert,
  alertStateSchema,
  INITIAL_ALERT_STATE,
} from '../domain/alerts/alertState';
import type { Ringing } from '../domain/alerts/ringing';
import { EMPTY_READING_BUFFER, readingBufferSchema } from '../domain/glucose/mergeReadings';
import type { SourceFailure } from '../domain/glucose/source';
import { monitoringGapSchema, nightSchema } from '../domain/nights/night';
import { timestampSchema } from '../domain/time/timestamp';
import type { VersionedStorage } from './storage/versionedStorage';

const MONITOR_KEY = 'monitor';

const monitorModeSchema = z.enum(['off', 'monitoring', 'standby']);
export type MonitorMode = z.infer<typeof monitorModeSchema>;

const persistedStateSchema = readingBufferSchema.extend({
  mode: monitorModeSchema,
  /** The running night. Non-null exactly when `mode` is `monitoring`. */
  night: nightSchema.nullable(),
  /** The night that ended last, kept so that a failed write to the nights store can be retried. */
  endedNight: nightSchema.nullable(),
  alertState: alertStateSchema,
  /** A UUID per firing, from its escalation until it is snoozed or cleared. */
  escalationId: z.string().nullable(),
  /** The URL of the source that supplied `readings`. */
  readingsSourceUrl: z.string().nullable(),
  /** The latest monitoring gap, until the carer dismisses it. */
  gapNotice: monitoringGapSchema.nullable(),
});

const storedValueSchema = persistedStateSchema.extend({ savedAt: timestampSchema });

export interface MonitorData extends z.infer<typeof persistedStateSchema> {
  /** The `savedAt` of the loaded value: the last time that the previous launch is known to have run. */
  previousLaunchSavedAt: number | null;
  lastFetchFailure: SourceFailure | null;
  hasFutureReadings: boolean;
  ringing: Ringing | null;
  /** True while an alarm should sound but the tone or the system volume does not respond. */
  isSoundFailing: boolean;
  /** True from a failed write of this state or its night until a retry succeeds. */
  hasSaveFailed: boolean;
}

/** Screens only read this store. They change it through the monitor's actions. */
interface MonitorState extends MonitorData {
  loadState: () => Promise<void>;
  /** Writes the persisted fields. Rejects when the write fails. */
  saveState: (now: number) => Promise<void>;
  /** Applies `changes` in memory. Notifies no subscriber when every value is identical. */
  applyChanges: (changes: Partial<MonitorData>) => void;
}

export type MonitorStore = StoreApi<MonitorState>;

const INITIAL_DATA: MonitorData = {
  ...EMPTY_READING_BUFFER,
  mode: 'off',
  night: null,
  endedNight: null,
  alertState: INITIAL_ALERT_STATE,
  escalationId: null,
  readingsSourceUrl: null,
  gapNotice: null,
  previousLaunchSavedAt: null,
  lastFetchFailure: null,
  hasFutureReadings: false,
  ringing: null,
  isSoundFailing: false,
  hasSaveFailed: false,
};

/** Returns what is ringing now: a glucose alert, else a household alert, else the preview. */
export function selectRinging(state: MonitorData): Ringing | null {
  return state.ringing;
}

/** Returns the glucose alert, whether ringing or snoozed. */
export function selectAlert(state: MonitorData): ActiveAlert | null {
  return state.alertState.alert;
}

export function createMonitorStore(storage: VersionedStorage): MonitorStore {
  return createStore<MonitorState>((set, get) => ({
    ...INITIAL_DATA,
    loadState: async () => {
      const { value } = await storage.readValue(MONITOR_KEY, storedValueSchema);
      if (value === null) return;
      const { savedAt, ...persistedState } = value;
      set({ ...persistedState, previousLaunchSavedAt: savedAt });
    },
    // Parsing strips the fields that are not persisted.
    saveState: async (now) =>
      storage.writeValue(MONITOR_KEY, storedValueSchema.parse({ ...get(), savedAt: now })),
    applyChanges: (changes) => {
      if (!shallow(get(), { ...get(), ...changes })) set(changes);
    },
  }));
}
