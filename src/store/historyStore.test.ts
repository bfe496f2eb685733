import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createNight, createTreatment, FACTORY_TIME } from '../../dev/testing/factories';
import { getInsulinCountU, launchStores } from '../../dev/testing/launchStores';
import { DAY_MS, HOUR_MS } from '../domain/time/durations';

beforeEach(() => {
  jest.useFakeTimers({ now: FACTORY_TIME });
});

/** Stores one night and one 1 U dose for each age in `agesDays`. */
async function createServicesWithHistory(agesDays) {
  const services = createFakeServices();
  const stores = await launchStores(services);
  for (const ageDays of agesDays) {
    const at = FACTORY_TIME - ageDays * DAY_MS;
    await stores.nights.getState().saveNight(createNight({ startedAt: at }));
    await stores.treatments.getState().addTreatment(createTreatment({ amount: 1, givenAt: at }));
  }
  return services;
}

function createDayRange(dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => dayIndex);
}

function getLoadedCounts({ nights, treatments }) {
  return [nights.getState().nights.length, treatments.getState().treatments.length];
}

async function countKeysReadAtLaunch(dayCount) {
  const services = await createServicesWithHistory(createDayRange(dayCount));
  const getItems = jest.spyOn(services.storage, 'getItems');
  await launchStores(services);
  return getItems.mock.calls.flatMap(([keys]) => keys).length;
}

test('launch reads as many keys with a year of data as with a month', async () => {
  expect(await countKeysReadAtLaunch(365)).toBe(await countKeysReadAtLaunch(30));
});

test('launch loads the current night and the 14 before it', async () => {
  const stores = await launchStores(await createServicesWithHistory(createDayRange(40)));

  expect(getLoadedCounts(stores)).toEqual([15, 15]);
});

test('paging until hasOlderHistory is false loads every record once', async () => {
  const stores = await launchStores(await createServicesWithHistory(createDayRange(100)));

  while (stores.history.getState().hasOlderHistory) {
    await stores.history.getState().loadOlderHistory();
  }

  expect(getLoadedCounts(stores)).toEqual([100, 100]);
});

test('one page skips an interval that has no records', async () => {
  const stores = await launchStores(await createServicesWithHistory([0, 400, 800]));

  await stores.history.getState().loadOlderHistory();

  expect(getLoadedCounts(stores)).toEqual([2, 2]);
});

test('saving a night again replaces it', async () => {
  const services = createFakeServices();
  const { saveNight } = (await launchStores(services)).nights.getState();
  const night = createNight();
  const endedNight = { ...night, endedAt: FACTORY_TIME + 9 * HOUR_MS };

  await saveNight(night);
  await saveNight(endedNight);

  expect((await launchStores(services)).nights.getState().nights).toEqual([endedNight]);
});

describe('with a 100 U snapshot and 60 later daily doses of 1 U', () => {
  let services;

  beforeEach(async () => {
    services = await createServicesWithHistory(createDayRange(60));
    jest.setSystemTime(FACTORY_TIME - 60 * DAY_MS);
    await (await launchStores(services)).supplies.getState().enterPumpReading(100);
    jest.setSystemTime(FACTORY_TIME + HOUR_MS);
  });

  test('launch loads every dose since the snapshot', async () => {
    expect(getInsulinCountU(await launchStores(services))).toBe(40);
  });

  test('undoing a newer snapshot after a reload loads the older doses', async () => {
    const stores = await launchStores(services);
    const undo = await stores.supplies.getState().enterPumpReading(150);
    await stores.supplies.getState().loadSupplies();

    await undo();

    expect(getInsulinCountU(stores)).toBe(40);
  });
});
