import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { readNotificationPermission } from './notificationPermission';
import { createNotificationService } from './notificationService';

jest.mock('./notificationPermission', () => ({ readNotificationPermission: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = { title: 'Low', body: '65 mg/dL', isAudible: true, snoozeReason: 'low' };
const WATCHDOG_IDS = ['watchdog-first', 'watchdog-repeating'];

let notifications;

function getScheduledRequests() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

async function showAlert(overrides) {
  await notifications.showAlert({ ...ALERT, ...overrides });
  return getScheduledRequests().at(-1);
}

function emitResponse(actionIdentifier, request) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ actionIdentifier, notification: { request } });
}

async function grantCriticalAlerts() {
  readNotificationPermission.mockResolvedValue({ criticalAlerts: 'granted' });
  await notifications.getPermission();
}

beforeEach(() => {
  jest.resetAllMocks();
  readNotificationPermission.mockResolvedValue({ criticalAlerts: 'unsupported' });
  notifications = createNotificationService();
});

describe('alert', () => {
  test('names the sound in the content and the channel in the trigger', async () => {
    expect(await showAlert()).toMatchObject({
      content: { title: 'Low', body: '65 mg/dL', sound: 'alert_notification.wav' },
      trigger: { channelId: 'alarms-v1' },
    });
  });

  test('is time-sensitive without the critical alert permission', async () => {
    expect((await showAlert()).content.interruptionLevel).toBe('timeSensitive');
  });

  test('uses the critical sound with the critical alert permission', async () => {
    await grantCriticalAlerts();

    expect((await showAlert()).content).toMatchObject({
      sound: 'defaultCritical',
      interruptionLevel: 'critical',
    });
  });

  test('has no sound when isAudible is false', async () => {
    await grantCriticalAlerts();

    expect((await showAlert({ isAudible: false })).content.sound).toBe(false);
  });

  test('is replaced and dismissed under one identifier', async () => {
    await showAlert();
    await showAlert({ title: 'Urgent low' });
    await notifications.dismissAlert();

    expect(getScheduledRequests().map((request) => request.identifier)).toEqual(['alert', 'alert']);
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('alert');
  });

  test('is scheduled synchronously, so that dismissAlert cannot overtake it', () => {
    notifications.showAlert(ALERT);

    expect(getScheduledRequests()).toHaveLength(1);
  });

  test('is presented with sound in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });
});

describe('Snooze action', () => {
  test('belongs to the alert category and does not open the app', async () => {
    const { content } = await showAlert();

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [{ identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: false } }],
    );
  });

  test('is omitted when snoozeReason is null', async () => {
    expect((await showAlert({ snoozeReason: null })).content.categoryIdentifier).toBeUndefined();
  });

  test('passes the reason of the tapped notification to the listener', async () => {
    const listener = jest.fn();
    notifications.subscribeToSnooze(listener);
    const earlierRequest = await showAlert({ snoozeReason: 'low' });
    await showAlert({ snoozeReason: 'urgentLow' });

    emitResponse('snooze', earlierRequest);

    expect(listener.mock.calls).toEqual([['low']]);
  });

  test.each([
    'expo.modules.notifications.actions.DEFAULT',
    'com.apple.UNNotificationDismissActionIdentifier',
  ])('is not triggered by action %s', async (actionIdentifier) => {
    const listener = jest.fn();
    notifications.subscribeToSnooze(listener);

    emitResponse(actionIdentifier, await showAlert());

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('watchdog', () => {
  test('fires after 180 s and repeats every 300 s', async () => {
    await notifications.scheduleWatchdog();

    expect(getScheduledRequests().map((request) => request.trigger)).toEqual([
      { type: 'timeInterval', seconds: 180, repeats: false, channelId: 'alarms-v1' },
      { type: 'timeInterval', seconds: 300, repeats: true, channelId: 'alarms-v1' },
    ]);
  });

  test('is sticky and audible', async () => {
    await notifications.scheduleWatchdog();

    expect(getScheduledRequests()[1].content).toMatchObject({
      title: 'Monitoring stopped',
      sticky: true,
      sound: 'alert_notification.wav',
    });
  });

  test('is scheduled synchronously under fixed identifiers', () => {
    notifications.scheduleWatchdog();

    expect(getScheduledRequests().map((request) => request.identifier)).toEqual(WATCHDOG_IDS);
  });

  test('is unscheduled by cancelWatchdog', async () => {
    await notifications.cancelWatchdog();

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual(WATCHDOG_IDS);
  });

  test.each(['scheduleWatchdog', 'cancelWatchdog'])('is dismissed by %s', async (methodName) => {
    await notifications[methodName]();

    expect(Notifications.dismissNotificationAsync.mock.calls.flat()).toEqual(WATCHDOG_IDS);
  });
});

if (Platform.OS === 'android') {
  test('creates the channel with alarm usage', () => {
    expect(Notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
      'alarms-v1',
      {
        importance: Notifications.AndroidImportance.MAX,
        sound: 'alert_notification.wav',
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      },
    ]);
  });
}
