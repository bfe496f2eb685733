import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import { createMonitor, type Monitor } from '../../src/monitor/monitor';
import type { MonitorData } from '../../src/store/monitorStore';
import { createStores, loadStores, type Stores } from '../../src/store/stores';
import type { FakePhoneState } from '../fakes/fakePhone';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { createFakeStorage } from '../fakes/fakeStorage';
import { FACTORY_TIME } from './factories';
import { parseTrace } from './parseTrace';

/** One launch of the monitor, without a screen. */
interface MonitorHarness {
  services: FakeServices;
  stores: Stores;
  monitor: Monitor;
  onTick: jest.Mock;
  getState: () => MonitorData;
  getPhone: () => FakePhoneState;
}

/** Gives each test of the calling file fake timers that start at FACTORY_TIME. */
export function installFakeTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: FACTORY_TIME });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export async function advanceSeconds(seconds: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
}

export async function advanceMinutes(minutes: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
}

/** Moves the clock without running any timer, as a suspended app or a clock change does. */
export function moveClock(minutes: number): void {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
}

/** Makes the source serve each reading of `trace` from its minute after FACTORY_TIME onwards. */
function serveTrace(services: FakeServices, trace: string): void {
  const source = services.glucoseSource;
  const { fetchReadings } = source;
  const readings = parseTrace(trace, FACTORY_TIME);
  source.fetchReadings = (...args) => {
    if (trace !== '') source.readings = readings.filter(({ at }) => at <= Date.now());
    return fetchReadings(...args);
  };
}

/** Creates a monitor that is neither loaded nor started. An empty `trace` leaves the source as is. */
export function createMonitorHarness(trace: string, previous?: MonitorHarness): MonitorHarness {
  previous?.monitor.stopTicking();
  const storage = createFakeStorage(previous?.services.storage.items);
  const services = { ...createFakeServices(), storage };
  serveTrace(services, trace);
  const stores = createStores(services);
  const onTick = jest.fn();
  const monitor = createMonitor({ services, stores, onTick });
  const getState = stores.monitor.getState;
  return { services, stores, monitor, onTick, getState, getPhone: services.phone.getState };
}

export async function startMonitor(harness: MonitorHarness): Promise<MonitorHarness> {
  const { stores, monitor } = harness;
  await loadStores(stores);
  if (stores.settings.getState().source === null) {
    const source = { kind: 'standard', url: 'https://source.example/readings' } as const;
    await stores.settings.getState().saveSource(source, '');
  }
  monitor.startTicking();
  await advanceSeconds(0);
  return harness;
}

/** Starts a monitor with no night. With `previous`, it is a relaunch on the same storage. */
export function launchMonitor(trace = '', previous?: MonitorHarness): Promise<MonitorHarness> {
  return startMonitor(createMonitorHarness(trace, previous));
}

export async function launchNight(trace = ''): Promise<MonitorHarness> {
  const harness = await launchMonitor(trace);
  harness.monitor.startNight([]);
  await advanceSeconds(0);
  return harness;
}
