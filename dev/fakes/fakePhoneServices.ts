import type { DeviceServices, NotificationService } from '../../src/services/deviceServices';
import { GRANTED_PERMISSION, type FakePhone, type FakePhoneState } from './fakePhone';

export interface FakeNotificationService extends NotificationService {
  /** Simulates a tap on a notification's Snooze action. */
  pressSnoozeAction: (snoozeReason: string) => void;
}

export interface FakePhoneServices extends Omit<
  DeviceServices,
  'crypto' | 'storage' | 'secureStorage' | 'DateTimePicker'
> {
  notifications: FakeNotificationService;
}

/** Creates the services that read and write the state of `phone`. */
export function createFakePhoneServices(phone: FakePhone): FakePhoneServices {
  const snoozeListeners = new Set<(snoozeReason: string) => void>();

  function getTime(): number {
    return Date.now() + phone.getState().clockOffsetMs;
  }

  function readState<Key extends keyof FakePhoneState>(key: Key): Promise<FakePhoneState[Key]> {
    return Promise.resolve(phone.getState()[key]);
  }

  function writeState(changes: Partial<FakePhoneState>): Promise<void> {
    phone.setState(changes);
    return Promise.resolve();
  }

  function subscribeToKeys(keys: (keyof FakePhoneState)[], listener: () => void): () => void {
    return phone.subscribe((state, previousState) => {
      if (keys.some((key) => state[key] !== previousState[key])) listener();
    });
  }

  return {
    clock: { getTime, uses24HourClock: () => phone.getState().uses24HourClock },
    battery: {
      getStatus: () => readState('battery'),
      isExemptFromOptimization: () => readState('isExemptFromOptimization'),
      subscribe: (listener) => subscribeToKeys(['battery'], listener),
    },
    volume: {
      getVolume: () => readState('volume'),
      setVolume: (volume) => writeState({ volume }),
      getRingerMode: () => readState('ringerMode'),
      subscribe: (listener) => subscribeToKeys(['volume', 'ringerMode'], listener),
    },
    screen: {
      setBrightness: (brightness) => writeState({ brightness }),
      restoreBrightness: () => writeState({ brightness: null }),
      activateKeepAwake: () => writeState({ isKeptAwake: true }),
      deactivateKeepAwake: () => writeState({ isKeptAwake: false }),
    },
    audio: {
      playTone: (toneVolume) => writeState({ toneVolume }),
      stopTone: () => writeState({ toneVolume: null }),
      isTonePlaying: () => phone.getState().toneVolume !== null,
    },
    background: {
      startKeepAlive: () => writeState({ isBackgroundRunning: true }),
      stopKeepAlive: () => writeState({ isBackgroundRunning: false }),
    },
    lifecycle: {
      isInForeground: () => phone.getState().isInForeground,
      subscribeToForeground: (listener) =>
        subscribeToKeys(['isInForeground'], () => {
          if (phone.getState().isInForeground) listener();
        }),
    },
    notifications: {
      getPermission: () => readState('notificationPermission'),
      requestPermission: () => {
        if (phone.getState().notificationPermission.status === 'undetermined') {
          phone.setState({ notificationPermission: GRANTED_PERMISSION });
        }
        return readState('notificationPermission');
      },
      showAlert: (alertNotification) => writeState({ alertNotification }),
      dismissAlert: () => writeState({ alertNotification: null }),
      scheduleWatchdog: () => writeState({ watchdogScheduledAt: getTime() }),
      cancelWatchdog: () => writeState({ watchdogScheduledAt: null }),
      subscribeToSnooze: (listener) => {
        snoozeListeners.add(listener);
        return () => void snoozeListeners.delete(listener);
      },
      pressSnoozeAction: (snoozeReason) => {
        snoozeListeners.forEach((listener) => listener(snoozeReason));
      },
    },
    system: {
      openSettings: (openedSettingsPage) => writeState({ openedSettingsPage }),
      shareText: (sharedText) => writeState({ sharedText }),
    },
  };
}
