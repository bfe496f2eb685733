import { Platform } from 'react-native';
import { RINGER_MODE, VolumeManager, type RingerModeType } from 'react-native-volume-manager';

import type { RingerMode, VolumeService } from '../services/deviceServices';

/** Volumes cross the bridge as 32-bit floats, so 9/15 reads back as slightly more or less than 0.6. */
const VOLUME_TOLERANCE = 0.001;
const VOLUME_INCREMENT = 0.01;
/** The increments span 0.2, the step size of a device with only five volume steps. */
const MAX_INCREMENT_COUNT = 20;
/** On iOS getVolume reads a slider view, which lags the system at launch and after a change. */
const IOS_SLIDER_DELAY_MS = 500;

const RINGER_MODE_BY_CODE: Record<RingerModeType, RingerMode> = {
  [RINGER_MODE.silent]: 'silent',
  [RINGER_MODE.vibrate]: 'vibrate',
  [RINGER_MODE.normal]: 'normal',
};

/** Returns the media volume, which is the stream that the alarm plays on. */
async function readVolume(): Promise<number> {
  return (await VolumeManager.getVolume()).volume;
}

/**
 * Android rounds the request down to a step, does not expose the step size, and swallows errors.
 * The request therefore rises until the read-back reaches `volume`.
 */
async function writeVolume(volume: number): Promise<void> {
  let actualVolume = 0;
  for (let incrementCount = 0; incrementCount <= MAX_INCREMENT_COUNT; incrementCount += 1) {
    await VolumeManager.setVolume(Math.min(1, volume + incrementCount * VOLUME_INCREMENT), {
      type: 'music',
      // On iOS, showUI: false keeps the system volume indicator hidden after the call.
      showUI: Platform.OS === 'ios',
    });
    actualVolume = await readVolume();
    if (actualVolume >= volume - VOLUME_TOLERANCE) return;
  }
  throw new Error(`setVolume failed: requested ${volume}, read back ${actualVolume}`);
}

async function getRingerMode(): Promise<RingerMode> {
  const code = await VolumeManager.getRingerMode();
  return code === undefined ? 'hidden' : RINGER_MODE_BY_CODE[code];
}

export function createVolumeService(): VolumeService {
  const listeners = new Set<() => void>();
  let lastEvent: { volume: number; receivedAtMs: number } | null = null;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function readIosVolume(): Promise<number> {
    if (lastEvent && performance.now() - lastEvent.receivedAtMs < IOS_SLIDER_DELAY_MS) {
      return lastEvent.volume;
    }
    const volume = await readVolume();
    if (volume > 0) return volume;
    await new Promise((resolve) => setTimeout(resolve, IOS_SLIDER_DELAY_MS));
    return readVolume();
  }

  // Never removed: on Android, removing one native listener stops the events for all of them.
  VolumeManager.addRingerListener(notifyListeners);
  VolumeManager.addVolumeListener(({ volume }) => {
    lastEvent = { volume, receivedAtMs: performance.now() };
    notifyListeners();
  });

  return {
    getVolume: Platform.OS === 'ios' ? readIosVolume : readVolume,
    setVolume: (volume) => {
      lastEvent = null;
      return writeVolume(volume);
    },
    getRingerMode,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
