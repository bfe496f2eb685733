import { launchAsMember, launchWithoutHousehold } from '../../../dev/testing/householdSyncHarness';
import { installFakeTimers } from '../../../dev/testing/monitorHarness';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

installFakeTimers();

describe('creating and joining', () => {
  test('sends no request before a household is joined', async () => {
    const { backend, advanceTime } = await launchWithoutHousehold();
    await advanceTime(2 * MINUTE_MS);
    expect(backend.calls).toEqual([]);
  });

  test('joins the household that it creates', async () => {
    const { backend, sync } = await launchWithoutHousehold();
    await sync.createHousehold('Alex’s phone');
    expect(backend.getLabels()).toEqual(['Alex’s phone']);
  });

  test('restores the membership after a relaunch', async () => {
    const { getHousehold } = await (await launchAsMember()).relaunchApp();
    expect(getHousehold().membership).toEqual({ id: 'household-1', code: 'K7M4RX' });
  });

  test('returns codeNotFound for an unknown code', async () => {
    const { sync } = await launchWithoutHousehold();
    const result = await sync.joinHousehold('AAAAAA', 'Alex’s phone');
    expect(result).toEqual({ ok: false, failure: 'codeNotFound' });
  });

  test('returns unavailable when the backend hangs', async () => {
    const { backend, sync, advanceTime } = await launchWithoutHousehold();
    backend.setFault('hang');
    const result = sync.joinHousehold('K7M4RX', 'Alex’s phone');
    await advanceTime(13 * SECOND_MS);
    expect(await result).toEqual({ ok: false, failure: 'unavailable' });
  });

  test('rejects and stays outside the household when the write fails', async () => {
    const { services, sync, getHousehold } = await launchWithoutHousehold();
    services.storage.writeFailure = 'reject';
    await expect(sync.joinHousehold('K7M4RX', 'Alex’s phone')).rejects.toThrow();
    expect(getHousehold().membership).toBeNull();
  });
});

describe('device id', () => {
  test('is stored only in secure storage', async () => {
    const { services } = await launchAsMember();
    const deviceId = services.secureStorage.items.get('householdDeviceId');
    expect(deviceId).toHaveLength(36);
    expect([...services.storage.items.values()].join()).not.toContain(deviceId);
  });

  test.each(['reject', 'hang'] as const)('is reused after a secure read (%s)', async (failure) => {
    const firstLaunch = await launchAsMember();
    const { secureStorage } = firstLaunch.services;
    secureStorage.readFailure = failure;
    const { getHousehold, advanceTime } = await firstLaunch.relaunchApp();
    secureStorage.readFailure = 'none';
    await advanceTime(MINUTE_MS);
    expect(secureStorage.writeCount).toBe(1);
    expect(getHousehold().connection).toBe('online');
  });
});

describe('renaming and removing', () => {
  test('reports a name that was changed offline once the backend is back', async () => {
    const { backend, sync, advanceTime } = await launchAsMember();
    backend.setFault('unavailable');
    await sync.renameDevice('Bedside phone');
    await advanceTime(SECOND_MS);
    backend.setFault(null);
    await advanceTime(MINUTE_MS);
    expect(backend.getLabels()).toEqual(['Bedside phone']);
  });

  test('drops a removed phone from the list', async () => {
    const { backend, sync, getHousehold } = await launchAsMember();
    const memberId = backend.addPhone();
    await sync.refreshMembers();
    await sync.removeMember(memberId);
    expect(getHousehold().members.map(({ label }) => label)).toEqual(['Alex’s phone']);
  });

  test('records a removal by another phone across a relaunch', async () => {
    const harness = await launchAsMember();
    harness.backend.removeCurrentPhone();
    await harness.advanceTime(15 * SECOND_MS);
    const { getHousehold } = await harness.relaunchApp();
    expect(getHousehold()).toMatchObject({ membership: null, wasRemoved: true, members: [] });
  });

  test('keeps the membership while the backend is unavailable', async () => {
    const { backend, getHousehold, advanceTime } = await launchAsMember();
    backend.setFault('unavailable');
    await advanceTime(5 * MINUTE_MS);
    expect(getHousehold().membership).not.toBeNull();
  });
});

describe('leaving', () => {
  test('takes effect locally while the backend hangs', async () => {
    const { backend, sync, getHousehold } = await launchAsMember();
    backend.setFault('hang');
    await sync.leaveHousehold();
    expect(getHousehold()).toMatchObject({ membership: null, members: [], wasRemoved: false });
  });

  test('repeats a failed request after a relaunch', async () => {
    const harness = await launchAsMember();
    harness.backend.setFault('unavailable');
    await harness.sync.leaveHousehold();
    const { backend, advanceTime } = await harness.relaunchApp();
    await advanceTime(SECOND_MS);
    backend.setFault(null);
    await advanceTime(MINUTE_MS);
    expect(backend.getLabels()).toEqual([]);
  });

  test('does not apply a pending leave to a later membership', async () => {
    const { backend, sync, advanceTime } = await launchAsMember();
    backend.setFault('unavailable');
    await sync.leaveHousehold();
    await advanceTime(SECOND_MS);
    backend.setFault(null);
    await sync.joinHousehold('K7M4RX', 'Alex’s phone');
    await advanceTime(2 * MINUTE_MS);
    expect(backend.getLabels()).toEqual(['Alex’s phone']);
  });

  test('does not treat a late notMember response as a removal', async () => {
    const { backend, sync, getHousehold, advanceTime } = await launchAsMember();
    backend.client.fetchMembers = () =>
      new Promise((resolve) => setTimeout(resolve, 3000, { ok: false, failure: 'notMember' }));
    void sync.refreshMembers();
    await advanceTime(SECOND_MS);
    await sync.leaveHousehold();
    await advanceTime(5 * SECOND_MS);
    expect(getHousehold().wasRemoved).toBe(false);
  });
});
