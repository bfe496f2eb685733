import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface ClockService {
  /** Returns the current time in epoch milliseconds. */
  getTime: () => number;
  uses24HourClock: () => boolean;
}

export interface CryptoService {
  createUuid: () => string;
  /** Returns the lowercase hexadecimal SHA-1 digest of `text`. */
  calculateSha1: (text: string) => Promise<string>;
}

export interface StorageService {
  getAllKeys: () => Promise<readonly string[]>;
  /** Returns one value per key, in the order of `keys`; null for a missing key. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SecureStorageService {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface BatteryStatus {
  /** 0..1, or null when unknown. */
  level: number | null;
  /** True whenever the phone is plugged in, including at a charge limit. Null when unknown. */
  charging: boolean | null;
}

export interface BatteryService {
  getStatus: () => Promise<BatteryStatus>;
  /** Returns null on a platform that has no battery optimization (iOS). */
  isExemptFromOptimization: () => Promise<boolean | null>;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** `hidden` means that the system does not expose the mute state (iOS). */
export type RingerMode = 'normal' | 'vibrate' | 'silent' | 'hidden';

export interface VolumeService {
  /** Returns the volume (0..1) of the stream that the alarm plays on, or null when unreadable. */
  getVolume: () => Promise<number | null>;
  /** Sets the lowest system volume step that is >= `volume`. Rejects when the read-back is lower. */
  setVolume: (volume: number) => Promise<void>;
  getRingerMode: () => Promise<RingerMode>;
  /** Calls `listener` when the volume or the ringer mode changes. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface ScreenService {
  /** Sets the brightness (0..1). The first call saves the value that restoreBrightness applies. */
  setBrightness: (brightness: number) => Promise<void>;
  restoreBrightness: () => Promise<void>;
  activateKeepAwake: () => Promise<void>;
  deactivateKeepAwake: () => Promise<void>;
}

export interface AudioService {
  /**
   * Loops the alarm tone at `volume` (0..1). Idempotent: each call applies the volume and restarts
   * a stopped player. Rejects when playback cannot start.
   */
  playTone: (volume: number) => Promise<void>;
  stopTone: () => Promise<void>;
  isTonePlaying: () => boolean;
}

export interface BackgroundService {
  /**
   * Keeps JavaScript running while the app is not visible. Idempotent: each call restarts whichever
   * mechanism has stopped. `onTick` is called on native events, as a backup for setInterval.
   */
  startKeepAlive: (onTick: () => void) => Promise<void>;
  stopKeepAlive: () => Promise<void>;
}

export interface LifecycleService {
  isInForeground: () => boolean;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}

export interface NotificationPermission {
  status: 'granted' | 'denied' | 'undetermined';
  /** `unsupported`: an iOS build without the entitlement. `notApplicable`: Android. */
  criticalAlerts: 'granted' | 'denied' | 'unsupported' | 'notApplicable';
  /** Always `off` on iOS, which does not expose Focus. */
  doNotDisturb: 'off' | 'on' | 'totalSilence';
}

export interface AlertNotification {
  title: string;
  body: string;
  /** True when the notification itself must sound, because the audio player cannot. */
  isAudible: boolean;
  /** Adds a Snooze action, which passes this value to the snooze listener. Null adds no action. */
  snoozeReason: string | null;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Shows the alert notification, replacing the previous one. */
  showAlert: (notification: AlertNotification) => Promise<void>;
  dismissAlert: () => Promise<void>;
  /** Schedules the "Monitoring stopped" notifications, replacing any that are pending. */
  scheduleWatchdog: () => Promise<void>;
  cancelWatchdog: () => Promise<void>;
  subscribeToSnooze: (listener: (snoozeReason: string) => void) => Unsubscribe;
}

export type SystemSettingsPage = 'app' | 'sound' | 'batteryOptimization';

export interface SystemService {
  openSettings: (page: SystemSettingsPage) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'time' | 'datetime';
  /** Epoch milliseconds. */
  value: number;
  maximumValue?: number;
  /** Called only when the user selects a value, with seconds set to 0. */
  onChange: (value: number) => void;
  /** Called when a dialog picker closes. An inline picker stays open until it is unmounted. */
  onClose: () => void;
  isDark: boolean;
  textColor: string;
}

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  clock: ClockService;
  crypto: CryptoService;
  storage: StorageService;
  secureStorage: SecureStorageService;
  battery: BatteryService;
  volume: VolumeService;
  screen: ScreenService;
  audio: AudioService;
  background: BackgroundService;
  lifecycle: LifecycleService;
  notifications: NotificationService;
  system: SystemService;
  /** Mounted only while the picker is open. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
