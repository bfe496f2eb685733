import { launchAsMember } from '../../../dev/testing/householdSyncHarness';
import { installFakeTimers } from '../../../dev/testing/monitorHarness';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

installFakeTimers();

async function launchWithPush() {
  const harness = await launchAsMember('standby');
  harness.backend.sendPush();
  await harness.advanceTime(15 * SECOND_MS);
  return harness;
}

async function launchWithSilentPhone(mode: 'monitoring' | 'standby' = 'standby') {
  const harness = await launchAsMember(mode);
  const memberId = harness.backend.addPhone({
    monitoringState: 'monitoring',
    lastSeen: Date.now(),
  });
  return { ...harness, memberId };
}

describe('push', () => {
  test.each(['off', 'monitoring', 'standby'] as const)('fires within 15 s (%s)', async (mode) => {
    const { backend, getHousehold, advanceTime } = await launchAsMember(mode);
    backend.sendPush();
    await advanceTime(15 * SECOND_MS);
    expect(getHousehold().incomingAlert).toMatchObject({ kind: 'push', firedAt: Date.now() });
  });

  test('fires when storage hangs', async () => {
    const { backend, services, getHousehold, advanceTime } = await launchAsMember('standby');
    services.storage.writeFailure = 'hang';
    backend.sendPush();
    await advanceTime(15 * SECOND_MS);
    expect(getHousehold().incomingAlert?.kind).toBe('push');
  });

  test('stays in the inbox until it is acknowledged', async () => {
    const { backend, advanceTime } = await launchWithPush();
    await advanceTime(MINUTE_MS);
    expect(backend.getInbox()).toHaveLength(1);
  });

  test('survives an offline relaunch', async () => {
    const { backend, getHousehold, relaunchApp } = await launchWithPush();
    backend.setFault('unavailable');
    const relaunched = await relaunchApp();
    expect(relaunched.getHousehold().incomingAlert).toEqual(getHousehold().incomingAlert);
  });

  test('keeps firedAt when a second push arrives', async () => {
    const { backend, getHousehold, advanceTime } = await launchWithPush();
    const expectedFiredAt = Date.now();
    backend.sendPush();
    await advanceTime(MINUTE_MS);
    expect(getHousehold().incomingAlert?.firedAt).toBe(expectedFiredAt);
  });

  test('stops at once when acknowledged while storage and the backend hang', async () => {
    const { backend, services, sync, getHousehold } = await launchWithPush();
    backend.setFault('hang');
    services.storage.writeFailure = 'hang';
    sync.acknowledgeIncomingAlert();
    expect(getHousehold().incomingAlert).toBeNull();
  });

  test('does not fire again after a failed delete and a relaunch', async () => {
    const harness = await launchWithPush();
    harness.backend.setFault('unavailable', ['acknowledgePush']);
    harness.sync.acknowledgeIncomingAlert();
    await harness.advanceTime(MINUTE_MS);
    const { getHousehold } = await harness.relaunchApp();
    expect(getHousehold().incomingAlert).toBeNull();
  });

  test('repeats a failed delete', async () => {
    const { backend, sync, advanceTime } = await launchWithPush();
    backend.setFault('unavailable', ['acknowledgePush']);
    sync.acknowledgeIncomingAlert();
    await advanceTime(SECOND_MS);
    backend.setFault(null);
    await advanceTime(15 * SECOND_MS);
    expect(backend.getInbox()).toEqual([]);
  });

  test('fires for a new push after an acknowledgement', async () => {
    const { backend, sync, getHousehold, advanceTime } = await launchWithPush();
    sync.acknowledgeIncomingAlert();
    backend.sendPush();
    await advanceTime(15 * SECOND_MS);
    expect(getHousehold().incomingAlert?.kind).toBe('push');
  });
});

describe('silent monitoring phone', () => {
  test.each([
    [19, undefined],
    [20, 'silentPhone'],
  ])('after %i min on standby fires %s', async (minutes, expectedKind) => {
    const { getHousehold, advanceTime } = await launchWithSilentPhone();
    await advanceTime(minutes * MINUTE_MS);
    expect(getHousehold().incomingAlert?.kind).toBe(expectedKind);
  });

  test('does not fire on a phone that runs its own night', async () => {
    const { getHousehold, advanceTime } = await launchWithSilentPhone('monitoring');
    await advanceTime(25 * MINUTE_MS);
    expect(getHousehold().incomingAlert).toBeNull();
  });

  test('does not fire from a cached list', async () => {
    const { backend, getHousehold, advanceTime } = await launchWithSilentPhone();
    await advanceTime(15 * MINUTE_MS);
    backend.setFault('unavailable');
    await advanceTime(10 * MINUTE_MS);
    expect(getHousehold().incomingAlert).toBeNull();
  });

  test('fires once per outage, also across a relaunch', async () => {
    const harness = await launchWithSilentPhone();
    await harness.advanceTime(20 * MINUTE_MS);
    harness.sync.acknowledgeIncomingAlert();
    await harness.advanceTime(MINUTE_MS);
    const { getHousehold, setMode } = await harness.relaunchApp();
    await setMode('standby');
    expect(getHousehold().incomingAlert).toBeNull();
  });

  test('fires again for a second outage', async () => {
    const { backend, memberId, sync, getHousehold, advanceTime } = await launchWithSilentPhone();
    await advanceTime(20 * MINUTE_MS);
    sync.acknowledgeIncomingAlert();
    backend.updatePhone(memberId, { lastSeen: Date.now() });
    await advanceTime(20 * MINUTE_MS);
    expect(getHousehold().incomingAlert?.kind).toBe('silentPhone');
  });
});

describe('standby without a connection to the household', () => {
  test('fires no alert while the backend is unreachable', async () => {
    const { backend, getHousehold, advanceTime } = await launchAsMember('standby');
    backend.setFault('unavailable');
    await advanceTime(25 * MINUTE_MS);
    expect(getHousehold()).toMatchObject({ connection: 'offline', incomingAlert: null });
  });

  test('fires no alert when this phone is removed', async () => {
    const { backend, getHousehold, advanceTime } = await launchAsMember('standby');
    backend.removeCurrentPhone();
    await advanceTime(15 * SECOND_MS);
    expect(getHousehold()).toMatchObject({ wasRemoved: true, incomingAlert: null });
  });
});
