import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  AlertNotification,
  NotificationPermission,
  NotificationService,
  Unsubscribe,
} from '../services/deviceServices';
import { ALARM_CHANNEL_ID, createAlarmChannel, NOTIFICATION_SOUND } from './notificationChannel';
import {
  readNotificationPermission,
  requestNotificationPermission,
} from './notificationPermission';

const ALERT_ID = 'alert';
const SNOOZE_CATEGORY_ID = 'snoozableAlert';
const SNOOZE_ACTION_ID = 'snooze';

/** The first fires after three missed polls; the second repeats until the app runs again. */
const WATCHDOGS = [
  { identifier: 'watchdog-first', seconds: 180, repeats: false },
  { identifier: 'watchdog-repeating', seconds: 300, repeats: true },
];

function createDeliveryOptions(
  isAudible: boolean,
  allowsCriticalAlerts: boolean,
): Notifications.NotificationContentInput {
  const priority = Notifications.AndroidNotificationPriority.MAX;
  // Only defaultCritical passes the iOS mute switch. timeSensitive passes Focus alone.
  if (isAudible && allowsCriticalAlerts) {
    return { priority, sound: 'defaultCritical', interruptionLevel: 'critical' };
  }
  // On Android, content.sound decides whether the channel's sound plays.
  return { priority, sound: isAudible && NOTIFICATION_SOUND, interruptionLevel: 'timeSensitive' };
}

async function createSnoozeCategory(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(SNOOZE_CATEGORY_ID, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: 'Snooze',
      options: { opensAppToForeground: false },
    },
  ]);
}

/** A response from before the subscription is not replayed, as it could silence a later alert. */
function subscribeToSnooze(listener: (snoozeReason: string) => void): Unsubscribe {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    const snoozeReason = response.notification.request.content.data?.snoozeReason;
    if (response.actionIdentifier === SNOOZE_ACTION_ID && typeof snoozeReason === 'string') {
      listener(snoozeReason);
    }
  });
  return () => subscription.remove();
}

async function cancelWatchdog(): Promise<void> {
  await Promise.all(
    WATCHDOGS.flatMap(({ identifier }) => [
      Notifications.cancelScheduledNotificationAsync(identifier),
      Notifications.dismissNotificationAsync(identifier),
    ]),
  );
}

export function createNotificationService(): NotificationService {
  // Cached so that showAlert and scheduleWatchdog await nothing before their native call. Otherwise
  // a later dismissAlert or cancelWatchdog could overtake them.
  let allowsCriticalAlerts = false;

  async function getPermission(): Promise<NotificationPermission> {
    const permission = await readNotificationPermission();
    allowsCriticalAlerts = permission.criticalAlerts === 'granted';
    return permission;
  }

  async function showAlert(notification: AlertNotification): Promise<void> {
    const { title, body, isAudible, snoozeReason } = notification;
    const snoozeOptions =
      snoozeReason === null
        ? {}
        : { categoryIdentifier: SNOOZE_CATEGORY_ID, data: { snoozeReason } };
    await Notifications.scheduleNotificationAsync({
      identifier: ALERT_ID,
      content: {
        title,
        body,
        ...createDeliveryOptions(isAudible, allowsCriticalAlerts),
        ...snoozeOptions,
      },
      trigger: { channelId: ALARM_CHANNEL_ID },
    });
  }

  async function scheduleWatchdog(): Promise<void> {
    const content = {
      title: 'Monitoring stopped',
      body: 'Emberwatch can’t wake you right now. Open it to carry on.',
      sticky: true,
      ...createDeliveryOptions(true, allowsCriticalAlerts),
    };
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    await Promise.all(
      WATCHDOGS.flatMap(({ identifier, seconds, repeats }) => [
        // Monitoring is running again, so a delivered watchdog notification is out of date.
        Notifications.dismissNotificationAsync(identifier),
        Notifications.scheduleNotificationAsync({
          identifier,
          content,
          trigger: { type, seconds, repeats, channelId: ALARM_CHANNEL_ID },
        }),
      ]),
    );
  }

  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  Promise.all([
    Platform.OS === 'android' && createAlarmChannel(),
    createSnoozeCategory(),
    getPermission(),
  ]).catch((error: unknown) => console.error('Notification setup failed', error));

  return {
    getPermission,
    requestPermission: async () => {
      await requestNotificationPermission();
      return getPermission();
    },
    showAlert,
    dismissAlert: () => Notifications.dismissNotificationAsync(ALERT_ID),
    scheduleWatchdog,
    cancelWatchdog,
    subscribeToSnooze,
  };
}
