import * as Notifications from 'expo-notifications';

/** Android fixes a channel's sound when it is created: change the id together with its settings. */
export const ALARM_CHANNEL_ID = 'alarms-v1';
/** Bundled by the expo-notifications config plugin. */
export const NOTIFICATION_SOUND = 'alert_notification.wav';

/** Android only. Alarm usage plays on the alarm stream, whatever the ringer mode. */
export async function createAlarmChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: 'Alarms',
    description: 'Glucose alerts, and a warning if monitoring stops.',
    importance: Notifications.AndroidImportance.MAX,
    sound: NOTIFICATION_SOUND,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
  });
}

/** Android only. Returns true when the user has blocked the channel or made it silent. */
export async function isAlarmChannelSilenced(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL_ID);
  if (channel === null) return false;
  return channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null;
}
