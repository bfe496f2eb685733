import { createInsulinCount, evaluateRow } from '../../../dev/testing/checklistFactories';
import { createInsulinSnapshot, FACTORY_TIME } from '../../../dev/testing/factories';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { HOUR_MS } from '../time/durations';

const NO_SNAPSHOT = { status: 'noSnapshot', snapshot: null };

describe('insulin row', () => {
  test.each([
    [50, [4], 'pass', '46 U left, 26 U above your 20 U minimum'],
    [24, [4], 'pass', '20 U left, exactly your 20 U minimum'],
    [20.7, Array(7).fill(0.1), 'pass', '20 U left, exactly your 20 U minimum'],
    [24, [4.05], 'fail', '19.95 U left, 0.05 U short of your 20 U minimum'],
    [4, [4], 'fail', '0 U left, 20 U short of your 20 U minimum'],
    [30, [45], 'fail', 'More insulin is logged than the pump held'],
  ])('with %d U and doses %j returns %s: %s', (snapshotU, dosesU, status, detail) => {
    const insulinCount = createInsulinCount(snapshotU, dosesU);

    expect(evaluateRow('insulin', { insulinCount })).toMatchObject({ status, detail });
  });

  test('compares the count with the configured minInsulinU', () => {
    const settings = { ...DEFAULT_SETTINGS, minInsulinU: 51 };

    expect(evaluateRow('insulin', { settings }).status).toBe('fail');
  });

  test.each([NO_SNAPSHOT, { status: 'unreadableTreatment', snapshot: createInsulinSnapshot() }])(
    'fails and asks for the pump’s units when the count is $status',
    (insulinCount) => {
      expect(evaluateRow('insulin', { insulinCount })).toMatchObject({
        status: 'fail',
        hint: 'Enter the units that the pump shows.',
        fixAction: 'updateInsulin',
      });
    },
  );

  test.each([
    [4, 'changePump'],
    [45, 'openSupplies'],
  ])('with 22 U and a dose of %d U offers %s', (doseU, expectedAction) => {
    const insulinCount = createInsulinCount(22, [doseU]);

    expect(evaluateRow('insulin', { insulinCount }).fixAction).toBe(expectedAction);
  });
});

describe('pump reading row', () => {
  test.each([
    [12 * HOUR_MS, 'pass', null],
    [12 * HOUR_MS + 1, 'warn', 'updateInsulin'],
    [24 * HOUR_MS, 'warn', 'updateInsulin'],
    [24 * HOUR_MS + 1, 'fail', 'updateInsulin'],
  ])('with a snapshot age of %i ms returns %s', (ageMs, status, fixAction) => {
    const row = evaluateRow('pumpReading', { now: FACTORY_TIME + ageMs });

    expect(row).toMatchObject({ status, fixAction });
  });

  test('is hidden without a snapshot', () => {
    expect(evaluateRow('pumpReading', { insulinCount: NO_SNAPSHOT })).toBeUndefined();
  });
});
