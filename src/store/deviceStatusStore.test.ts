import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { GRANTED_PERMISSION } from '../../dev/fakes/fakePhone';
import { createDeviceStatusStore } from './deviceStatusStore';

function createTestContext(phoneInputs = {}) {
  const services = createFakeDeviceServices(phoneInputs);
  return { services, store: createDeviceStatusStore(services) };
}

const createPendingPromise = () => new Promise<never>(() => undefined);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('refreshStatus', () => {
  test('reads every value', async () => {
    const { store } = createTestContext();

    await store.getState().refreshStatus();

    expect(store.getState()).toMatchObject({
      battery: { level: 0.82, charging: true },
      volume: 0.8,
      ringerMode: 'normal',
      notificationPermission: GRANTED_PERMISSION,
      backgroundExemption: 'exempt',
    });
  });

  test.each([
    [false, 'notExempt'],
    [null, 'notApplicable'],
  ])('maps isExemptFromOptimization %s to %s', async (isExemptFromOptimization, expected) => {
    const { store } = createTestContext({ isExemptFromOptimization });

    await store.getState().refreshStatus();

    expect(store.getState().backgroundExemption).toBe(expected);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('getVolume rejected'))],
    ['never settles', createPendingPromise],
    [
      'throws',
      () => {
        throw new Error('getVolume threw');
      },
    ],
  ])('replaces the previous value with null when its read %s', async (_failure, getVolume) => {
    const { services, store } = createTestContext();
    await store.getState().refreshStatus();
    services.volume.getVolume = getVolume;

    void store.getState().refreshStatus();
    await jest.advanceTimersByTimeAsync(2000);

    expect(store.getState().volume).toBeNull();
  });

  test('applies the other values while one read is pending', async () => {
    const { services, store } = createTestContext();
    services.battery.getStatus = createPendingPromise;

    void store.getState().refreshStatus();
    await flushPromises();

    expect(store.getState().volume).toBe(0.8);
  });

  test('keeps a newer result when an earlier read times out', async () => {
    const { services, store } = createTestContext();
    jest.spyOn(services.volume, 'getVolume').mockImplementationOnce(createPendingPromise);

    void store.getState().refreshStatus();
    await store.getState().refreshStatus();
    await jest.advanceTimersByTimeAsync(2000);

    expect(store.getState().volume).toBe(0.8);
  });

  test('does not notify subscribers when every value is equal', async () => {
    const { services, store } = createTestContext();
    await store.getState().refreshStatus();
    services.phone.setState({ battery: { level: 0.82, charging: true } });
    const listener = jest.fn();
    store.subscribe(listener);

    await store.getState().refreshStatus();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('startWatching', () => {
  test('reads the status immediately', async () => {
    const { store } = createTestContext();

    store.getState().startWatching();
    await flushPromises();

    expect(store.getState().volume).toBe(0.8);
  });

  test.each([
    { battery: { level: 0.5, charging: false } },
    { volume: 0.3 },
    { ringerMode: 'silent' },
  ])('applies the change %j', async (change) => {
    const { services, store } = createTestContext();
    store.getState().startWatching();

    services.phone.setState(change);
    await flushPromises();

    expect(store.getState()).toMatchObject(change);
  });

  test('reads the status on return to the foreground', async () => {
    const { services, store } = createTestContext({ isInForeground: false });
    store.getState().startWatching();
    await flushPromises();

    services.phone.setState({ isExemptFromOptimization: false, isInForeground: true });
    await flushPromises();

    expect(store.getState().backgroundExemption).toBe('notExempt');
  });

  test('ignores events after unsubscribe', async () => {
    const { services, store } = createTestContext();
    const unsubscribe = store.getState().startWatching();
    await flushPromises();

    unsubscribe();
    services.phone.setState({ volume: 0.3 });
    await flushPromises();

    expect(store.getState().volume).toBe(0.8);
  });
});
