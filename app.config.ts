import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.emberwatch.app';
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Matches LaunchScreen, which follows it and has the same background in light and dark. */
const SPLASH = { image: './assets/images/splash-icon.png', backgroundColor: '#7B0A10' };

/** Added by the project template or by a library, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Every backend request carries the device id as a credential, so it must be encrypted. */
function validateBackendUrl(backendUrl: string | undefined): void {
  if (!backendUrl) return;
  const url = URL.canParse(backendUrl) ? new URL(backendUrl) : null;
  const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url?.protocol !== 'https:' && !isLoopback) {
    throw new Error(
      `EXPO_PUBLIC_BACKEND_URL must be an HTTPS or loopback URL, received "${backendUrl}"`,
    );
  }
}

/** Refuses other spellings, which would otherwise produce a build without critical alerts. */
function parseCriticalAlertsFlag(flag: string | undefined): boolean {
  if (flag && flag !== '0' && flag !== '1') {
    throw new Error(`IOS_CRITICAL_ALERTS must be 0 or 1, received "${flag}"`);
  }
  return flag === '1';
}

export default function createAppConfig(): ExpoConfig {
  const { EXPO_PUBLIC_BACKEND_URL, IOS_CRITICAL_ALERTS } = process.env;
  validateBackendUrl(EXPO_PUBLIC_BACKEND_URL);
  const hasCriticalAlerts = parseCriticalAlertsFlag(IOS_CRITICAL_ALERTS);

  return {
    name: 'Emberwatch',
    slug: 'emberwatch',
    scheme: 'emberwatch',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: '#9B1218',
    icon: './assets/images/icon.png',
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        UIBackgroundModes: ['audio'],
        RCTAsyncStorageExcludeFromBackup: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        // Code signing fails with this entitlement unless Apple has granted it to the team.
        ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon-foreground.png',
        backgroundImage: './assets/images/adaptive-icon-background.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      },
      permissions: [
        'android.permission.POST_NOTIFICATIONS',
        // Lets the watchdog notification fire on time in Doze.
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { root: './src/app' }],
      [
        'expo-audio',
        // enableBackgroundPlayback would add an Android media service for lock screen controls.
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      'expo-background-task',
      [
        'expo-notifications',
        {
          icon: './assets/images/notification-icon.png',
          color: '#9B1218',
          sounds: ['./assets/sounds/alert_notification.wav'],
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-splash-screen', { ...SPLASH, imageWidth: 120, dark: SPLASH }],
      './plugins/withForegroundService.ts',
      ['./plugins/withAsyncStorageSize.ts', { sizeMb: 100 }],
    ],
  };
}
