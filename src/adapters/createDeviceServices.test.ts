import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Audio from 'expo-audio';
import * as BackgroundTask from 'expo-background-task';
import * as Brightness from 'expo-brightness';
import * as KeepAwake from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { VolumeManager } from 'react-native-volume-manager';

import { createFakeGlucoseSourceClient } from '../../dev/fakes/fakeGlucoseSourceClient';
import { createMockAudioPlayer } from '../../dev/testing/mockAudioPlayer';
import { advanceSeconds, installFakeTimers } from '../../dev/testing/monitorHarness';
import { parseTrace } from '../../dev/testing/parseTrace';
import { createRuntime } from '../runtime/createRuntime';
import { createDeviceServices } from './createDeviceServices';

function mockFunctions(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => undefined)]));
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => mockFunctions('createAudioPlayer', 'setAudioModeAsync'));
jest.mock('expo-background-task', () => mockFunctions('registerTaskAsync', 'unregisterTaskAsync'));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  addBatteryLevelListener: () => ({ remove: jest.fn() }),
  addBatteryStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-brightness', () =>
  mockFunctions('getBrightnessAsync', 'setBrightnessAsync', 'restoreSystemBrightnessAsync'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => mockFunctions('activateKeepAwakeAsync', 'deactivateKeepAwake'));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...mockFunctions('scheduleNotificationAsync', 'cancelScheduledNotificationAsync'),
  ...mockFunctions('dismissNotificationAsync', 'setNotificationHandler'),
  ...mockFunctions('setNotificationCategoryAsync', 'setNotificationChannelAsync'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: 'granted' }),
  PermissionStatus: { GRANTED: 'granted' },
}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-background-actions', () => mockFunctions('start', 'stop'));
jest.mock('react-native-volume-manager', () => ({
  RINGER_MODE: { silent: 0, vibrate: 1, normal: 2 },
  VolumeManager: {
    ...mockFunctions('getVolume', 'setVolume', 'getRingerMode'),
    ...mockFunctions('addVolumeListener', 'addRingerListener'),
  },
}));

const IS_IOS = Platform.OS === 'ios';
const INITIAL_VOLUME = 0.2;
const INITIAL_BRIGHTNESS = 0.7;

let players;
let systemVolume;
let source;
let runtime;

/** Counts the calls to the modules that the monitor drives. Property access is not counted. */
function countNativeCalls() {
  const modules = [Audio, BackgroundTask, Brightness, KeepAwake, Notifications, VolumeManager];
  return [...modules, BackgroundActions, ...players]
    .flatMap((module) => Object.values(module))
    .filter(jest.isMockFunction)
    .reduce((callCount, { mock }) => callCount + mock.calls.length, 0);
}

/** Runs the timers. As on a phone, each playing player also emits one status a second. */
async function runSeconds(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    await advanceSeconds(1);
    players.filter(({ playing }) => playing).forEach((player) => player.emitStatus({}));
  }
  await advanceSeconds(0);
}

async function countNativeCallsDuring(seconds) {
  const initialCount = countNativeCalls();
  await runSeconds(seconds);
  return countNativeCalls() - initialCount;
}

function getRequests(identifier) {
  return Notifications.scheduleNotificationAsync.mock.calls
    .map(([request]) => request)
    .filter((request) => request.identifier === identifier);
}

async function raiseUrgentLow() {
  source.readings = parseTrace('50@0', Date.now());
  await runtime.monitor.refreshReadings();
  await runSeconds(1);
}

async function pressSnoozeAction() {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ actionIdentifier: 'snooze', notification: { request: getRequests('alert').at(-1) } });
  await runSeconds(1);
}

