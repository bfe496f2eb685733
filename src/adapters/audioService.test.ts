import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createMockAudioPlayer } from '../../dev/testing/mockAudioPlayer';
import { createAudioService } from './audioService';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native-volume-manager', () => ({}));

let player;
let audio;

beforeEach(() => {
  jest.resetAllMocks();
  player = createMockAudioPlayer();
  createAudioPlayer.mockReturnValueOnce(player).mockImplementation(createMockAudioPlayer);
  audio = createAudioService();
});

test('loads the volume manager before any audio mode is set', () => {
  const loadVolumeManager = jest.fn(() => ({}));
  jest.resetModules();
  jest.doMock('react-native-volume-manager', loadVolumeManager);

  jest.requireActual('./audioService');

  expect(loadVolumeManager).toHaveBeenCalledTimes(1);
});

test('loops the tone at the requested volume', async () => {
  await audio.playTone(0.1);

  expect(player).toMatchObject({ playing: true, loop: true, volume: 0.1 });
});

test('sets the three audio mode fields together', async () => {
  await audio.playTone(1);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('keeps the audio session active when the tone stops', async () => {
  await audio.playTone(1);

  expect(createAudioPlayer.mock.calls[0][1]).toMatchObject({ keepAudioSessionActive: true });
});

test('changes the volume of a playing tone without restarting it', async () => {
  await audio.playTone(0.1);

  await audio.playTone(0.55);

  expect(player.volume).toBe(0.55);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('reports an interrupted tone as not playing', async () => {
  await audio.playTone(1);

  player.emitStatus({ playing: false });

  expect(audio.isTonePlaying()).toBe(false);
});

test('restarts an interrupted tone on the next call', async () => {
  await audio.playTone(1);
  player.emitStatus({ playing: false });

  await audio.playTone(1);

  expect(audio.isTonePlaying()).toBe(true);
});

test('rejects when play throws', async () => {
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await expect(audio.playTone(1)).rejects.toThrow('Session activation failed');
});

test('starts the tone while setAudioModeAsync hangs', () => {
  setAudioModeAsync.mockReturnValue(new Promise(() => {}));

  audio.playTone(1);

  expect(audio.isTonePlaying()).toBe(true);
});

test('retries a rejected audio mode although the tone is playing', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('setCategory failed'));
  await expect(audio.playTone(1)).rejects.toThrow('setCategory failed');

  await audio.playTone(1);

  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('replaces a player that reported an error', async () => {
  await audio.playTone(1);
  player.emitStatus({ playing: false, error: 'Decoder failed' });
  await expect(audio.playTone(1)).rejects.toThrow('Decoder failed');

  await audio.playTone(1);

  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
  expect(audio.isTonePlaying()).toBe(true);
});

test('releases the player on stop, so that the system cannot resume it', async () => {
  await audio.playTone(1);

  await audio.stopTone();

  expect(player.playing).toBe(false);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('stays silent when stopTone follows a pending playTone', async () => {
  await Promise.all([audio.playTone(1), audio.stopTone()]);

  expect(player.playing).toBe(false);
});
