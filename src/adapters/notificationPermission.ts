import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '../services/deviceServices';
import { isAlarmChannelSilenced } from './notificationChannel';

const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';

/** Keyed by android.app.NotificationManager.INTERRUPTION_FILTER_*: PRIORITY, NONE and ALARMS. */
const DO_NOT_DISTURB_BY_FILTER: Partial<Record<number, NotificationPermission['doNotDisturb']>> = {
  2: 'on',
  3: 'totalSilence',
  4: 'on',
};

type NativePermission = Notifications.NotificationPermissionsStatus;

async function getStatus(permission: NativePermission): Promise<NotificationPermission['status']> {
  // `granted` alone is not enough: Android reports it as true while notifications are switched off.
  if (permission.status !== Notifications.PermissionStatus.GRANTED) {
    // Android 13 and later report `denied` before the first request.
    return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
  }
  // A notification that cannot sound is no backup for the alarm.
  const isSilenced =
    Platform.OS === 'ios' ? permission.ios?.allowsSound === false : await isAlarmChannelSilenced();
  return isSilenced ? 'denied' : 'granted';
}

function getCriticalAlerts(permission: NativePermission): NotificationPermission['criticalAlerts'] {
  if (Platform.OS !== 'ios') return 'notApplicable';
  const allowsCriticalAlerts = permission.ios?.allowsCriticalAlerts ?? null;
  if (allowsCriticalAlerts === null) return 'unsupported';
  return allowsCriticalAlerts ? 'granted' : 'denied';
}

export async function readNotificationPermission(): Promise<NotificationPermission> {
  const permission = await Notifications.getPermissionsAsync();
  return {
    status: await getStatus(permission),
    criticalAlerts: getCriticalAlerts(permission),
    doNotDisturb: DO_NOT_DISTURB_BY_FILTER[permission.android?.interruptionFilter ?? 0] ?? 'off',
  };
}

export async function requestNotificationPermission(): Promise<void> {
  const entitlements = Constants.expoConfig?.ios?.entitlements;
  await Notifications.requestPermissionsAsync({
    android: {},
    ios: {
      allowAlert: true,
      allowSound: true,
      allowCriticalAlerts: entitlements?.[CRITICAL_ALERTS_ENTITLEMENT] === true,
    },
  });
}
