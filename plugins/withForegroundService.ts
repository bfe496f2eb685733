import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Merged with the library's own declaration of the service, which has no type. */
const SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value':
          'Overnight glucose alarm: checks for new readings every minute, from when the carer starts a night until they end it, and sounds an alarm for a dangerous level.',
      },
    },
  ],
} as const;

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  // The headless task holds a partial wake lock.
  'android.permission.WAKE_LOCK',
];

/** Declares the react-native-background-actions service with the type specialUse. */
const withForegroundService: ConfigPlugin = (config) =>
  withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    (manifestConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        manifestConfig.modResults,
      );
      const otherServices = (application.service ?? []).filter(
        (service) => service.$['android:name'] !== SERVICE_NAME,
      );
      application.service = [...otherServices, SERVICE];
      return manifestConfig;
    },
  );

export default withForegroundService;
