import {
  advanceMinutes,
  advanceSeconds,
  installFakeTimers,
  launchMonitor,
  launchNight,
} from '../../dev/testing/monitorHarness';
import { selectRinging } from '../store/monitorStore';

installFakeTimers();

function receivePush({ stores }) {
  const incomingAlert = { kind: 'push', firedAt: Date.now(), title: 'Title', body: 'Body' };
  stores.household.setState({ incomingAlert });
}

describe('a household alert', () => {
  test.each([
    ['off', () => undefined],
    ['standby', (monitor) => monitor.startStandby()],
    ['monitoring', (monitor) => monitor.startNight([])],
  ])('rings with the ramp in mode %s', async (_mode, startMode) => {
    const harness = await launchMonitor('120@0');
    startMode(harness.monitor);
    receivePush(harness);
    await advanceSeconds(90);
    expect(harness.getPhone()).toMatchObject({
      brightness: 1,
      toneVolume: 0.55,
      isBackgroundRunning: true,
    });
  });

  test('shows a notification without a Snooze action', async () => {
    const harness = await launchMonitor();
    receivePush(harness);
    expect(harness.getPhone().alertNotification).toMatchObject({
      title: 'Title',
      body: 'Body',
      snoozeReason: null,
    });
  });

  test('stops ringing as soon as it is acknowledged', async () => {
    const harness = await launchMonitor();
    receivePush(harness);
    await advanceMinutes(2);
    harness.stores.household.setState({ incomingAlert: null });
    expect(harness.getPhone()).toMatchObject({ brightness: null, toneVolume: null });
  });

  test('has a lower display priority than a glucose alert', async () => {
    const harness = await launchNight('120@0 65@2');
    receivePush(harness);
    await advanceMinutes(2);
    expect(selectRinging(harness.getState()).kind).toBe('glucose');
  });

  test('keeps its volume during the silent stage of a glucose alert', async () => {
    const harness = await launchNight('120@0 65@2');
    receivePush(harness);
    await advanceMinutes(2);
    expect(harness.getPhone().toneVolume).toBe(1);
  });

  test('does not lower the volume of a glucose alert', async () => {
    const harness = await launchNight('65@0');
    await advanceMinutes(2);
    receivePush(harness);
    expect(harness.getPhone().toneVolume).toBe(1);
  });

  test('keeps ringing when the glucose alert is snoozed', async () => {
    const harness = await launchNight('65@0');
    receivePush(harness);
    harness.monitor.snoozeAlert('low');
    expect(selectRinging(harness.getState()).kind).toBe('household');
  });
});

describe('the preview', () => {
  test.each([
    [59, null],
    [90, 0.55],
    [120, 1],
  ])('after %i s has full brightness and tone volume %s', async (seconds, toneVolume) => {
    const { monitor, getPhone } = await launchMonitor();
    monitor.startPreview();
    await advanceSeconds(seconds);
    expect(getPhone()).toMatchObject({ brightness: 1, toneVolume });
  });

  test('ends by itself 5 s after reaching full volume', async () => {
    const { monitor, getPhone } = await launchMonitor();
    monitor.startPreview();
    await advanceSeconds(125);
    expect(getPhone()).toMatchObject({ brightness: null, toneVolume: null, isKeptAwake: false });
  });

  test('ends on stopPreview', async () => {
    const { monitor, getState } = await launchMonitor();
    monitor.startPreview();
    monitor.stopPreview();
    expect(selectRinging(getState())).toBeNull();
  });

  test('shows no notification', async () => {
    const { monitor, getPhone } = await launchMonitor();
    monitor.startPreview();
    expect(getPhone().alertNotification).toBeNull();
  });

  test('is neither recorded nor escalated', async () => {
    const { monitor, stores, getState } = await launchNight('120@0');
    await stores.settings.getState().saveSettings({ rampSec: 120, escalateMin: 3 });
    monitor.startPreview();
    await advanceMinutes(4);
    expect(getState()).toMatchObject({
      ringing: { kind: 'preview' },
      night: { alerts: [] },
      escalationId: null,
    });
  });

  test('is replaced by a real alert and does not return', async () => {
    const { monitor, getState } = await launchNight('120@0 65@1');
    monitor.startPreview();
    await advanceMinutes(1);
    monitor.snoozeAlert('low');
    expect(selectRinging(getState())).toBeNull();
  });

  test('does not lower a ringing alarm', async () => {
    const { monitor, getPhone } = await launchNight('65@0');
    await advanceMinutes(2);
    monitor.startPreview();
    monitor.stopPreview();
    expect(getPhone().toneVolume).toBe(1);
  });
});
