import { FACTORY_TIME } from '../../dev/testing/factories';
import {
  advanceMinutes,
  advanceSeconds,
  createMonitorHarness,
  installFakeTimers,
  launchMonitor,
  launchNight,
  moveClock,
  startMonitor,
} from '../../dev/testing/monitorHarness';
import { createFlatTrace } from '../../dev/testing/parseTrace';
import { MINUTE_MS } from '../domain/time/durations';
import { selectAlert } from '../store/monitorStore';
import { loadStores } from '../store/stores';

const LOW_TRACE = createFlatTrace(65, 60);

installFakeTimers();

function relaunchWithHangingSource(previous) {
  const harness = createMonitorHarness('', previous);
  harness.services.glucoseSource.failure = 'hang';
  return startMonitor(harness);
}

function rejectWrites({ services }, keyPrefix) {
  const { setItem } = services.storage;
  services.storage.setItem = (key, value) =>
    key.startsWith(keyPrefix) ? Promise.reject(new Error('rejected')) : setItem(key, value);
}

test('resumes the same night', async () => {
  const previous = await launchNight('120@0');
  const { getState } = await launchMonitor('120@0', previous);
  expect(getState()).toMatchObject({ mode: 'monitoring', night: previous.getState().night });
});

test('resumes standby', async () => {
  const previous = await launchMonitor();
  previous.monitor.startStandby();
  await advanceSeconds(0);
  const { getPhone } = await launchMonitor('', previous);
  expect(getPhone()).toMatchObject({ brightness: 0.01, isBackgroundRunning: true });
});

test('resumes the sound without waiting for the source', async () => {
  const previous = await launchNight(LOW_TRACE);
  await advanceSeconds(90);
  const { getPhone } = await relaunchWithHangingSource(previous);
  expect(getPhone().toneVolume).toBe(0.55);
});

test('resumes the snooze with its original end', async () => {
  const previous = await launchNight(LOW_TRACE);
  previous.monitor.snoozeAlert('low');
  await advanceMinutes(10);
  const { getState } = await launchMonitor(LOW_TRACE, previous);
  await advanceMinutes(5);
  expect(selectAlert(getState()).ramp.firedAt).toBe(FACTORY_TIME + 15 * MINUTE_MS);
});

test('keeps the escalationId', async () => {
  const previous = await launchNight(LOW_TRACE);
  await advanceMinutes(5);
  const { getState } = await launchMonitor(LOW_TRACE, previous);
  expect(getState().escalationId).toBe(previous.getState().escalationId);
});

test('applies a Snooze action that arrives before the state is loaded', async () => {
  const harness = createMonitorHarness('50@0', await launchNight('50@0'));
  const playTone = jest.spyOn(harness.services.audio, 'playTone');
  harness.services.notifications.pressSnoozeAction('urgentLow');
  await startMonitor(harness);
  expect(playTone).not.toHaveBeenCalled();
});

test('without a night cancels a leftover watchdog', async () => {
  const harness = createMonitorHarness('');
  await harness.services.notifications.scheduleWatchdog();
  await startMonitor(harness);
  expect(harness.getPhone().watchdogScheduledAt).toBeNull();
});

describe('in the background with unreadable storage', () => {
  async function launchUnreadable() {
    const harness = createMonitorHarness('', await launchNight());
    const { services, stores, monitor } = harness;
    services.phone.setState({ isInForeground: false, isBackgroundRunning: true });
    await services.notifications.scheduleWatchdog();
    services.storage.readFailure = 'reject';
    await loadStores(stores);
    await monitor.runBackgroundCycle();
    return harness;
  }

  test('keeps the watchdog and the background task of the running night', async () => {
    const { getPhone } = await launchUnreadable();
    expect(getPhone()).toMatchObject({
      watchdogScheduledAt: FACTORY_TIME,
      isBackgroundRunning: true,
    });
  });

  test('cancels both when the app is opened', async () => {
    const { services, getPhone } = await launchUnreadable();
    services.phone.setState({ isInForeground: true });
    expect(getPhone()).toMatchObject({ watchdogScheduledAt: null, isBackgroundRunning: false });
  });
});

