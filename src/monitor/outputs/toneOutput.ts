import { SECOND_MS } from '../../domain/time/durations';
import type { AudioService } from '../../services/deviceServices';
import { attemptCall, callWithFallback } from '../guardedCalls';
import { createSyncedOutput } from './syncedOutput';

const PLAYBACK_START_TIMEOUT_MS = 2 * SECOND_MS;

interface ToneOutput {
  /** Plays the tone at `volume`, restarting an interrupted player. A `volume` of 0 stops it. */
  setVolume: (volume: number, now: number) => void;
  /** Returns true when playback was rejected, or is unconfirmed after the start timeout. */
  isFailing: (now: number) => boolean;
}

export function createToneOutput(audio: AudioService): ToneOutput {
  let unconfirmedSince: number | null = null;
  let wasRejected = false;

  function isPlaying(): boolean {
    return callWithFallback(() => audio.isTonePlaying(), false);
  }

  async function playTone(volume: number): Promise<void> {
    wasRejected = !(await attemptCall(() => audio.playTone(volume)));
    if (!wasRejected && isPlaying()) unconfirmedSince = null;
  }

  const player = createSyncedOutput<number>(
    (volume) => (volume > 0 ? playTone(volume) : audio.stopTone()),
    0,
  );

  return {
    setVolume: (volume, now) => {
      if (volume > 0) {
        unconfirmedSince ??= now;
        player.invalidateValue();
      } else {
        unconfirmedSince = null;
        wasRejected = false;
        if (isPlaying()) player.invalidateValue();
      }
      player.setValue(volume);
    },
    isFailing: (now) =>
      unconfirmedSince !== null &&
      (wasRejected || Math.abs(now - unconfirmedSince) >= PLAYBACK_START_TIMEOUT_MS),
  };
}
