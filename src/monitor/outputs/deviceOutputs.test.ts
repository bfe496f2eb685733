import {
  advanceMinutes,
  advanceSeconds,
  installFakeTimers,
  launchNight,
} from '../../../dev/testing/monitorHarness';

installFakeTimers();

describe('the ramp', () => {
  test.each([
    [0, null],
    [59, null],
    [60, 0.1],
    [90, 0.55],
    [120, 1],
  ])('after %i s has full brightness and tone volume %s', async (seconds, toneVolume) => {
    const { getPhone } = await launchNight('110@-15 100@-10 90@-5 82@0');
    await advanceSeconds(seconds);
    expect(getPhone()).toMatchObject({ brightness: 1, toneVolume });
  });

  test('ends in silence and minimum brightness when the alert clears', async () => {
    const { getPhone } = await launchNight('65@0 120@3');
    await advanceMinutes(3);
    expect(getPhone()).toMatchObject({ brightness: 0.01, toneVolume: null });
  });

  test('restarts an interrupted player on the next tick', async () => {
    const { services, getPhone } = await launchNight('65@0');
    await advanceMinutes(3);
    services.phone.setState({ toneVolume: null });
    await advanceSeconds(1);
    expect(getPhone().toneVolume).toBe(1);
  });

  test('stops a player that starts after the snooze', async () => {
    const { monitor, services, getPhone } = await launchNight('50@0');
    monitor.snoozeAlert('urgentLow');
    await advanceSeconds(2);
    services.phone.setState({ toneVolume: 0.1 });
    await advanceSeconds(1);
    expect(getPhone().toneVolume).toBeNull();
  });
});

describe('the system volume', () => {
  async function launchLowWithVolume(volume) {
    const harness = await launchNight('65@0');
    harness.services.phone.setState({ volume });
    return harness;
  }

  test('is unchanged in the silent stage', async () => {
    const { getPhone } = await launchLowWithVolume(0.2);
    await advanceSeconds(59);
    expect(getPhone().volume).toBe(0.2);
  });

  test.each([
    [0.2, 0.6],
    [null, 0.6],
    [0.9, 0.9],
  ])('of %s is %d when the sound starts', async (volume, expectedVolume) => {
    const { getPhone } = await launchLowWithVolume(volume);
    await advanceSeconds(60);
    expect(getPhone().volume).toBe(expectedVolume);
  });

  test('is raised again when it is lowered during the alarm', async () => {
    const { services, getPhone } = await launchLowWithVolume(0.2);
    await advanceSeconds(70);
    services.phone.setState({ volume: 0 });
    await advanceSeconds(1);
    expect(getPhone().volume).toBe(0.6);
  });

  test.each([
    ['a snooze', (monitor) => monitor.snoozeAlert('low')],
    ['the end of the night', (monitor) => monitor.endNight()],
  ])('is restored by %s', async (_name, endAlarm) => {
    const { monitor, getPhone } = await launchLowWithVolume(0.2);
    await advanceSeconds(70);
    endAlarm(monitor);
    await advanceSeconds(0);
    expect(getPhone().volume).toBe(0.2);
  });
});

describe('the alert notification', () => {
  test.each([
    ['50@0', 'urgentLow', 'Urgent low', 'Glucose is 50 mg/dL.'],
    ['39@0', 'urgentLow', 'Urgent low', 'Glucose is LOW.'],
    ['100@-10 90@-5 82@0', 'predictedLow', 'Predicted low', 'Glucose is 82 mg/dL and heading low.'],
    ['120@-20', 'stale', 'Stale data', 'Readings have stopped. The last one was 120 mg/dL.'],
  ])('for %s is silent and offers to snooze %s', async (trace, snoozeReason, title, body) => {
    const { getPhone } = await launchNight(trace);
    expect(getPhone().alertNotification).toEqual({ title, body, snoozeReason, isAudible: false });
  });

  test('uses the selected unit', async () => {
    const { stores, getPhone } = await launchNight('65@0');
    await stores.settings.getState().saveSettings({ unit: 'mmol' });
    expect(getPhone().alertNotification.body).toBe('Glucose is 3.6 mmol/L.');
  });

  test('is shown once while its content is unchanged', async () => {
    const { services } = await launchNight('120@0 65@1');
    const showAlert = jest.spyOn(services.notifications, 'showAlert');
    await advanceMinutes(10);
    expect(showAlert).toHaveBeenCalledTimes(1);
  });

  test('snoozes the alert through its action', async () => {
    const { services, getPhone } = await launchNight('50@0');
    services.notifications.pressSnoozeAction('urgentLow');
    expect(getPhone().toneVolume).toBeNull();
  });

  test.each(['low', 'unknownReason'])('for %s cannot snooze an urgent low', async (reason) => {
    const { services, getPhone } = await launchNight('50@0');
    services.notifications.pressSnoozeAction(reason);
    expect(getPhone().toneVolume).toBe(0.1);
  });
});

test('a return to the foreground applies keep-awake and brightness again', async () => {
  const { services, getPhone } = await launchNight('120@0');
  services.phone.setState({ isInForeground: false, isKeptAwake: false, brightness: null });
  services.phone.setState({ isInForeground: true });
  expect(getPhone()).toMatchObject({ isKeptAwake: true, brightness: 0.01 });
});

test('a stopped background service restarts on the next tick', async () => {
  const { services, getPhone } = await launchNight('120@0');
  services.phone.setState({ isBackgroundRunning: false });
  await advanceSeconds(1);
  expect(getPhone().isBackgroundRunning).toBe(true);
});

test('events of the background service drive the ramp when timers do not run', async () => {
  const { services, getPhone } = await launchNight('65@0');
  const start = jest.spyOn(services.background, 'startKeepAlive');
  await advanceSeconds(1);
  const [onBackgroundTick] = start.mock.lastCall;
  jest.setSystemTime(Date.now() + 59_000);
  onBackgroundTick();
  expect(getPhone().toneVolume).toBe(0.1);
});
