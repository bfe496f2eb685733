import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createTreatment, FACTORY_TIME } from '../../dev/testing/factories';
import { getInsulinCountU, launchStores } from '../../dev/testing/launchStores';
import { DAY_MS, HOUR_MS } from '../domain/time/durations';
import { STORAGE_TIMEOUT_MS } from './storage/storageTimeout';

const dose = createTreatment({ givenAt: FACTORY_TIME + HOUR_MS });
const laterDose = { ...dose, amount: 5, givenAt: dose.givenAt + HOUR_MS };
let services;
let stores;
let actions;

beforeEach(async () => {
  jest.useFakeTimers({ now: FACTORY_TIME });
  services = createFakeServices();
  stores = await launchStores(services);
  actions = stores.treatments.getState();
  await stores.supplies.getState().enterPumpReading(30);
  jest.advanceTimersByTime(3 * HOUR_MS);
});

async function relaunchStores() {
  await jest.runAllTimersAsync();
  stores = await launchStores(services);
  actions = stores.treatments.getState();
}

function getTreatments() {
  return stores.treatments.getState().treatments;
}

function getTreatmentKeys() {
  return [...services.storage.items.keys()].filter((key) => key.startsWith('treatment:'));
}

test('lists treatments newest first', async () => {
  const newerDose = createTreatment({ givenAt: dose.givenAt + 1 });
  await actions.addTreatment(newerDose);
  await actions.addTreatment(dose);

  expect(getTreatments()).toEqual([newerDose, dose]);
});

test('an update of givenAt moves the treatment to its sorted index', async () => {
  const middleDose = createTreatment({ givenAt: dose.givenAt + 1 });
  const newestDose = createTreatment({ givenAt: laterDose.givenAt + 1 });
  await Promise.all([dose, middleDose, newestDose].map(actions.addTreatment));

  await actions.updateTreatment(laterDose);

  expect(getTreatments()).toEqual([newestDose, laterDose, middleDose]);
});

test('stores one treatment for two concurrent adds with the same id', async () => {
  await Promise.all([actions.addTreatment(dose), actions.addTreatment(laterDose)]);
  await relaunchStores();

  expect(getTreatments()).toEqual([dose]);
});

test('an update keeps the stored createdAt', async () => {
  await actions.addTreatment(dose);
  await actions.updateTreatment({ ...dose, createdAt: 0 });

  expect(getTreatments()).toEqual([dose]);
});

test('rejects an update of an unknown id', async () => {
  await expect(actions.updateTreatment(dose)).rejects.toThrow(`no treatment has id ${dose.id}`);
});

test('rejects a treatment that could not be loaded again', async () => {
  await expect(actions.addTreatment({ ...dose, amount: 0 })).rejects.toThrow('amount');
});

test.each([
  ['add', () => actions.addTreatment(createTreatment({ givenAt: dose.givenAt }))],
  ['update', () => actions.updateTreatment(laterDose)],
  ['delete', () => actions.deleteTreatment(dose.id)],
])('%s rejects and changes nothing on a full disk', async (_name, runAction) => {
  await actions.addTreatment(dose);
  services.storage.writeFailure = 'reject';

  await expect(runAction()).rejects.toThrow();

  expect(getTreatments()).toEqual([dose]);
});

test('a delete removes the copy left by an edit that completed after its timeout', async () => {
  await actions.addTreatment(dose);
  const { setItem } = services.storage;
  jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, 2 * STORAGE_TIMEOUT_MS));
    await setItem(key, text);
  });
  const edit = Promise.allSettled([actions.updateTreatment(laterDose)]);
  await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);
  await edit;

  await actions.deleteTreatment(dose.id);
  await relaunchStores();

  expect(getTreatments()).toEqual([]);
});

describe('an edit that is interrupted before its old key is removed', () => {
  async function interruptEdit(originalDose) {
    await actions.addTreatment(originalDose);
    jest.spyOn(services.storage, 'removeItem').mockRejectedValueOnce(new Error('interrupted'));
    await actions.updateTreatment(laterDose);
    await relaunchStores();
  }

  test('counts the edited dose once', async () => {
    await interruptEdit(dose);

    expect(getInsulinCountU(stores)).toBe(25);
  });

  test('has its old key removed by the next launch', async () => {
    await interruptEdit(dose);
    await jest.runAllTimersAsync();

    expect(getTreatmentKeys()).toHaveLength(1);
  });

  test('is not replaced by the old copy when an older page loads', async () => {
    await interruptEdit({ ...dose, givenAt: FACTORY_TIME - 90 * DAY_MS });

    await stores.history.getState().loadOlderHistory();

    expect(getTreatments()).toEqual([laterDose]);
  });

  test('leaves no copy on an older page after a delete', async () => {
    await interruptEdit({ ...dose, givenAt: FACTORY_TIME - 90 * DAY_MS });

    await actions.deleteTreatment(dose.id);

    expect(getTreatmentKeys()).toEqual([]);
  });
});

describe.each([
  ['a stored dose is corrupt', () => services.storage.items.set(getTreatmentKeys()[0], '{"ver')],
  [
    'the keys cannot be listed',
    () => jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('unavailable')),
  ],
])('when %s', (_name, breakStorage) => {
  beforeEach(async () => {
    await actions.addTreatment(dose);
    breakStorage();
    await relaunchStores();
  });

  test('the count stays unknown across relaunches', async () => {
    await relaunchStores();

    expect(getInsulinCountU(stores)).toBeNull();
  });

  test('the count stays unknown after another dose is added', async () => {
    await actions.addTreatment(createTreatment({ givenAt: laterDose.givenAt }));

    expect(getInsulinCountU(stores)).toBeNull();
  });

  test('a new pump reading makes the count known', async () => {
    await stores.supplies.getState().enterPumpReading(26);

    expect(getInsulinCountU(stores)).toBe(26);
  });

  test('undoing that pump reading makes the count unknown again', async () => {
    const undo = await stores.supplies.getState().enterPumpReading(26);
    await undo();

    expect(getInsulinCountU(stores)).toBeNull();
  });
});

test('a pump reading in the minute of a corrupt dose keeps the count known on relaunch', async () => {
  await actions.addTreatment(createTreatment({ givenAt: Date.now() }));
  services.storage.items.set(getTreatmentKeys()[0], '');
  await relaunchStores();

  await stores.supplies.getState().enterPumpReading(26);
  await relaunchStores();

  expect(getInsulinCountU(stores)).toBe(26);
});
