import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  readNotificationPermission,
  requestNotificationPermission,
} from './notificationPermission';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
}));

const { AndroidImportance } = Notifications;

function readPermission(overrides) {
  const permission = { status: 'granted', granted: true, canAskAgain: true, ...overrides };
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  return readNotificationPermission();
}

beforeEach(() => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: AndroidImportance.MAX,
    sound: 'custom',
  });
});

test.each([
  ['granted', { status: 'granted' }],
  ['undetermined', { status: 'undetermined', granted: false }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
])('returns status %s for %j', async (expectedStatus, nativePermission) => {
  expect((await readPermission(nativePermission)).status).toBe(expectedStatus);
});

if (Platform.OS === 'android') {
  test.each([
    [0, 'off'],
    [1, 'off'],
    [2, 'on'],
    [3, 'totalSilence'],
    [4, 'on'],
  ])('maps interruption filter %d to %s', async (interruptionFilter, expectedMode) => {
    const permission = await readPermission({ android: { interruptionFilter } });

    expect(permission.doNotDisturb).toBe(expectedMode);
  });

  test.each([
    { importance: AndroidImportance.NONE, sound: 'custom' },
    { importance: AndroidImportance.LOW, sound: 'custom' },
    { importance: AndroidImportance.MAX, sound: null },
  ])('returns denied when the alarm channel is %j', async (channel) => {
    Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    expect((await readPermission()).status).toBe('denied');
  });

  test('reports critical alerts as not applicable', async () => {
    expect((await readPermission()).criticalAlerts).toBe('notApplicable');
  });
}

if (Platform.OS === 'ios') {
  test.each([
    [true, 'granted'],
    [false, 'denied'],
    [null, 'unsupported'],
  ])('maps allowsCriticalAlerts %s to %s', async (allowsCriticalAlerts, expectedValue) => {
    const permission = await readPermission({ ios: { allowsCriticalAlerts } });

    expect(permission.criticalAlerts).toBe(expectedValue);
  });

  test('returns denied when notification sounds are off', async () => {
    expect((await readPermission({ ios: { allowsSound: false } })).status).toBe('denied');
  });

  test.each([
    [true, { 'com.apple.developer.usernotifications.critical-alerts': true }],
    [false, {}],
  ])('requests allowCriticalAlerts %s with entitlements %j', async (expected, entitlements) => {
    Constants.expoConfig.ios = { entitlements };

    await requestNotificationPermission();

    expect(Notifications.requestPermissionsAsync.mock.lastCall[0].ios).toEqual({
      allowAlert: true,
      allowSound: true,
      allowCriticalAlerts: expected,
    });
  });
}
