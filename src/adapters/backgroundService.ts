import { Platform } from 'react-native';

import silence from '../../assets/sounds/silence.wav';
import type { BackgroundService } from '../services/deviceServices';
import { registerBackgroundTask, unregisterBackgroundTask } from './backgroundTask';
import { createForegroundService } from './foregroundService';
import { createLoopPlayer } from './loopPlayer';

/** iOS only. The system suspends an app in the background unless it is playing audio. */
function createSilentPlayback(): BackgroundService {
  let tickListener: (() => void) | undefined;
  const player = createLoopPlayer(silence, () => tickListener?.());

  return {
    startKeepAlive: (onTick) => {
      tickListener = onTick;
      return player.playLoop(1);
    },
    stopKeepAlive: player.stopLoop,
  };
}

export function createBackgroundService(): BackgroundService {
  const keepAlive = Platform.OS === 'ios' ? createSilentPlayback() : createForegroundService();
  let registration: Promise<void> | null = null;

  function registerTaskOnce(): Promise<void> {
    registration ??= registerBackgroundTask().catch((error: unknown) => {
      registration = null;
      throw error;
    });
    return registration;
  }

  return {
    // Both mechanisms start concurrently, so that a failure of one does not prevent the other.
    startKeepAlive: async (onTick) => {
      await Promise.all([keepAlive.startKeepAlive(onTick), registerTaskOnce()]);
    },
    stopKeepAlive: async () => {
      registration = null;
      await Promise.all([keepAlive.stopKeepAlive(), unregisterBackgroundTask()]);
    },
  };
}
