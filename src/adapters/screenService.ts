import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { ScreenService } from '../services/deviceServices';

/** Some Android devices turn the backlight off at 0. */
const MIN_BRIGHTNESS = 0.01;
const KEEP_AWAKE_TAG = 'emberwatch';

type BrightnessControl = Pick<ScreenService, 'setBrightness' | 'restoreBrightness'>;

function applyBrightness(brightness: number): Promise<void> {
  return Brightness.setBrightnessAsync(Math.max(MIN_BRIGHTNESS, brightness));
}

/** Android overrides only the app's window. Both calls reject when there is no activity. */
function createAndroidBrightnessControl(): BrightnessControl {
  return {
    setBrightness: applyBrightness,
    restoreBrightness: () => Brightness.restoreSystemBrightnessAsync(),
  };
}

/** iOS changes the system brightness, and restoreSystemBrightnessAsync is a no-op there. */
function createIosBrightnessControl(): BrightnessControl {
  let savedBrightness: Promise<number | null> | null = null;
  let setCallCount = 0;

  return {
    setBrightness: async (brightness) => {
      setCallCount += 1;
      // A failed read must not prevent an alert from brightening the screen.
      savedBrightness ??= Brightness.getBrightnessAsync().catch(() => null);
      await savedBrightness;
      await applyBrightness(brightness);
    },
    restoreBrightness: async () => {
      const initialSetCallCount = setCallCount;
      const brightness = await savedBrightness;
      if (brightness !== null) await Brightness.setBrightnessAsync(brightness);
      // A setBrightness call made during the restore still depends on the saved value.
      if (setCallCount === initialSetCallCount) savedBrightness = null;
    },
  };
}

export function createScreenService(): ScreenService {
  let shouldKeepAwake = false;

  async function applyKeepAwake(): Promise<void> {
    // On Android, activating a held tag is a no-op, even when a recreated activity has lost the
    // window flag. Releasing the tag first makes the activation set the flag again.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (shouldKeepAwake) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  return {
    ...(Platform.OS === 'ios' ? createIosBrightnessControl() : createAndroidBrightnessControl()),
    activateKeepAwake: () => {
      shouldKeepAwake = true;
      return applyKeepAwake();
    },
    deactivateKeepAwake: () => {
      shouldKeepAwake = false;
      return applyKeepAwake();
    },
  };
}
