import { FACTORY_TIME } from '../../dev/testing/factories';
import {
  advanceMinutes,
  advanceSeconds,
  installFakeTimers,
  launchMonitor,
  launchNight,
} from '../../dev/testing/monitorHarness';
import { createFlatTrace, parseTrace } from '../../dev/testing/parseTrace';
import { MINUTE_MS } from '../domain/time/durations';
import { selectAlert } from '../store/monitorStore';

const OTHER_SOURCE = { kind: 'standard', url: 'https://other.example/readings' };

installFakeTimers();

/** Starts a night in which every poll returns all the rows of `trace`, including future ones. */
async function launchNightWithRows(trace) {
  const harness = await launchMonitor();
  harness.services.glucoseSource.readings = parseTrace(trace, FACTORY_TIME);
  harness.monitor.startNight([]);
  await advanceSeconds(0);
  return harness;
}

test('a night polls at its start and every 60 s', async () => {
  const { services } = await launchNight();
  await advanceSeconds(179);
  expect(services.glucoseSource.requestCount).toBe(3);
});

test.each([
  ['off', () => undefined],
  ['standby', (monitor) => monitor.startStandby()],
])('mode %s does not poll', async (_mode, startMode) => {
  const { monitor, services } = await launchMonitor();
  startMode(monitor);
  await advanceMinutes(3);
  expect(services.glucoseSource.requestCount).toBe(0);
});

test('refreshReadings without a night loads a low and does not alert', async () => {
  const { monitor, getState } = await launchMonitor('50@0');
  await monitor.refreshReadings();
  await advanceSeconds(2);
  expect(getState()).toMatchObject({ readings: [{ mgdl: 50 }], ringing: null });
});

test('concurrent calls of refreshReadings share one request', async () => {
  const { monitor, services } = await launchMonitor();
  await Promise.all([monitor.refreshReadings(), monitor.refreshReadings()]);
  expect(services.glucoseSource.requestCount).toBe(1);
});

test('a failed poll keeps the readings and reports its failure', async () => {
  const { services, getState } = await launchNight('120@0');
  services.glucoseSource.failure = 'tokenRefused';
  await advanceMinutes(1);
  expect(getState()).toMatchObject({ readings: [{ mgdl: 120 }], lastFetchFailure: 'tokenRefused' });
});

test('a successful poll clears the failure', async () => {
  const { services, getState } = await launchNight('120@0');
  services.glucoseSource.failure = 'unreachable';
  await advanceMinutes(1);
  services.glucoseSource.failure = null;
  await advanceMinutes(1);
  expect(getState().lastFetchFailure).toBeNull();
});

test('a new night polls before it evaluates the readings of an earlier time', async () => {
  const { monitor, getState } = await launchMonitor('120@0 120@180');
  await monitor.refreshReadings();
  await advanceMinutes(180);
  monitor.startNight([]);
  await advanceSeconds(1);
  expect(getState().night.alerts).toEqual([]);
});

describe('a changed source', () => {
  test('is polled at once, and its readings replace the previous ones', async () => {
    const { services, stores, getState } = await launchNightWithRows('120@0');
    services.glucoseSource.readings = parseTrace('65@-2', FACTORY_TIME);
    await stores.settings.getState().saveSource(OTHER_SOURCE, '');
    await advanceSeconds(0);
    expect(getState().readings).toMatchObject([{ mgdl: 65 }]);
  });

  test('does not end an alert while it is unreachable', async () => {
    const { services, stores, getPhone } = await launchNight('50@0');
    services.glucoseSource.failure = 'unreachable';
    await stores.settings.getState().saveSource(OTHER_SOURCE, '');
    await advanceMinutes(1);
    expect(getPhone().toneVolume).toBe(1);
  });

  test('is not affected by the late response of the previous one', async () => {
    const { monitor, services, stores, getState } = await launchNight('120@0');
    services.glucoseSource.failure = 'hang';
    void monitor.refreshReadings();
    services.glucoseSource.failure = null;
    await stores.settings.getState().saveSource(OTHER_SOURCE, '');
    await advanceSeconds(15);
    expect(getState().lastFetchFailure).toBeNull();
  });
});

describe('stale data reaches full volume when the source', () => {
  test.each([
    ['repeats the same rows', '120@0'],
    ['returns no rows', ''],
    ['sends status codes', '110@0 5@5 5@10 5@15 5@20'],
  ])('%s', async (_name, trace) => {
    const { getState, getPhone } = await launchNight(trace);
    await advanceMinutes(22);
    expect([selectAlert(getState()).reason, getPhone().toneVolume]).toEqual(['stale', 1]);
  });

  test.each(['hang', 'unreachable', 'tokenRefused'])('fails with %s', async (failure) => {
    const { services, getState, getPhone } = await launchNight(createFlatTrace(120, 30));
    services.glucoseSource.failure = failure;
    await advanceMinutes(22);
    expect([selectAlert(getState()).reason, getPhone().toneVolume]).toEqual(['stale', 1]);
  });
});

describe('faulty uploaders', () => {
  test('duplicates that are seconds apart cause no predicted low', async () => {
    const { getState } = await launchNightWithRows('100@-5 100@-4.85 92@0');
    expect(selectAlert(getState())).toBeNull();
  });

  test('a future-dated row does not mask an urgent low', async () => {
    const { getState } = await launchNightWithRows('140@60 50@-1');
    expect(getState()).toMatchObject({
      hasFutureReadings: true,
      ringing: { alert: { reason: 'urgentLow' } },
    });
  });

  test('rows dated an hour ahead do not become fresh when their time comes', async () => {
    const { getState } = await launchNightWithRows('120@55 120@60');
    await advanceMinutes(61);
    expect(selectAlert(getState())).toMatchObject({
      reason: 'stale',
      ramp: { firedAt: FACTORY_TIME + 20 * MINUTE_MS },
    });
  });
});

describe('a quiet night', () => {
  test('writes to storage once a poll', async () => {
    const { services } = await launchNight(createFlatTrace(120, 30));
    services.storage.writeCount = 0;
    await advanceMinutes(30);
    expect(services.storage.writeCount).toBe(30);
  });

  test('changes the store only for a new reading', async () => {
    const { stores } = await launchNight(createFlatTrace(120, 30));
    const listener = jest.fn();
    stores.monitor.subscribe(listener);
    await advanceMinutes(30);
    expect(listener).toHaveBeenCalledTimes(6);
  });
});

test('the ramp of an alert does not change the store', async () => {
  const { stores } = await launchNight('65@0');
  const listener = jest.fn();
  stores.monitor.subscribe(listener);
  await advanceMinutes(4);
  expect(listener).not.toHaveBeenCalled();
});
