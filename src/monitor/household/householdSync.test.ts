import { launchAsMember } from '../../../dev/testing/householdSyncHarness';
import { installFakeTimers } from '../../../dev/testing/monitorHarness';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

installFakeTimers();

describe('state reports', () => {
  test('carry the label, battery and mode', async () => {
    const { backend } = await launchAsMember('monitoring');
    expect(backend.reports.at(-1)).toEqual({
      label: 'Alex’s phone',
      battery: 0.82,
      charging: true,
      monitoringState: 'monitoring',
      lastSeen: Date.now(),
    });
  });

  test('are sent on launch', async () => {
    const { backend, relaunchApp } = await launchAsMember();
    backend.reports.length = 0;
    await relaunchApp();
    expect(backend.reports).toHaveLength(1);
  });

  test('are sent on return to the foreground', async () => {
    const { backend, services, advanceTime } = await launchAsMember();
    services.phone.setState({ isInForeground: false });
    backend.reports.length = 0;
    services.phone.setState({ isInForeground: true });
    await advanceTime(0);
    expect(backend.reports).toHaveLength(1);
  });

  test('are sent when the phone is unplugged', async () => {
    const { backend, services, advanceTime } = await launchAsMember();
    services.phone.setState({ battery: { level: 0.82, charging: false } });
    await advanceTime(0);
    expect(backend.reports.at(-1)?.charging).toBe(false);
  });

  test('are not sent when only the battery level changes', async () => {
    const { backend, services, advanceTime } = await launchAsMember();
    backend.reports.length = 0;
    services.phone.setState({ battery: { level: 0.83, charging: true } });
    await advanceTime(0);
    expect(backend.reports).toEqual([]);
  });

  test('are sent every 60 s during a night in the background', async () => {
    const { backend, services, advanceTime } = await launchAsMember('monitoring');
    services.phone.setState({ isInForeground: false });
    backend.reports.length = 0;
    await advanceTime(5 * MINUTE_MS);
    expect(backend.reports).toHaveLength(5);
  });

  test('continue after the clock is set back', async () => {
    const { backend, services, advanceTime } = await launchAsMember('monitoring');
    services.phone.setState({ clockOffsetMs: -60 * MINUTE_MS });
    backend.reports.length = 0;
    await advanceTime(2 * MINUTE_MS);
    expect(backend.reports).toHaveLength(2);
  });

  test('are sent at the end of a night', async () => {
    const { backend, setMode } = await launchAsMember('monitoring');
    await setMode('off');
    expect(backend.reports.at(-1)?.monitoringState).toBe('off');
  });

  test('repeat a failed end-of-night report in the background', async () => {
    const { backend, services, setMode, advanceTime } = await launchAsMember('monitoring');
    backend.setFault('unavailable');
    await setMode('off');
    services.phone.setState({ isInForeground: false });
    backend.setFault(null);
    await advanceTime(MINUTE_MS);
    expect(backend.reports.at(-1)?.monitoringState).toBe('off');
  });

  test('carry an unknown battery when the battery service hangs', async () => {
    const { backend, services, advanceTime } = await launchAsMember('monitoring');
    services.battery.getStatus = () => new Promise(() => undefined);
    await advanceTime(63 * SECOND_MS);
    expect(backend.reports.at(-1)).toMatchObject({ battery: null, charging: null });
  });
});

describe('member list', () => {
  test('keeps the last-known list after an offline relaunch', async () => {
    const { backend, sync, relaunchApp } = await launchAsMember();
    backend.addPhone();
    await sync.refreshMembers();
    backend.setFault('unavailable');
    const { getHousehold } = await relaunchApp();
    expect(getHousehold().connection).toBe('offline');
    expect(getHousehold().members[1]?.label).toBe('Sam’s phone');
  });

  test('causes no storage write during a quiet night', async () => {
    const { backend, services, advanceTime } = await launchAsMember('monitoring');
    const memberId = backend.addPhone();
    await advanceTime(MINUTE_MS);
    services.storage.writeCount = 0;
    backend.updatePhone(memberId, { battery: 0.95 });
    await advanceTime(30 * MINUTE_MS);
    expect(services.storage.writeCount).toBe(0);
  });

  test('persists that a phone was unplugged during a night', async () => {
    const { backend, advanceTime, relaunchApp } = await launchAsMember('monitoring');
    const memberId = backend.addPhone();
    await advanceTime(MINUTE_MS);
    backend.updatePhone(memberId, { charging: false });
    await advanceTime(MINUTE_MS);
    backend.setFault('unavailable');
    expect((await relaunchApp()).getHousehold().members[1]?.charging).toBe(false);
  });
});

test('sends no request in the background with no night running', async () => {
  const { backend, services, advanceTime } = await launchAsMember();
  services.phone.setState({ isInForeground: false });
  backend.calls.length = 0;
  await advanceTime(5 * MINUTE_MS);
  expect(backend.calls).toEqual([]);
});

test('recovers after the client throws', async () => {
  const { backend, getHousehold, advanceTime } = await launchAsMember('monitoring');
  jest.spyOn(backend.client, 'fetchMembers').mockImplementationOnce(() => {
    throw new Error('client fault');
  });
  await advanceTime(2 * MINUTE_MS);
  expect(getHousehold().connection).toBe('online');
});
