import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AlertNotification,
  BatteryStatus,
  NotificationPermission,
  RingerMode,
} from '../../src/services/deviceServices';

/** The state that a test or the control panel sets, and the app reads. */
export interface FakePhoneInputs {
  /** Added to Date.now(), so the clock also follows Jest's fake timers. */
  clockOffsetMs: number;
  uses24HourClock: boolean;
  battery: BatteryStatus;
  isExemptFromOptimization: boolean | null;
  volume: number | null;
  ringerMode: RingerMode;
  notificationPermission: NotificationPermission;
  isInForeground: boolean;
  /** Makes the preview's storage reject writes. Jest tests use FakeStorage.writeFailure. */
  isDiskFull: boolean;
}

/** The state that the app sets, and a test or the control panel reads. */
interface FakePhoneOutputs {
  /** Null while the system controls the brightness. */
  brightness: number | null;
  isKeptAwake: boolean;
  /** Null while the tone is stopped. */
  toneVolume: number | null;
  isBackgroundRunning: boolean;
  alertNotification: AlertNotification | null;
  watchdogScheduledAt: number | null;
  openedSettingsPage: string | null;
  sharedText: string | null;
}

export type FakePhoneState = FakePhoneInputs & FakePhoneOutputs;
export type FakePhone = StoreApi<FakePhoneState>;

export const GRANTED_PERMISSION: NotificationPermission = {
  status: 'granted',
  criticalAlerts: 'notApplicable',
  doNotDisturb: 'off',
};

/** An Android phone on which every phone check passes. */
export const DEFAULT_PHONE_INPUTS: FakePhoneInputs = {
  clockOffsetMs: 0,
  uses24HourClock: true,
  battery: { level: 0.82, charging: true },
  isExemptFromOptimization: true,
  volume: 0.8,
  ringerMode: 'normal',
  notificationPermission: GRANTED_PERMISSION,
  isInForeground: true,
  isDiskFull: false,
};

export function createFakePhone(inputs: Partial<FakePhoneInputs> = {}): FakePhone {
  return createStore<FakePhoneState>(() => ({
    ...DEFAULT_PHONE_INPUTS,
    ...inputs,
    brightness: null,
    isKeptAwake: false,
    toneVolume: null,
    isBackgroundRunning: false,
    alertNotification: null,
    watchdogScheduledAt: null,
    openedSettingsPage: null,
    sharedText: null,
  }));
}
