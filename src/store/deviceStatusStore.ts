import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { UNKNOWN_DEVICE_STATUS, type DeviceStatus } from '../domain/checklist/deviceStatus';
import { SECOND_MS } from '../domain/time/durations';
import { callWithTimeout } from '../services/callWithTimeout';
import type { DeviceServices, Unsubscribe } from '../services/deviceServices';

const READ_TIMEOUT_MS = 2 * SECOND_MS;

interface DeviceStatusState extends DeviceStatus {
  /** Reads every value independently. Never rejects, and resolves within READ_TIMEOUT_MS. */
  refreshStatus: () => Promise<void>;
  /** Refreshes now and on every battery, volume and foreground event. */
  startWatching: () => Unsubscribe;
}

export type DeviceStatusStore = StoreApi<DeviceStatusState>;

type DeviceStatusServices = Pick<
  DeviceServices,
  'battery' | 'volume' | 'notifications' | 'lifecycle'
>;

export function createDeviceStatusStore(services: DeviceStatusServices): DeviceStatusStore {
  const { battery, volume, notifications, lifecycle } = services;

  async function getBackgroundExemption(): Promise<DeviceStatus['backgroundExemption']> {
    const isExempt = await battery.isExemptFromOptimization();
    if (isExempt === null) return 'notApplicable';
    return isExempt ? 'exempt' : 'notExempt';
  }

  return createStore<DeviceStatusState>((set, get) => {
    let latestRefreshIndex = 0;
    const appliedRefreshIndexes = new Map<keyof DeviceStatus, number>();

    async function updateValue<Key extends keyof DeviceStatus>(
      key: Key,
      readValue: () => Promise<DeviceStatus[Key]>,
    ): Promise<void> {
      const refreshIndex = latestRefreshIndex;
      const value = await callWithTimeout(readValue, READ_TIMEOUT_MS, UNKNOWN_DEVICE_STATUS[key]);
      // A slow read must not overwrite the result of a read that started after it.
      if (refreshIndex < (appliedRefreshIndexes.get(key) ?? 0)) return;
      appliedRefreshIndexes.set(key, refreshIndex);
      if (!shallow<unknown>(get()[key], value)) set({ [key]: value });
    }

    async function refreshStatus(): Promise<void> {
      latestRefreshIndex += 1;
      await Promise.all([
        updateValue('battery', () => battery.getStatus()),
        updateValue('volume', () => volume.getVolume()),
        updateValue('ringerMode', () => volume.getRingerMode()),
        updateValue('notificationPermission', () => notifications.getPermission()),
        updateValue('backgroundExemption', getBackgroundExemption),
      ]);
    }

    function startWatching(): Unsubscribe {
      const handleEvent = (): void => void refreshStatus();
      const subscriptions = [
        battery.subscribe(handleEvent),
        volume.subscribe(handleEvent),
        lifecycle.subscribeToForeground(handleEvent),
      ];
      handleEvent();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    return { ...UNKNOWN_DEVICE_STATUS, refreshStatus, startWatching };
  });
}
