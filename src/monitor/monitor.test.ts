import { createTreatment, FACTORY_TIME } from '../../dev/testing/factories';
import {
  advanceMinutes,
  advanceSeconds,
  installFakeTimers,
  launchMonitor,
  launchNight,
} from '../../dev/testing/monitorHarness';
import { createFlatTrace } from '../../dev/testing/parseTrace';
import { MINUTE_MS } from '../domain/time/durations';
import { selectAlert, selectRinging } from '../store/monitorStore';

const CHECKLIST = [{ key: 'insulin', status: 'pass', detail: '24 U' }];
const RELEASED_PHONE = {
  toneVolume: null,
  brightness: null,
  isKeptAwake: false,
  isBackgroundRunning: false,
  alertNotification: null,
  watchdogScheduledAt: null,
};

installFakeTimers();

describe('a night', () => {
  test('is stored with its checklist', async () => {
    const { monitor, stores } = await launchMonitor();
    monitor.startNight(CHECKLIST);
    await advanceSeconds(0);
    expect(stores.nights.getState().nights).toMatchObject([
      { startedAt: FACTORY_TIME, endedAt: null, checklist: CHECKLIST },
    ]);
  });

  test('only stores the checklist when it is started again', async () => {
    const { monitor, stores } = await launchNight('120@0');
    await advanceMinutes(1);
    monitor.startNight(CHECKLIST);
    await advanceSeconds(0);
    expect(stores.nights.getState().nights).toMatchObject([
      { startedAt: FACTORY_TIME, checklist: CHECKLIST },
    ]);
  });

  test('keeps its alert sounding when it is started again', async () => {
    const { monitor, getPhone } = await launchNight('65@0');
    await advanceMinutes(2);
    monitor.startNight(CHECKLIST);
    await advanceSeconds(1);
    expect(getPhone().toneVolume).toBe(1);
  });

  test('is not replaced by standby', async () => {
    const { monitor, getState } = await launchNight();
    monitor.startStandby();
    expect(getState().mode).toBe('monitoring');
  });

  test('is stored with its end', async () => {
    const { monitor, stores } = await launchNight('120@0');
    await advanceMinutes(3);
    monitor.endNight();
    await advanceSeconds(0);
    expect(stores.nights.getState().nights).toMatchObject([
      { endedAt: FACTORY_TIME + 3 * MINUTE_MS },
    ]);
  });

  test('resets the device outputs when it ends during an alarm', async () => {
    const { monitor, getPhone } = await launchNight('50@0');
    monitor.endNight();
    await advanceSeconds(0);
    expect(getPhone()).toMatchObject(RELEASED_PHONE);
  });
});

describe.each([
  ['a night', (monitor) => monitor.startNight([])],
  ['standby', (monitor) => monitor.startStandby()],
])('%s', (_name, startMode) => {
  test('keeps the phone awake, dim and running in the background', async () => {
    const { monitor, getPhone } = await launchMonitor();
    startMode(monitor);
    expect(getPhone()).toMatchObject({
      brightness: 0.01,
      isKeptAwake: true,
      isBackgroundRunning: true,
    });
  });

  test('reschedules the watchdog every minute', async () => {
    const { monitor, getPhone } = await launchMonitor();
    startMode(monitor);
    await advanceSeconds(150);
    expect(getPhone().watchdogScheduledAt).toBe(FACTORY_TIME + 2 * MINUTE_MS);
  });

  test('resets the device outputs when it ends', async () => {
    const { monitor, getPhone } = await launchMonitor();
    startMode(monitor);
    monitor.endNight();
    await advanceMinutes(2);
    expect(getPhone()).toMatchObject(RELEASED_PHONE);
  });
});

describe('snooze', () => {
  test('stops the sound, dims the screen and dismisses the notification at once', async () => {
    const { monitor, getPhone } = await launchNight('50@0');
    monitor.snoozeAlert('urgentLow');
    expect(getPhone()).toMatchObject({
      toneVolume: null,
      brightness: 0.01,
      alertNotification: null,
    });
  });

  test.each([
    [undefined, 15],
    [30, 30],
  ])('with durationMin %s fires again after %i min', async (durationMin, expectedMin) => {
    const { monitor, getState } = await launchNight(createFlatTrace(65, 40));
    monitor.snoozeAlert('low', durationMin);
    await advanceMinutes(expectedMin);
    expect(selectRinging(getState()).ramp.firedAt).toBe(FACTORY_TIME + expectedMin * MINUTE_MS);
  });

  test('is overridden by an urgent reading in the same poll that delivers it', async () => {
    const { monitor, getPhone } = await launchNight('65@0 50@5');
    monitor.snoozeAlert('low');
    await advanceMinutes(5);
    expect(getPhone().toneVolume).toBe(0.1);
  });

  test('starts by itself for a low that rises after logged carbs', async () => {
    const { stores, getState } = await launchNight('56@0 58@5 68@10');
    await stores.treatments
      .getState()
      .addTreatment(createTreatment({ type: 'fastCarbs', unit: 'g' }));
    await advanceMinutes(10);
    expect(selectAlert(getState()).snooze.kind).toBe('smart');
  });
});

describe('escalationId', () => {
  test('is null before escalateMin', async () => {
    const { getState } = await launchNight('65@0');
    await advanceSeconds(299);
    expect(getState().escalationId).toBeNull();
  });

  test('stays the same for one firing, even when the reason changes', async () => {
    const { getState } = await launchNight('45@0');
    await advanceMinutes(5);
    const { escalationId } = getState();
    await advanceMinutes(16);
    expect([escalationId, getState().escalationId]).toEqual([expect.any(String), escalationId]);
  });

  test('is null after a snooze', async () => {
    const { monitor, getState } = await launchNight('65@0');
    await advanceMinutes(5);
    monitor.snoozeAlert('low');
    expect(getState().escalationId).toBeNull();
  });

  test('is null after the alert clears', async () => {
    const { getState } = await launchNight('65@0 120@6');
    await advanceMinutes(6);
    expect(getState().escalationId).toBeNull();
  });

  test('is new for the next firing', async () => {
    const { monitor, getState } = await launchNight(createFlatTrace(65, 20));
    await advanceMinutes(5);
    const firstId = getState().escalationId;
    monitor.snoozeAlert('low', 5);
    await advanceMinutes(10);
    expect([null, firstId]).not.toContain(getState().escalationId);
  });
});

test('a changed threshold applies to the running night at once', async () => {
  const { stores, getState } = await launchNight('80@0');
  await stores.settings.getState().saveSettings({ lowMgdl: 90 });
  expect(selectAlert(getState()).reason).toBe('low');
});

test('calls onTick every second without a night', async () => {
  const { onTick } = await launchMonitor();
  await advanceSeconds(3);
  expect(onTick).toHaveBeenCalledTimes(3);
});

test('stopTicking ends the ticks', async () => {
  const { monitor, onTick } = await launchMonitor();
  monitor.stopTicking();
  await advanceSeconds(3);
  expect(onTick).not.toHaveBeenCalled();
});
