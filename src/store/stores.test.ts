import { createFakeServices } from '../../dev/fakes/fakeServices';
import fixture from '../../dev/fixtures/storedDataV1.json';
import { getInsulinCountU, launchStores } from '../../dev/testing/launchStores';
import { createDeviceIdLoader } from '../monitor/household/deviceId';
import { createMonitor } from '../monitor/monitor';

const FIXTURE_KEYS = Object.keys(fixture.storage);
let services;

beforeEach(() => {
  jest.useFakeTimers({ now: fixture.savedAt });
  services = createFakeServices();
  for (const [key, value] of Object.entries(fixture.storage)) {
    services.storage.items.set(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(fixture.secureStorage)) {
    services.secureStorage.items.set(key, value);
  }
});

async function loadAllPages() {
  const stores = await launchStores(services);
  await stores.history.getState().loadSince(0);
  await jest.runAllTimersAsync();
  return stores;
}

/** Returns the loaded counterpart of the fixture's value for `key`. */
function getLoadedValue(stores, key) {
  const [prefix, , id] = key.split(':');
  const { settings, profile, source } = stores.settings.getState();
  const household = stores.household.getState();
  const monitor = stores.monitor.getState();
  const valuesByPrefix = {
    settings,
    profile,
    source: { source, tokenKey: fixture.storage.source.data.tokenKey },
    supplies: stores.supplies.getState().supplies,
    treatment: stores.treatments.getState().treatments.find((treatment) => treatment.id === id),
    night: stores.nights.getState().nights.find((night) => night.id === id),
    monitor: { ...monitor, savedAt: monitor.previousLaunchSavedAt },
    household,
    householdMembers: household.members,
    incomingAlert: household,
  };
  return valuesByPrefix[prefix];
}

function expectKeyToBeLoaded(stores, key) {
  expect(getLoadedValue(stores, key)).toMatchObject(fixture.storage[key].data);
}

describe('the version 1 fixture', () => {
  test.each(FIXTURE_KEYS)('loads %s whole', async (key) => {
    expectKeyToBeLoaded(await loadAllPages(), key);
  });

  test('has every key that launch reads', async () => {
    const getItems = jest.spyOn(services.storage, 'getItems');

    await loadAllPages();

    expect(getItems.mock.calls.flatMap(([keys]) => keys).sort()).toEqual([...FIXTURE_KEYS].sort());
  });

  test('loads the source token', async () => {
    expect((await loadAllPages()).settings.getState().sourceToken).toBe('fixture-read-token');
  });

  test('loads the device id', async () => {
    expect(await createDeviceIdLoader(services)()).toBe(fixture.secureStorage.householdDeviceId);
  });

  test('gives an insulin count of 46 U', async () => {
    expect(getInsulinCountU(await loadAllPages())).toBe(46);
  });
});

describe.each(FIXTURE_KEYS)('when %s is corrupt', (corruptKey) => {
  const corruptText = JSON.stringify(fixture.storage[corruptKey]).slice(0, 30);

  beforeEach(() => {
    services.storage.items.set(corruptKey, corruptText);
  });

  test('only that key is reported', async () => {
    const { problems } = (await loadAllPages()).storageProblems.getState();

    expect(problems).toEqual([{ key: corruptKey, cause: 'invalidData' }]);
  });

  test('its text is kept in place and in a backup', async () => {
    await loadAllPages();

    const entries = [...services.storage.items].filter(([, text]) => text === corruptText);

    expect(entries.map(([key]) => key)).toEqual([corruptKey, expect.stringMatching(/^backup:/)]);
  });

  test('the other keys load', async () => {
    // Members are not shown without a membership.
    const skippedKeys =
      corruptKey === 'household' ? [corruptKey, 'householdMembers'] : [corruptKey];

    const stores = await loadAllPages();

    for (const key of FIXTURE_KEYS) {
      if (!skippedKeys.includes(key)) expectKeyToBeLoaded(stores, key);
    }
  });

  test('the running night resumes', async () => {
    const stores = await launchStores(services);
    const monitor = createMonitor({ services, stores, onTick: () => undefined });

    monitor.startTicking();
    monitor.stopTicking();

    expect(stores.monitor.getState().mode).toBe('monitoring');
  });
});

test('a read that hangs does not stop the other keys from loading', async () => {
  const { getItems } = services.storage;
  services.storage.getItems = (keys) =>
    keys.includes('supplies') ? new Promise(() => undefined) : getItems(keys);

  const launch = launchStores(services);
  await jest.runAllTimersAsync();

  expectKeyToBeLoaded(await launch, 'monitor');
});
