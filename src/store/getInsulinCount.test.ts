import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createTreatment, FACTORY_TIME } from '../../dev/testing/factories';
import { getInsulinCountU, launchStores } from '../../dev/testing/launchStores';
import { getInsulinSufficiency } from '../domain/insulin/insulinSufficiency';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations';
import { getInsulinCount } from './getInsulinCount';

const MIN_INSULIN_U = 20;
let stores;

beforeEach(async () => {
  jest.useFakeTimers({ now: FACTORY_TIME });
  stores = await launchStores(createFakeServices());
});

function enterPumpReading(insulinU) {
  return stores.supplies.getState().enterPumpReading(insulinU);
}

function changePump(insulinU) {
  jest.advanceTimersByTime(10 * MINUTE_MS);
  return stores.supplies.getState().recordPumpChange(insulinU);
}

async function logDose(amount, overrides = {}) {
  jest.advanceTimersByTime(10 * MINUTE_MS);
  const now = Date.now();
  const dose = createTreatment({ amount, givenAt: now, createdAt: now, ...overrides });
  await stores.treatments.getState().addTreatment(dose);
  return dose;
}

function editDose(dose, changes) {
  return stores.treatments.getState().updateTreatment({ ...dose, ...changes });
}

function deleteDose(dose) {
  return stores.treatments.getState().deleteTreatment(dose.id);
}

function getResult() {
  const sufficiency = getInsulinSufficiency(getInsulinCount(stores), MIN_INSULIN_U);
  return { countU: getInsulinCountU(stores), ...sufficiency };
}

test('is unknown with no snapshot', async () => {
  await logDose(4);

  expect(getResult()).toEqual({ countU: null, status: 'unknown' });
});

test('is enough at exactly minInsulinU', async () => {
  await enterPumpReading(24);
  await logDose(4);

  expect(getResult()).toEqual({ countU: 20, status: 'enough', marginU: 0 });
});

test('is short at 0.05 U below minInsulinU', async () => {
  await enterPumpReading(24);
  await logDose(4.05);

  expect(getResult()).toEqual({ countU: 19.95, status: 'short', shortfallU: 0.05 });
});

test('rises when a dose is deleted', async () => {
  await enterPumpReading(22);
  await deleteDose(await logDose(4));

  expect(getResult()).toEqual({ countU: 22, status: 'enough', marginU: 2 });
});

test('falls again when a deleted dose is restored', async () => {
  await enterPumpReading(22);
  const dose = await logDose(4);
  await deleteDose(dose);
  await stores.treatments.getState().addTreatment(dose);

  expect(getResult()).toEqual({ countU: 18, status: 'short', shortfallU: 2 });
});

test('is negative when the doses exceed the snapshot', async () => {
  await enterPumpReading(30);
  await logDose(45);

  expect(getResult()).toEqual({ countU: -15, status: 'negative', shortfallU: 35 });
});

test('follows an edit of the amount', async () => {
  await enterPumpReading(30);
  await editDose(await logDose(45), { amount: 4.5 });

  expect(getResult()).toMatchObject({ countU: 25.5, status: 'enough' });
});

test('excludes a dose that is edited to carbs', async () => {
  await enterPumpReading(22);
  await editDose(await logDose(4), { type: 'fastCarbs', unit: 'g' });

  expect(getResult()).toMatchObject({ countU: 22, status: 'enough' });
});

test('excludes a dose that is back-dated to before the snapshot', async () => {
  await enterPumpReading(22);
  await logDose(4, { givenAt: FACTORY_TIME - 30 * MINUTE_MS });

  expect(getResult()).toMatchObject({ countU: 22, status: 'enough' });
});

test('includes a back-dated dose whose time is edited to after the snapshot', async () => {
  await enterPumpReading(22);
  const dose = await logDose(4, { givenAt: FACTORY_TIME - 30 * MINUTE_MS });
  await editDose(dose, { givenAt: FACTORY_TIME + 5 * MINUTE_MS });

  expect(getResult()).toMatchObject({ countU: 18, status: 'short' });
});

test('includes a dose in the snapshot minute that is saved after the snapshot', async () => {
  jest.advanceTimersByTime(30 * SECOND_MS);
  await enterPumpReading(22);
  await logDose(4, { givenAt: FACTORY_TIME, createdAt: FACTORY_TIME + 45 * SECOND_MS });

  expect(getResult()).toMatchObject({ countU: 18, status: 'short' });
});

describe('after 22 U, a 4 U dose, a pump change to 120 U and a 2 U dose', () => {
  let firstDose;
  let undoPumpChange;

  beforeEach(async () => {
    await enterPumpReading(22);
    firstDose = await logDose(4);
    undoPumpChange = await changePump(120);
    await logDose(2);
  });

  test('counts from the pump change', () => {
    expect(getResult()).toMatchObject({ countU: 118, status: 'enough' });
  });

  test('does not change when the earlier dose is deleted', async () => {
    await deleteDose(firstDose);

    expect(getResult()).toMatchObject({ countU: 118, status: 'enough' });
  });

  test('counts both doses from the earlier snapshot when the change is undone', async () => {
    await undoPumpChange();

    expect(getResult()).toMatchObject({ countU: 16, status: 'short' });
  });
});

test('has no floating-point drift over seven doses of 0.1 U', async () => {
  await enterPumpReading(20.7);
  for (let doseIndex = 0; doseIndex < 7; doseIndex += 1) await logDose(0.1);

  expect(getResult()).toEqual({ countU: 20, status: 'enough', marginU: 0 });
});

test('includes type other in units and excludes carbs', async () => {
  await enterPumpReading(25);
  await logDose(6, { type: 'other' });
  await logDose(40, { type: 'mealCarbs', unit: 'g' });

  expect(getResult()).toMatchObject({ countU: 19, status: 'short' });
});
