import { createAudioPlayer } from 'expo-audio';

import alertTone from '../../assets/sounds/alert_tone.wav';
import type { FakePhone } from '../fakes/fakePhone';

/** A browser refuses playback until the user has interacted with the page. */
function isPlaybackAllowed(): boolean {
  return !('userActivation' in navigator) || navigator.userActivation.hasBeenActive;
}

/** Makes the fake phone's tone audible, scaled by its system volume. */
export function connectTonePlayback(phone: FakePhone): void {
  const player = createAudioPlayer(alertTone);
  player.loop = true;

  phone.subscribe(({ toneVolume, volume }) => {
    if (toneVolume === null) {
      // Pausing a player that is still loading rejects its pending play() call.
      if (player.playing && player.isLoaded) player.pause();
      player.volume = 0;
      return;
    }
    player.volume = toneVolume * (volume ?? 1);
    if (!player.playing && isPlaybackAllowed()) player.play();
  });
}
