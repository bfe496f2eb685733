import { GRANTED_PERMISSION } from '../../../dev/fakes/fakePhone';
import { createDeviceStatus, evaluateRow } from '../../../dev/testing/checklistFactories';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { createSoundConfirmation } from './confirmations';

describe('silent mode row', () => {
  function createDevice(ringerMode, doNotDisturb) {
    const notificationPermission = doNotDisturb && { ...GRANTED_PERMISSION, doNotDisturb };
    return createDeviceStatus({ ringerMode, notificationPermission });
  }

  test.each([
    ['normal', 'off', 'pass', null],
    ['hidden', 'off', 'warn', 'testSound'],
    [null, 'off', 'warn', 'testSound'],
    ['normal', 'on', 'warn', 'testSound'],
    ['normal', null, 'warn', 'testSound'],
    ['silent', 'off', 'fail', 'openSoundSettings'],
    ['vibrate', 'off', 'fail', 'openSoundSettings'],
    ['vibrate', 'on', 'fail', 'openSoundSettings'],
    ['normal', 'totalSilence', 'fail', 'openSoundSettings'],
  ])('with ringer %s and Do Not Disturb %s returns %s', (ringer, filter, status, fixAction) => {
    const device = createDevice(ringer, filter);

    expect(evaluateRow('silentMode', { device })).toMatchObject({ status, fixAction });
  });

  test.each([
    ['hidden', 'off', 'pass'],
    ['normal', 'on', 'pass'],
    ['silent', 'off', 'fail'],
    ['vibrate', 'off', 'fail'],
    ['normal', 'totalSilence', 'fail'],
  ])(
    'with a confirmed test sound, ringer %s and Do Not Disturb %s returns %s',
    (ringer, filter, expectedStatus) => {
      const device = createDevice(ringer, filter);
      const confirmations = { failures: [], sound: createSoundConfirmation(device, FACTORY_TIME) };

      expect(evaluateRow('silentMode', { device, confirmations }).status).toBe(expectedStatus);
    },
  );
});

describe('volume row', () => {
  test.each([
    [0.8, 'pass', '80%, above your 60% minimum', null],
    [0.5999999, 'pass', '60%, at your 60% minimum', null],
    [0.594, 'fail', '59%, below your 60% minimum', 'raiseVolume'],
    [0, 'fail', '0%, below your 60% minimum', 'raiseVolume'],
    [null, 'warn', 'Couldn’t read the volume', 'checkAgain'],
  ])('with volume %s returns %s: %s', (volume, status, detail, fixAction) => {
    const device = createDeviceStatus({ volume });

    expect(evaluateRow('volume', { device })).toMatchObject({ status, detail, fixAction });
  });
});
