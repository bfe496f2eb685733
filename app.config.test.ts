import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import createAppConfig from './app.config';

const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';

/** Returns the native project files as the config plugins would write them. */
function introspectNativeConfig(criticalAlertsFlag) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        IOS_CRITICAL_ALERTS: criticalAlertsFlag,
      },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['0', undefined],
  ['1', true],
])('native config with IOS_CRITICAL_ALERTS=%s', (criticalAlertsFlag, expectedEntitlement) => {
  let android;
  let ios;
  let application;

  function getPermissions({ isBlocked }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  beforeAll(() => {
    ({ android, ios } = introspectNativeConfig(criticalAlertsFlag));
    [application] = android.manifest.manifest.application;
  });

  test('requests only the expected Android permissions', () => {
    expect(getPermissions({ isBlocked: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each(['RECORD_AUDIO', 'WRITE_SETTINGS'])('blocks %s', (permission) => {
    expect(getPermissions({ isBlocked: true })).toContain(permission);
  });

  test('declares one service, with the specialUse type and its subtype', () => {
    expect(application.service).toMatchObject([
      {
        $: {
          'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
          'android:foregroundServiceType': 'specialUse',
          'android:exported': 'false',
        },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
      },
    ]);
  });

  test('declares the icon resource that the foreground service uses', () => {
    const resources = application['meta-data'].map(({ $ }) => $['android:resource']);

    expect(resources).toContain('@drawable/notification_icon');
  });

  test('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('disables over-the-air updates', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('raises the AsyncStorage size limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
  });

  test('declares the iOS background modes for audio and the periodic task', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: ['audio', 'fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])('omits %s', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  test('refuses cleartext HTTP on iOS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('has the time-sensitive entitlement', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test(`sets the critical alerts entitlement to ${expectedEntitlement}`, () => {
    expect(ios.entitlements[CRITICAL_ALERTS_ENTITLEMENT]).toBe(expectedEntitlement);
  });
});

describe('build variables', () => {
  test.each([
    undefined,
    '',
    'https://household.example.org',
    'http://localhost:3000',
    'http://127.0.0.1:3000',
    'http://[::1]:3000',
  ])('accepts EXPO_PUBLIC_BACKEND_URL=%s', (backendUrl) => {
    jest.replaceProperty(process, 'env', { EXPO_PUBLIC_BACKEND_URL: backendUrl });

    expect(createAppConfig).not.toThrow();
  });

  test.each([
    'http://household.example.org',
    'http://localhost.example.org',
    'household.example.org',
    'ftp://localhost',
  ])('refuses EXPO_PUBLIC_BACKEND_URL=%s', (backendUrl) => {
    jest.replaceProperty(process, 'env', { EXPO_PUBLIC_BACKEND_URL: backendUrl });

    expect(createAppConfig).toThrow('EXPO_PUBLIC_BACKEND_URL must be an HTTPS or loopback URL');
  });

  test('refuses IOS_CRITICAL_ALERTS=true', () => {
    jest.replaceProperty(process, 'env', { IOS_CRITICAL_ALERTS: 'true' });

    expect(createAppConfig).toThrow('IOS_CRITICAL_ALERTS must be 0 or 1, received "true"');
  });

  test('omits the critical alerts entitlement by default', () => {
    jest.replaceProperty(process, 'env', {});

    expect(createAppConfig().ios.entitlements[CRITICAL_ALERTS_ENTITLEMENT]).toBeUndefined();
  });
});

test('names only asset files that exist', () => {
  const assetPaths = JSON.stringify(createAppConfig()).match(/\.\/assets\/[^"]+/g);

  expect(assetPaths.filter((assetPath) => !existsSync(`${__dirname}/${assetPath}`))).toEqual([]);
});
