import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { createMockAudioPlayer } from '../../dev/testing/mockAudioPlayer';
import { createBackgroundService } from './backgroundService';
import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-volume-manager', () => ({}));

const onTick = jest.fn();
let player;
let background;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  player = createMockAudioPlayer();
  createAudioPlayer.mockReturnValue(player);
  registerTaskAsync.mockResolvedValue();
  background = createBackgroundService();
});

describe('periodic task', () => {
  test('is registered once, under the name that was defined', async () => {
    defineBackgroundTask(jest.fn(), createFakeDeviceServices().lifecycle);
    const [taskName] = defineTask.mock.calls[0];

    await background.startKeepAlive(onTick);
    await background.startKeepAlive(onTick);

    expect(registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 15 }]]);
  });

  test('is registered again after a rejection', async () => {
    registerTaskAsync.mockRejectedValueOnce(new Error('Scheduler unavailable'));
    await expect(background.startKeepAlive(onTick)).rejects.toThrow('Scheduler unavailable');

    await background.startKeepAlive(onTick);

    expect(registerTaskAsync).toHaveBeenCalledTimes(2);
  });

  test('does not delay the primary mechanism while registration hangs', () => {
    registerTaskAsync.mockReturnValue(new Promise(() => {}));

    background.startKeepAlive(onTick);

    expect(Platform.OS === 'ios' ? player.play : BackgroundActions.start).toHaveBeenCalled();
  });

  test('is unregistered on stop, including one left by a previous process', async () => {
    await background.stopKeepAlive();

    expect(unregisterTaskAsync).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'ios') {
  describe('silent playback', () => {
    test('loops from start', async () => {
      await background.startKeepAlive(onTick);

      expect(player).toMatchObject({ playing: true, loop: true });
    });

    test('restarts after an interruption', async () => {
      await background.startKeepAlive(onTick);
      player.emitStatus({ playing: false });

      await background.startKeepAlive(onTick);

      expect(player.playing).toBe(true);
    });

    test('calls onTick for each status event during playback', async () => {
      await background.startKeepAlive(onTick);

      player.emitStatus({ playing: true });
      player.emitStatus({ playing: true });

      expect(onTick).toHaveBeenCalledTimes(2);
    });

    test('calls onTick once for repeated paused events', async () => {
      await background.startKeepAlive(onTick);
      player.emitStatus({ playing: true });
      onTick.mockClear();

      player.emitStatus({ playing: false });
      player.emitStatus({ playing: false });

      expect(onTick).toHaveBeenCalledTimes(1);
    });

    // Each play() registers a new time observer, whose status event is another tick.
    test('is not played again while the audio mode is pending', () => {
      setAudioModeAsync.mockReturnValue(new Promise(() => {}));
      const handleTick = () => void background.startKeepAlive(handleTick);
      handleTick();

      player.emitStatus({ playing: true });

      expect(player.play).toHaveBeenCalledTimes(1);
    });

    test('ends on stop', async () => {
      await background.startKeepAlive(onTick);

      await background.stopKeepAlive();

      expect(player.playing).toBe(false);
    });
  });
}

if (Platform.OS === 'android') {
  describe('foreground service', () => {
    function runHeadlessTask() {
      const [task] = BackgroundActions.start.mock.calls[0];
      return task();
    }

    test('starts with the specialUse type and the generated icon', async () => {
      await background.startKeepAlive(onTick);

      expect(BackgroundActions.start.mock.calls[0][1]).toMatchObject({
        foregroundServiceType: ['specialUse'],
        taskIcon: { name: 'notification_icon', type: 'drawable' },
      });
    });

    test('starts once for concurrent calls', async () => {
      await Promise.all([background.startKeepAlive(onTick), background.startKeepAlive(onTick)]);

      expect(BackgroundActions.start).toHaveBeenCalledTimes(1);
    });

    test('is not restarted while its task runs', async () => {
      await background.startKeepAlive(onTick);
      runHeadlessTask();
      jest.advanceTimersByTime(60_000);

      await background.startKeepAlive(onTick);

      expect(BackgroundActions.start).toHaveBeenCalledTimes(1);
    });

    test('is restarted when its task has not started within 10 s', async () => {
      await background.startKeepAlive(onTick);
      jest.advanceTimersByTime(10_000);

      await background.startKeepAlive(onTick);

      expect(BackgroundActions.start).toHaveBeenCalledTimes(2);
    });

    test('starts on the next call after Android refused it in the background', async () => {
      BackgroundActions.start.mockRejectedValueOnce(new Error('Start not allowed'));
      await expect(background.startKeepAlive(onTick)).rejects.toThrow('Start not allowed');

      await background.startKeepAlive(onTick);

      expect(BackgroundActions.start).toHaveBeenCalledTimes(2);
    });

    test('starts for the next night when the previous task started after stop', async () => {
      await background.startKeepAlive(onTick);
      await background.stopKeepAlive();
      runHeadlessTask();

      await background.startKeepAlive(onTick);

      expect(BackgroundActions.start).toHaveBeenCalledTimes(2);
    });

    test('is stopped explicitly, with its task left pending', async () => {
      const onTaskEnd = jest.fn();
      await background.startKeepAlive(onTick);
      runHeadlessTask().then(onTaskEnd);

      await background.stopKeepAlive();
      await jest.runAllTimersAsync();

      expect(BackgroundActions.stop).toHaveBeenCalledTimes(1);
      expect(onTaskEnd).not.toHaveBeenCalled();
    });
  });
}