describe('with a 3 h old stored reading', () => {
  test('raises no alert when the first poll brings a fresh one', async () => {
    const previous = await launchNight('120@0');
    moveClock(180);
    const { getState } = await launchMonitor('120@0 120@180', previous);
    expect(getState().night.alerts).toEqual([]);
  });

  test.each([
    [9, undefined],
    [10, 'stale'],
  ])('and a hanging source, the reason after %i s is %s', async (seconds, expectedReason) => {
    const previous = await launchNight('120@0');
    moveClock(180);
    const { getState } = await relaunchWithHangingSource(previous);
    await advanceSeconds(seconds);
    expect(selectAlert(getState())?.reason).toBe(expectedReason);
  });
});

describe('with damaged storage', () => {
  test('resumes an unfinished night when the monitor key is unreadable', async () => {
    const previous = await launchNight('120@0');
    previous.services.storage.items.set('monitor', '{');
    const { getPhone } = await launchMonitor('50@0', previous);
    expect(getPhone().toneVolume).toBe(0.1);
  });

  describe.each(['monitor', 'night'])('when writes to the %s key failed', (keyPrefix) => {
    test('resumes a night that had started', async () => {
      const previous = await launchMonitor();
      rejectWrites(previous, keyPrefix);
      previous.monitor.startNight([]);
      await advanceSeconds(0);
      const { getState } = await launchMonitor('', previous);
      expect(getState().mode).toBe('monitoring');
    });

    test('leaves a night that had ended stored as ended', async () => {
      const previous = await launchNight();
      rejectWrites(previous, keyPrefix);
      previous.monitor.endNight();
      await advanceSeconds(0);
      const { stores, getState } = await launchMonitor('', previous);
      expect([getState().mode, stores.nights.getState().nights[0].endedAt]).toEqual([
        'off',
        FACTORY_TIME,
      ]);
    });
  });
});

describe('runBackgroundCycle in a new process', () => {
  async function runCycle(trace, previous) {
    const harness = createMonitorHarness(trace, previous);
    moveClock(15);
    await loadStores(harness.stores);
    await harness.monitor.runBackgroundCycle();
    return harness;
  }

  test('polls once', async () => {
    const { services } = await runCycle('120@15', await launchNight());
    expect(services.glucoseSource.requestCount).toBe(1);
  });

  test('notifies audibly of an alert that is still in its silent stage', async () => {
    const { getPhone } = await runCycle('65@15', await launchNight());
    expect(getPhone().alertNotification).toMatchObject({ title: 'Low', isAudible: true });
  });

  test('has stored the alert when it resolves', async () => {
    const { stores } = await runCycle('65@15', await launchNight());
    expect(stores.nights.getState().nights[0].alerts).toMatchObject([{ reason: 'low' }]);
  });

  test('shows no notification for a reading in range', async () => {
    const { getPhone } = await runCycle('120@15', await launchNight());
    expect(getPhone().alertNotification).toBeNull();
  });

  test('does not poll without a night', async () => {
    const { services } = await runCycle('65@15', await launchMonitor());
    expect(services.glucoseSource.requestCount).toBe(0);
  });
});

describe('runBackgroundCycle in the same process', () => {
  test('keeps the silent stage while the monitor is ticking', async () => {
    const { monitor, getPhone } = await launchNight('120@0 65@15');
    await advanceMinutes(15);
    await monitor.runBackgroundCycle();
    expect(getPhone().alertNotification).toMatchObject({ title: 'Low', isAudible: false });
  });

  test.each([1, 15])('notifies audibly after a suspension of %i min', async (minutes) => {
    const { monitor, getPhone } = await launchNight('120@0 65@6');
    await advanceMinutes(5);
    moveClock(minutes);
    await monitor.runBackgroundCycle();
    expect(getPhone().alertNotification).toMatchObject({ title: 'Low', isAudible: true });
  });
});
