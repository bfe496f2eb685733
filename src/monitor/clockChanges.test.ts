import { FACTORY_TIME } from '../../dev/testing/factories';
import {
  advanceMinutes,
  advanceSeconds,
  installFakeTimers,
  launchMonitor,
  launchNight,
  moveClock,
} from '../../dev/testing/monitorHarness';
import { createFlatTrace, parseTrace } from '../../dev/testing/parseTrace';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations';
import { selectAlert } from '../store/monitorStore';

const STEADY_TRACE = createFlatTrace(120, 120);

installFakeTimers();

async function suspendTimers(minutes) {
  moveClock(minutes);
  await advanceSeconds(1);
}

describe('a timer that resumes 25 min late', () => {
  const expectedGap = {
    startedAt: FACTORY_TIME,
    endedAt: FACTORY_TIME + 25 * MINUTE_MS + SECOND_MS,
  };

  test('polls at once', async () => {
    const { getState } = await launchNight(STEADY_TRACE);
    await suspendTimers(25);
    expect(getState().readings[0].id).toBe('120@25');
  });

  test('raises no stale alert when that poll brings a fresh reading', async () => {
    const { getState } = await launchNight(STEADY_TRACE);
    await suspendTimers(25);
    expect(getState().night.alerts).toEqual([]);
  });

  test('raises a stale alert from the timestamp when it does not', async () => {
    const { getState } = await launchNight('120@0');
    await suspendTimers(25);
    expect(selectAlert(getState()).reason).toBe('stale');
  });

  test('stores the gap with the night', async () => {
    const { stores } = await launchNight(STEADY_TRACE);
    await suspendTimers(25);
    expect(stores.nights.getState().nights[0].gaps).toEqual([expectedGap]);
  });

  test('leaves a notice that survives the end of the night and a relaunch', async () => {
    const previous = await launchNight(STEADY_TRACE);
    await suspendTimers(25);
    previous.monitor.endNight();
    await advanceSeconds(0);
    const { getState } = await launchMonitor('', previous);
    expect(getState().gapNotice).toEqual(expectedGap);
  });

  test('leaves no notice after it is dismissed, even after a relaunch', async () => {
    const previous = await launchNight(STEADY_TRACE);
    await suspendTimers(25);
    previous.monitor.dismissGapNotice();
    await advanceSeconds(0);
    const { getState } = await launchMonitor(STEADY_TRACE, previous);
    expect(getState().gapNotice).toBeNull();
  });

  test('is no gap without a night', async () => {
    const { getState } = await launchMonitor();
    await suspendTimers(25);
    expect(getState().gapNotice).toBeNull();
  });
});

describe('monitoring gaps', () => {
  test.each([
    [2, 0],
    [3, 1],
  ])('a relaunch after %i min records %i', async (minutes, expectedGapCount) => {
    const previous = await launchNight(STEADY_TRACE);
    moveClock(minutes);
    const { getState } = await launchMonitor(STEADY_TRACE, previous);
    expect(getState().night.gaps).toHaveLength(expectedGapCount);
  });

  test('a relaunch on standby leaves a notice from the last cycle', async () => {
    const previous = await launchMonitor();
    previous.monitor.startStandby();
    await advanceMinutes(10);
    moveClock(30);
    const { getState } = await launchMonitor('', previous);
    expect(getState().gapNotice.startedAt).toBe(FACTORY_TIME + 10 * MINUTE_MS);
  });

  test.each([
    [0.5, 1],
    [10, 2],
  ])('two suspensions %d min apart record %i', async (minutes, expectedGapCount) => {
    const { getState } = await launchNight(STEADY_TRACE);
    await suspendTimers(15);
    await advanceMinutes(minutes);
    await suspendTimers(15);
    expect(getState().night.gaps).toHaveLength(expectedGapCount);
  });

  test('consecutive gaps with a hanging source do not postpone stale data', async () => {
    const { services, getState } = await launchNight('120@0');
    services.glucoseSource.failure = 'hang';
    await suspendTimers(15);
    await suspendTimers(15);
    expect(selectAlert(getState()).reason).toBe('stale');
  });
});

describe('a clock that is set back an hour', () => {
  /** The source keeps serving the rows of `trace`, which are then dated in the future. */
  async function launchNightWithRows(trace) {
    const harness = await launchNight();
    harness.services.glucoseSource.readings = parseTrace(trace, FACTORY_TIME);
    await harness.monitor.refreshReadings();
    return harness;
  }

  test('does not lower the volume, nor clear a low on an hour-old value', async () => {
    const { getPhone } = await launchNightWithRows('120@-60 120@-55 65@0');
    await advanceMinutes(2);
    moveClock(-60);
    await advanceMinutes(2);
    expect(getPhone().toneVolume).toBe(1);
  });

  test('does not lower the volume of a household alert', async () => {
    const { stores, getPhone } = await launchMonitor();
    const incomingAlert = { kind: 'push', firedAt: FACTORY_TIME, title: 'Title', body: 'Body' };
    stores.household.setState({ incomingAlert });
    await advanceMinutes(2);
    await suspendTimers(-60);
    expect(getPhone().toneVolume).toBe(1);
  });

  test('does not stretch a snooze', async () => {
    const { monitor, getState } = await launchNightWithRows('65@0');
    monitor.snoozeAlert('low');
    await suspendTimers(-60);
    await advanceMinutes(15);
    expect(selectAlert(getState())).toMatchObject({ status: 'ringing', reason: 'low' });
  });

  test.each(['120@0', ''])('does not delay stale data after the rows "%s"', async (trace) => {
    const { getState } = await launchNightWithRows(trace);
    await suspendTimers(-60);
    await advanceMinutes(20);
    expect(selectAlert(getState()).reason).toBe('stale');
  });

  test('does not pause polling', async () => {
    const { services } = await launchNight();
    await suspendTimers(-60);
    await advanceMinutes(2);
    expect(services.glucoseSource.requestCount).toBe(4);
  });
});

describe.each([
  ['forward', '2026-03-29T00:55:00Z'],
  ['back', '2026-10-25T00:55:00Z'],
])('when daylight saving in London moves local time %s', (_direction, startTime) => {
  const startAt = Date.parse(startTime);

  async function launchLondonNight(trace) {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, timeZone: 'Europe/London' }),
      );
    jest.setSystemTime(startAt);
    const harness = await launchMonitor();
    harness.services.glucoseSource.readings = parseTrace(trace, startAt);
    harness.monitor.startNight([]);
    await advanceSeconds(0);
    return harness;
  }

  test('a snooze lasts 15 elapsed minutes', async () => {
    const { monitor, getState } = await launchLondonNight('65@0');
    monitor.snoozeAlert('low');
    await advanceMinutes(16);
    expect(selectAlert(getState()).ramp.firedAt).toBe(startAt + 15 * MINUTE_MS);
  });

  test('no stale alert or gap is recorded', async () => {
    const { getState } = await launchLondonNight('120@0');
    await advanceMinutes(15);
    expect(getState().night).toMatchObject({ alerts: [], gaps: [] });
  });
});

test('the local time is read once a minute', async () => {
  await launchNight('120@0');
  const createFormatter = jest.spyOn(Intl, 'DateTimeFormat');
  await advanceMinutes(3);
  expect(createFormatter).toHaveBeenCalledTimes(3);
});
