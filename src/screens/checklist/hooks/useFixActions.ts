import { router } from 'expo-router';
import { useState } from 'react';

import { useRecordSensorChange } from '../../../components/supplies/useRecordSensorChange';
import { showToast } from '../../../components/toast';
import type { CheckKey, FixAction } from '../../../domain/checklist/checkRow';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';

const VOLUME_FAILED_MESSAGE = 'Couldn’t raise the volume. Use the buttons on the side.';
const SETTINGS_FAILED_MESSAGE = 'That didn’t work. Change it in the phone’s Settings app.';

type SupplySheet = 'pumpReading' | 'pumpChange';

interface FixDependencies {
  refreshAll: () => Promise<void>;
  playSound: () => void;
}

interface FixActions {
  busyKeys: readonly CheckKey[];
  runFix: (key: CheckKey, action: FixAction) => void;
  openSheet: SupplySheet | null;
  closeSheet: () => void;
}

export function useFixActions({ refreshAll, playSound }: FixDependencies): FixActions {
  const { services, stores } = useRuntime();
  const { minVolume } = useSettings();
  const recordSensorChange = useRecordSensorChange();
  const [busyKeys, setBusyKeys] = useState<CheckKey[]>([]);
  const [openSheet, setOpenSheet] = useState<SupplySheet | null>(null);

  async function changeDeviceSetting(change: Promise<unknown>, message: string): Promise<void> {
    await change.catch(() => showToast(message));
    await stores.deviceStatus.getState().refreshStatus();
  }

  async function checkAgain(key: CheckKey): Promise<void> {
    setBusyKeys((keys) => [...keys, key]);
    await refreshAll();
    setBusyKeys((keys) => keys.filter((busyKey) => busyKey !== key));
  }

  const { volume, notifications, system } = services;
  const handlers: Record<FixAction, (key: CheckKey) => Promise<void> | void> = {
    updateInsulin: () => setOpenSheet('pumpReading'),
    changePump: () => setOpenSheet('pumpChange'),
    changeSensor: recordSensorChange,
    checkAgain,
    testSound: playSound,
    raiseVolume: () => changeDeviceSetting(volume.setVolume(minVolume), VOLUME_FAILED_MESSAGE),
    requestPermission: () =>
      changeDeviceSetting(notifications.requestPermission(), SETTINGS_FAILED_MESSAGE),
    openAppSettings: () => changeDeviceSetting(system.openSettings('app'), SETTINGS_FAILED_MESSAGE),
    openSoundSettings: () =>
      changeDeviceSetting(system.openSettings('sound'), SETTINGS_FAILED_MESSAGE),
    openBatterySettings: () =>
      changeDeviceSetting(system.openSettings('batteryOptimization'), SETTINGS_FAILED_MESSAGE),
    openSupplies: () => router.navigate('/pump'),
    openSource: () => router.navigate('/source'),
    openHousehold: () => router.navigate('/household'),
  };

  return {
    busyKeys,
    runFix: (key, action) => void handlers[action](key),
    openSheet,
    closeSheet: () => setOpenSheet(null),
  };
}
