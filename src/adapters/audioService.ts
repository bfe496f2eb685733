import alertTone from '../../assets/sounds/alert_tone.wav';
import type { AudioService } from '../services/deviceServices';
import { createLoopPlayer } from './loopPlayer';

export function createAudioService(): AudioService {
  const player = createLoopPlayer(alertTone);
  return { playTone: player.playLoop, stopTone: player.stopLoop, isTonePlaying: player.isPlaying };
}
