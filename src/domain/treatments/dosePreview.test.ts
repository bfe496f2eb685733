import {
  createInsulinSnapshot,
  createTreatment,
  FACTORY_TIME,
} from '../../../dev/testing/factories';
import { calculateInsulinCount } from '../insulin/insulinCount';
import { HOUR_MS } from '../time/durations';
import { getDoseWarning, previewInsulinCount } from './dosePreview';
import type { Treatment } from './treatment';

const BEFORE_SNAPSHOT = FACTORY_TIME - HOUR_MS;

function createCount(insulinU: number, treatments: Treatment[] = []) {
  return calculateInsulinCount({ snapshot: createInsulinSnapshot({ insulinU }), treatments });
}

describe('previewInsulinCount', () => {
  const dose = createTreatment({ amount: 4 });

  test.each([
    ['a new dose', createTreatment({ amount: 1.5 }), 16.5],
    ['a new dose dated before the snapshot', createTreatment({ givenAt: BEFORE_SNAPSHOT }), 18],
    ['an edited amount', { ...dose, amount: 2 }, 20],
    ['a dose edited to carbs', { ...dose, unit: 'g' as const }, 22],
    ['a dose moved before the snapshot', { ...dose, givenAt: BEFORE_SNAPSHOT }, 22],
  ])('applies %s to 22 U less 4 U', (_case, draft, expectedCountU) => {
    expect(previewInsulinCount(createCount(22, [dose]), draft)).toMatchObject({
      countU: expectedCountU,
    });
  });
});

describe('getDoseWarning', () => {
  test.each([
    [15, 50, null],
    [15.05, 50, 'largeDose'],
    [10, 10, null],
    [10.05, 10, 'aboveCount'],
    [45, 30, 'aboveCount'],
  ])('for %d U with a count of %d U returns %s', (amount, countU, expectedWarning) => {
    const draft = createTreatment({ amount });

    expect(getDoseWarning(createCount(countU), draft, null)).toBe(expectedWarning);
  });

  test('returns largeDose without a snapshot', () => {
    const count = calculateInsulinCount({ snapshot: null, treatments: [] });

    expect(getDoseWarning(count, createTreatment({ amount: 16 }), null)).toBe('largeDose');
  });

  test('returns null for carbs', () => {
    const draft = createTreatment({ type: 'mealCarbs', amount: 60, unit: 'g' });

    expect(getDoseWarning(createCount(10), draft, null)).toBeNull();
  });

  test('compares an edited dose with the count that excludes it', () => {
    const dose = createTreatment({ amount: 8 });

    expect(getDoseWarning(createCount(10, [dose]), { ...dose, amount: 9 }, dose)).toBeNull();
  });

  test('returns null when only the note of a large dose changes', () => {
    const dose = createTreatment({ amount: 20 });

    expect(getDoseWarning(createCount(50, [dose]), { ...dose, note: 'Pizza' }, dose)).toBeNull();
  });
});
