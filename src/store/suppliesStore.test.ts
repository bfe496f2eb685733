import { createFakeServices } from '../../dev/fakes/fakeServices';
import { FACTORY_TIME } from '../../dev/testing/factories';
import { getInsulinCountU, launchStores } from '../../dev/testing/launchStores';
import { DAY_MS } from '../domain/time/durations';

const EARLIER_CHANGE_AT = FACTORY_TIME - 2 * DAY_MS;
let services;
let stores;
let actions;

beforeEach(async () => {
  jest.useFakeTimers({ now: FACTORY_TIME });
  services = createFakeServices();
  stores = await launchStores(services);
  actions = stores.supplies.getState();
  await actions.setChangedAt('pump', EARLIER_CHANGE_AT);
  await actions.enterPumpReading(22);
});

function getSupplies() {
  return stores.supplies.getState().supplies;
}

test('a pump change sets the date and restarts the count', async () => {
  await actions.recordPumpChange(120);

  expect([getSupplies().pumpChangedAt, getInsulinCountU(stores)]).toEqual([FACTORY_TIME, 120]);
});

test('a site-only change sets the date and keeps the count', async () => {
  await actions.recordPumpChange(null);

  expect([getSupplies().pumpChangedAt, getInsulinCountU(stores)]).toEqual([FACTORY_TIME, 22]);
});

test('editing the pump date keeps the count', async () => {
  await actions.setChangedAt('pump', FACTORY_TIME);

  expect(getInsulinCountU(stores)).toBe(22);
});

describe.each([
  ['pump reading', () => actions.enterPumpReading(50)],
  ['pump change', () => actions.recordPumpChange(120)],
  ['site-only change', () => actions.recordPumpChange(null)],
  ['sensor change', () => actions.setChangedAt('sensor', FACTORY_TIME)],
])('a %s', (_name, runAction) => {
  test('survives a relaunch', async () => {
    await runAction();

    expect((await launchStores(services)).supplies.getState().supplies).toEqual(getSupplies());
  });

  test('is reverted by its undo', async () => {
    const expectedSupplies = getSupplies();
    const undo = await runAction();

    await undo();

    expect(getSupplies()).toEqual(expectedSupplies);
  });

  test('rejects and changes nothing on a full disk', async () => {
    const expectedSupplies = getSupplies();
    services.storage.writeFailure = 'reject';

    await expect(runAction()).rejects.toThrow();

    expect(getSupplies()).toBe(expectedSupplies);
  });
});

test('a repeated undo removes only its own snapshot', async () => {
  const undo = await actions.enterPumpReading(50);

  await Promise.all([undo(), undo()]);

  expect(getInsulinCountU(stores)).toBe(22);
});

test('an undo keeps a date that was edited afterwards', async () => {
  const undo = await actions.recordPumpChange(120);
  await actions.setChangedAt('pump', FACTORY_TIME - DAY_MS);

  await undo();

  expect(getSupplies().pumpChangedAt).toBe(FACTORY_TIME - DAY_MS);
});

test('concurrent actions all apply', async () => {
  await Promise.all([actions.saveDetails({ pumpDays: 2 }), actions.setChangedAt('sensor', 5)]);

  expect(getSupplies()).toMatchObject({ pumpDays: 2, sensorChangedAt: 5 });
});

test('keeps the 10 newest snapshots', async () => {
  for (let insulinU = 1; insulinU <= 12; insulinU += 1) await actions.enterPumpReading(insulinU);

  const snapshotUnits = getSupplies().insulinSnapshots.map(({ insulinU }) => insulinU);

  expect(snapshotUnits).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test.each([-1, 200.5, NaN])('rejects a pump reading of %d U', async (insulinU) => {
  await expect(actions.enterPumpReading(insulinU)).rejects.toThrow(RangeError);
});

test('rejects a change date in the future', async () => {
  await expect(actions.setChangedAt('sensor', FACTORY_TIME + 1)).rejects.toThrow(RangeError);
});
