// On iOS, loading this module sets the audio session to Ambient, which the mute switch silences.
// It must therefore load before the first setAudioModeAsync call.
import 'react-native-volume-manager';

import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { SECOND_MS } from '../domain/time/durations';

interface LoopPlayer {
  /** Applies `volume` and starts playback unless it is running. */
  playLoop: (volume: number) => Promise<void>;
  stopLoop: () => Promise<void>;
  isPlaying: () => boolean;
}

/** An omitted field resets, and any other interruptionMode lets another app pause playback. */
function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
}

/** Calls `action` at once and converts its exception into a rejection. Player methods can throw. */
function callAsPromise(action: () => void): Promise<void> {
  return new Promise((resolve) => {
    action();
    resolve();
  });
}

/** Loops `assetId`. `onStatusUpdate` runs each second during playback, and once when it pauses. */
export function createLoopPlayer(assetId: number, onStatusUpdate?: () => void): LoopPlayer {
  let player: AudioPlayer | null = null;
  let playbackError: string | null = null;
  let isAudioModeApplied = false;

  function createNativePlayer(): AudioPlayer {
    const nativePlayer = createAudioPlayer(assetId, {
      keepAudioSessionActive: true,
      updateInterval: SECOND_MS,
    });
    let wasPlaying = false;
    nativePlayer.loop = true;
    nativePlayer.addListener('playbackStatusUpdate', ({ playing, error }) => {
      if (nativePlayer !== player) return;
      playbackError ??= error;
      // A failed play() also emits a status, so forwarding each paused one could loop indefinitely.
      const shouldNotify = playing || wasPlaying;
      wasPlaying = playing;
      if (shouldNotify) onStatusUpdate?.();
    });
    return nativePlayer;
  }

  /** The end of a call or a headset button can resume a player that is only paused. */
  function releasePlayer(): void {
    const stoppedPlayer = player;
    player = null;
    playbackError = null;
    stoppedPlayer?.pause();
    stoppedPlayer?.remove();
    stoppedPlayer?.release();
  }

  async function playLoop(volume: number): Promise<void> {
    if (playbackError !== null) {
      // A native player does not recover from an error, so the next call creates a new one.
      const message = `Playback of asset ${assetId} failed: ${playbackError}`;
      releasePlayer();
      throw new Error(message);
    }
    const activePlayer = (player ??= createNativePlayer());
    activePlayer.volume = volume;
    const isPlaying = activePlayer.playing;
    if (isPlaying && isAudioModeApplied) return;

    // Playback does not wait for applyAudioMode, so a slow call can neither delay the sound nor
    // start it after stopLoop. A playing player is not played again: on iOS that can emit a status,
    // whose tick calls this function.
    isAudioModeApplied = false;
    await Promise.all([applyAudioMode(), isPlaying || callAsPromise(() => activePlayer.play())]);
    isAudioModeApplied = true;
  }

  return {
    playLoop,
    stopLoop: () => callAsPromise(releasePlayer),
    isPlaying: () => player?.playing ?? false,
  };
}
