import * as Battery from 'expo-battery';
import { Platform } from 'react-native';

import type { BatteryService, BatteryStatus, Unsubscribe } from '../services/deviceServices';

const CHARGING_BY_STATE: Record<Battery.BatteryState, boolean | null> = {
  [Battery.BatteryState.UNKNOWN]: null,
  [Battery.BatteryState.UNPLUGGED]: false,
  [Battery.BatteryState.CHARGING]: true,
  [Battery.BatteryState.FULL]: true,
  // Plugged in and held at a charge limit.
  [Battery.BatteryState.NOT_CHARGING]: true,
};

async function getStatus(): Promise<BatteryStatus> {
  const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
  return {
    level: batteryLevel < 0 ? null : batteryLevel,
    charging: CHARGING_BY_STATE[batteryState],
  };
}

async function isExemptFromOptimization(): Promise<boolean | null> {
  if (Platform.OS !== 'android') return null;
  return !(await Battery.isBatteryOptimizationEnabledAsync());
}

/** Android emits these events only while the app is in the foreground. */
function subscribeToChanges(listener: () => void): Unsubscribe {
  const subscriptions = [
    Battery.addBatteryStateListener(listener),
    Battery.addBatteryLevelListener(listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createBatteryService(): BatteryService {
  return { getStatus, isExemptFromOptimization, subscribe: subscribeToChanges };
}