installFakeTimers();

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  players = [];
  systemVolume = INITIAL_VOLUME;
  Audio.createAudioPlayer.mockImplementation(() => {
    players.push(createMockAudioPlayer());
    return players.at(-1);
  });
  BackgroundActions.start.mockImplementation(async (runTask) => void runTask());
  Brightness.getBrightnessAsync.mockResolvedValue(INITIAL_BRIGHTNESS);
  VolumeManager.getVolume.mockImplementation(async () => ({ volume: systemVolume }));
  VolumeManager.setVolume.mockImplementation(async (volume) => {
    systemVolume = volume;
    VolumeManager.addVolumeListener.mock.calls.forEach(([listener]) => listener({ volume }));
  });

  source = createFakeGlucoseSourceClient(parseTrace('120@-1', Date.now()));
  runtime = createRuntime({ ...createDeviceServices(), glucoseSource: source, household: null });
  await runtime.loaded;
  const { saveSource } = runtime.stores.settings.getState();
  await saveSource({ kind: 'standard', url: 'https://source.example/readings' }, '');
  runtime.monitor.startNight([]);
  await runSeconds(2);
});

afterEach(async () => {
  runtime.stopRuntime();
  await AsyncStorage.clear();
});

describe('a quiet night', () => {
  test('dims the screen and keeps it awake', () => {
    expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[0.01]]);
    expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  test('starts each background mechanism once', async () => {
    await runSeconds(120);

    expect(IS_IOS ? players[0].play : BackgroundActions.start).toHaveBeenCalledTimes(1);
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(1);
  });

  test('makes only the four watchdog calls in a minute', async () => {
    expect(await countNativeCallsDuring(60)).toBe(4);
    expect(getRequests('watchdog-repeating')).toHaveLength(2);
  });
});

describe('an urgent low', () => {
  beforeEach(raiseUrgentLow);

  test('brightens the screen', () => {
    expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  });

  test('raises the system volume once', async () => {
    await runSeconds(60);

    expect(VolumeManager.setVolume.mock.calls).toEqual([[0.6, expect.anything()]]);
  });

  test('ramps one player to full volume without restarting it', async () => {
    await runSeconds(60);

    expect(players.at(-1)).toMatchObject({ playing: true, loop: true, volume: 1 });
    expect(players.at(-1).play).toHaveBeenCalledTimes(1);
  });

  test('shows one silent notification', async () => {
    await runSeconds(60);

    expect(getRequests('alert')).toMatchObject([
      { content: { title: 'Urgent low', sound: false } },
    ]);
  });

  test('makes at most two native calls a second', async () => {
    expect(await countNativeCallsDuring(30)).toBeLessThanOrEqual(2 * 30);
  });

  test('is silenced by the Snooze action, which restores the night settings', async () => {
    await pressSnoozeAction();

    expect(players.at(-1).release).toHaveBeenCalledTimes(1);
    expect(systemVolume).toBe(INITIAL_VOLUME);
    expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.01);
    expect(Notifications.dismissNotificationAsync).toHaveBeenLastCalledWith('alert');
  });
});

describe('End night after a snoozed urgent low', () => {
  beforeEach(async () => {
    await raiseUrgentLow();
    await pressSnoozeAction();
    jest.clearAllMocks();
    runtime.monitor.endNight();
    await runSeconds(1);
  });

  test('restores the screen', () => {
    const restoreCalls = IS_IOS
      ? Brightness.setBrightnessAsync.mock.calls
      : Brightness.restoreSystemBrightnessAsync.mock.calls;

    expect(restoreCalls).toEqual(IS_IOS ? [[INITIAL_BRIGHTNESS]] : [[]]);
    expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
    expect(KeepAwake.activateKeepAwakeAsync).not.toHaveBeenCalled();
  });

  test('stops each background mechanism', () => {
    expect(IS_IOS ? players[0].release : BackgroundActions.stop).toHaveBeenCalledTimes(1);
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
  });

  test('cancels the watchdog', () => {
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
      ['watchdog-first'],
      ['watchdog-repeating'],
    ]);
  });

  test('is followed by no native call', async () => {
    expect(await countNativeCallsDuring(120)).toBe(0);
  });
});
