import {
  advanceMinutes,
  advanceSeconds,
  installFakeTimers,
  launchMonitor,
  launchNight,
} from '../../dev/testing/monitorHarness';
import { selectAlert } from '../store/monitorStore';

const FAULTS = {
  rejects: () => Promise.reject(new Error('rejected')),
  hangs: () => new Promise(() => undefined),
  throws: () => {
    throw new Error('thrown');
  },
};
const SERVICE_NAMES = [
  'storage',
  'secureStorage',
  'screen',
  'volume',
  'notifications',
  'background',
  'battery',
  'glucoseSource',
];

installFakeTimers();

function injectFault(service, fault) {
  for (const [name, member] of Object.entries(service)) {
    if (typeof member === 'function') service[name] = fault;
  }
}

describe.each(Object.entries(FAULTS))('when a call %s', (_faultName, fault) => {
  test.each(SERVICE_NAMES)('in %s, the sound starts on time', async (serviceName) => {
    const { services, getPhone } = await launchNight('120@0');
    injectFault(services[serviceName], fault);
    await advanceMinutes(21);
    expect(getPhone().toneVolume).toBe(0.1);
  });

  describe('in every service but audio', () => {
    async function launchFaultyMonitor() {
      const harness = await launchMonitor('50@0');
      await harness.monitor.refreshReadings();
      SERVICE_NAMES.forEach((name) => injectFault(harness.services[name], fault));
      harness.monitor.startNight([]);
      await advanceSeconds(70);
      return harness;
    }

    test('a night starts and its alarm reaches full volume', async () => {
      const { getPhone } = await launchFaultyMonitor();
      expect(getPhone().toneVolume).toBe(1);
    });

    test.each([
      ['a snooze', (monitor) => monitor.snoozeAlert('urgentLow')],
      ['ending the night', (monitor) => monitor.endNight()],
    ])('%s stops the sound at once', async (_name, endAlarm) => {
      const { monitor, getPhone } = await launchFaultyMonitor();
      endAlarm(monitor);
      expect(getPhone().toneVolume).toBeNull();
    });

    test('the failed write is reported', async () => {
      const { getState } = await launchFaultyMonitor();
      expect(getState().hasSaveFailed).toBe(true);
    });
  });

  describe('in the audio player', () => {
    async function launchFaultyPlayer() {
      const harness = await launchNight('65@0');
      harness.services.audio.playTone = fault;
      return harness;
    }

    test('the notification stays silent in the silent stage', async () => {
      const { getPhone } = await launchFaultyPlayer();
      await advanceSeconds(59);
      expect(getPhone().alertNotification.isAudible).toBe(false);
    });

    test('the notification sounds within 2 s', async () => {
      const { getPhone } = await launchFaultyPlayer();
      await advanceSeconds(62);
      expect(getPhone().alertNotification.isAudible).toBe(true);
    });

    test('the notification repeats every 15 s', async () => {
      const { services } = await launchFaultyPlayer();
      await advanceSeconds(62);
      const showAlert = jest.spyOn(services.notifications, 'showAlert');
      await advanceSeconds(60);
      expect(showAlert.mock.calls.map(([{ isAudible }]) => isAudible)).toEqual([
        true,
        true,
        true,
        true,
      ]);
    });

    test('isSoundFailing is true until the player recovers', async () => {
      const { services, getState } = await launchNight('65@0');
      const playTone = jest.spyOn(services.audio, 'playTone').mockImplementation(fault);
      await advanceSeconds(62);
      const wasFailing = getState().isSoundFailing;
      playTone.mockRestore();
      await advanceSeconds(2);
      expect([wasFailing, getState().isSoundFailing]).toEqual([true, false]);
    });
  });

  test('to raise a low system volume, the notification sounds', async () => {
    const { services, getPhone } = await launchNight('65@0');
    services.phone.setState({ volume: 0 });
    services.volume.setVolume = fault;
    await advanceSeconds(63);
    expect(getPhone().alertNotification.isAudible).toBe(true);
  });
});

test('a failed stop of the tone is retried on the next tick', async () => {
  const { monitor, services, getPhone } = await launchNight('50@0');
  jest.spyOn(services.audio, 'stopTone').mockImplementationOnce(FAULTS.rejects);
  monitor.snoozeAlert('urgentLow');
  await advanceSeconds(1);
  expect(getPhone().toneVolume).toBeNull();
});

test('the alarm sounds when isTonePlaying and createUuid throw', async () => {
  const { monitor, services, getPhone } = await launchMonitor('65@0');
  services.audio.isTonePlaying = FAULTS.throws;
  services.crypto.createUuid = FAULTS.throws;
  monitor.startNight([]);
  await advanceMinutes(6);
  expect(getPhone().toneVolume).toBe(1);
});

test.each([
  ['onTick', ({ onTick }) => onTick.mockImplementation(FAULTS.throws)],
  ['a store subscriber', ({ stores }) => stores.monitor.subscribe(FAULTS.throws)],
])('the sound starts on time when %s throws', async (_name, addFault) => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const harness = await launchNight('120@0 50@1');
  addFault(harness);
  await advanceMinutes(1);
  expect(harness.getPhone().toneVolume).toBe(0.1);
});

test('a high fires at once when the local time cannot be read', async () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(FAULTS.throws);
  const { getState } = await launchNight('280@0');
  expect(selectAlert(getState()).reason).toBe('high');
});

test('the watchdog is not postponed while evaluation throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { stores, getPhone } = await launchNight('120@0');
  const { watchdogScheduledAt } = getPhone();
  jest.spyOn(stores.treatments, 'getState').mockImplementation(FAULTS.throws);
  await advanceMinutes(3);
  expect(getPhone().watchdogScheduledAt).toBe(watchdogScheduledAt);
});

test('stale data fires when the source is missing', async () => {
  const { monitor, stores, getState } = await launchMonitor();
  stores.settings.setState({ source: null });
  monitor.startNight([]);
  await advanceMinutes(20);
  expect(selectAlert(getState()).reason).toBe('stale');
});

describe('a night that started and ended on a full disk', () => {
  async function recoverFromFullDisk() {
    const harness = await launchMonitor();
    harness.services.storage.writeFailure = 'reject';
    harness.monitor.startNight([]);
    harness.monitor.endNight();
    await advanceSeconds(1);
    harness.services.storage.writeFailure = 'none';
    await advanceMinutes(1);
    return harness;
  }

  test('is stored within a minute of recovery', async () => {
    const { stores } = await recoverFromFullDisk();
    expect(stores.nights.getState().nights).toMatchObject([{ endedAt: expect.any(Number) }]);
  });

  test('is no longer reported as unsaved', async () => {
    const { getState } = await recoverFromFullDisk();
    expect(getState().hasSaveFailed).toBe(false);
  });
});
