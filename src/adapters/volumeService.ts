import { Platform } from 'react-native';
import { RINGER_MODE, VolumeManager, type RingerModeType } from 'react-native-volume-manager';

import type { LifecycleService, RingerMode, VolumeService } from '../services/deviceServices';

/** Volumes cross the bridge as 32-bit floats, so 9/15 reads back as slightly more or less than 0.6. */
const VOLUME_TOLERANCE = 0.001;
const ANDROID_VOLUME_INCREMENT = 0.01;
/** The increments span 0.2, the step size of a device with only five volume steps. */
const ANDROID_MAX_INCREMENT_COUNT = 20;
/** iOS can report its volume rounded to a multiple of 0.05. */
const IOS_STEP_COUNT = 20;
/** On iOS getVolume reads a slider view, which lags the system at launch and after a change. */
const IOS_SLIDER_DELAY_MS = 500;

const RINGER_MODE_BY_CODE: Record<RingerModeType, RingerMode> = {
  [RINGER_MODE.silent]: 'silent',
  [RINGER_MODE.vibrate]: 'vibrate',
  [RINGER_MODE.normal]: 'normal',
};

type VolumeControl = Pick<VolumeService, 'getVolume' | 'setVolume'>;

/** Returns the media volume, which is the stream that the alarm plays on. */
async function readVolume(): Promise<number> {
  return (await VolumeManager.getVolume()).volume;
}

function createReadBackError(requestedVolume: number, actualVolume: number): Error {
  return new Error(`setVolume failed: requested ${requestedVolume}, read back ${actualVolume}`);
}

/**
 * Android rounds the request down to a step, does not expose the step size, and swallows errors.
 * The request therefore rises until the read-back reaches `volume`.
 */
async function writeAndroidVolume(volume: number): Promise<void> {
  let actualVolume = 0;
  for (let incrementCount = 0; incrementCount <= ANDROID_MAX_INCREMENT_COUNT; incrementCount += 1) {
    const request = Math.min(1, volume + incrementCount * ANDROID_VOLUME_INCREMENT);
    await VolumeManager.setVolume(request, { type: 'music', showUI: false });
    actualVolume = await readVolume();
    if (actualVolume >= volume - VOLUME_TOLERANCE) return;
  }
  throw createReadBackError(volume, actualVolume);
}

function waitForSlider(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, IOS_SLIDER_DELAY_MS));
}

async function readSlider(): Promise<number> {
  const volume = await readVolume();
  if (volume > 0) return volume;
  await waitForSlider();
  return readVolume();
}

/**
 * The iOS module writes to and reads from the same slider, so a read-back proves nothing. Only its
 * events come from the audio session.
 */
function createIosVolumeControl(lifecycle: LifecycleService): VolumeControl {
  let knownVolume: number | null = null;
  let lastEventAtMs = -Infinity;

  VolumeManager.addVolumeListener(({ volume }) => {
    knownVolume = volume;
    lastEventAtMs = performance.now();
  });
  // A suspended app misses events.
  lifecycle.subscribeToForeground(() => {
    knownVolume = null;
  });

  async function getVolume(): Promise<number> {
    const isSliderLagging = performance.now() - lastEventAtMs < IOS_SLIDER_DELAY_MS;
    if (knownVolume !== null && isSliderLagging) return knownVolume;
    return Math.min(await readSlider(), knownVolume ?? 1);
  }

  return {
    getVolume,
    setVolume: async (volume) => {
      knownVolume ??= await readVolume();
      const stepIndex = Math.ceil((volume - VOLUME_TOLERANCE) * IOS_STEP_COUNT);
      // showUI: false would keep the system volume indicator hidden after the call.
      await VolumeManager.setVolume(stepIndex / IOS_STEP_COUNT, { showUI: true });
      await waitForSlider();
      const actualVolume = await getVolume();
      if (actualVolume < volume - VOLUME_TOLERANCE) throw createReadBackError(volume, actualVolume);
    },
  };
}

async function getRingerMode(): Promise<RingerMode> {
  const code = await VolumeManager.getRingerMode();
  return code === undefined ? 'hidden' : RINGER_MODE_BY_CODE[code];
}

export function createVolumeService(lifecycle: LifecycleService): VolumeService {
  const listeners = new Set<() => void>();
  // Created first, so that its volume listener runs before the subscribers read the volume.
  const volumeControl: VolumeControl =
    Platform.OS === 'ios'
      ? createIosVolumeControl(lifecycle)
      : { getVolume: readVolume, setVolume: writeAndroidVolume };

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  // Never removed: on Android, removing one native listener stops the events for all of them.
  VolumeManager.addRingerListener(notifyListeners);
  VolumeManager.addVolumeListener(notifyListeners);

  return {
    ...volumeControl,
    getRingerMode,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
