import { createDeviceStatus, evaluateRow } from '../../../dev/testing/checklistFactories';

describe('notifications row', () => {
  test.each([
    ['granted', 'notApplicable', 'pass', null],
    ['granted', 'granted', 'pass', null],
    ['granted', 'unsupported', 'warn', 'openAppSettings'],
    ['granted', 'denied', 'fail', 'openAppSettings'],
    ['denied', 'notApplicable', 'fail', 'openAppSettings'],
    ['denied', 'unsupported', 'fail', 'openAppSettings'],
    ['undetermined', 'notApplicable', 'fail', 'requestPermission'],
    ['undetermined', 'denied', 'fail', 'requestPermission'],
  ])(
    'with permission %s and critical alerts %s returns %s',
    (permissionStatus, criticalAlerts, status, fixAction) => {
      const device = createDeviceStatus({
        notificationPermission: { status: permissionStatus, criticalAlerts, doNotDisturb: 'off' },
      });

      expect(evaluateRow('notifications', { device })).toMatchObject({ status, fixAction });
    },
  );

  test('warns when the permission is unknown', () => {
    const device = createDeviceStatus({ notificationPermission: null });

    expect(evaluateRow('notifications', { device }).status).toBe('warn');
  });
});

describe('background row', () => {
  test.each([
    ['exempt', 'pass', null],
    ['notExempt', 'warn', 'openBatterySettings'],
    [null, 'warn', 'openBatterySettings'],
  ])('with exemption %s returns %s', (backgroundExemption, status, fixAction) => {
    const device = createDeviceStatus({ backgroundExemption });

    expect(evaluateRow('background', { device })).toMatchObject({ status, fixAction });
  });

  test('is hidden on a platform without battery optimization', () => {
    const device = createDeviceStatus({ backgroundExemption: 'notApplicable' });

    expect(evaluateRow('background', { device })).toBeUndefined();
  });
});
