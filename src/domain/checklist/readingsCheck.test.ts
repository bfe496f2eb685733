import { evaluateRow } from '../../../dev/testing/checklistFactories';
import { createReading, FACTORY_TIME } from '../../../dev/testing/factories';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { MINUTE_MS } from '../time/durations';

function createGlucoseStatus(agesMin: number[], overrides = {}) {
  const readings = agesMin.map((age) => createReading({ at: FACTORY_TIME - age * MINUTE_MS }));
  return { readings, lastFetchFailure: null, hasFutureReadings: false, ...overrides };
}

test.each([
  [10 * MINUTE_MS, 'pass'],
  [10 * MINUTE_MS + 1, 'warn'],
  [20 * MINUTE_MS - 1, 'warn'],
  [20 * MINUTE_MS, 'fail'],
])('with a newest reading that is %i ms old returns %s', (ageMs, expectedStatus) => {
  expect(evaluateRow('readings', { now: FACTORY_TIME + ageMs }).status).toBe(expectedStatus);
});

test('fails at the configured staleMin, even when that is 10 min', () => {
  const settings = { ...DEFAULT_SETTINGS, staleMin: 10 };
  const glucose = createGlucoseStatus([10, 15, 20]);

  expect(evaluateRow('readings', { settings, glucose }).status).toBe('fail');
});

test('displays the newest reading in the carer’s unit', () => {
  const settings = { ...DEFAULT_SETTINGS, unit: 'mmol' };
  const glucose = createGlucoseStatus([2, 7, 12]);

  expect(evaluateRow('readings', { settings, glucose }).detail).toBe('6.1 mmol/L, 2 min ago');
});

test.each([
  ['unreachable', 'checkAgain'],
  ['timeout', 'checkAgain'],
  ['serverError', 'checkAgain'],
  ['notFound', 'openSource'],
  ['redirected', 'openSource'],
  ['wrongFormat', 'openSource'],
  ['tooLarge', 'openSource'],
])('warns after a fetch failure of %s and offers %s', (lastFetchFailure, fixAction) => {
  const glucose = createGlucoseStatus([0, 5, 10], { lastFetchFailure });

  expect(evaluateRow('readings', { glucose })).toMatchObject({ status: 'warn', fixAction });
});

test('warns when the readings are too sparse for a forecast', () => {
  expect(evaluateRow('readings', { glucose: createGlucoseStatus([0, 15]) })).toMatchObject({
    status: 'warn',
    hint: expect.stringContaining('Too few recent readings'),
  });
});

test('warns when rows are dated in the future', () => {
  const glucose = createGlucoseStatus([0, 5, 10], { hasFutureReadings: true });

  expect(evaluateRow('readings', { glucose })).toMatchObject({
    status: 'warn',
    hint: expect.stringContaining('dated in the future'),
  });
});

test('fails without any reading', () => {
  expect(evaluateRow('readings', { glucose: createGlucoseStatus([]) }).status).toBe('fail');
});

test('fails when the token is refused, even with a fresh reading', () => {
  const glucose = createGlucoseStatus([0, 5, 10], { lastFetchFailure: 'tokenRefused' });

  expect(evaluateRow('readings', { glucose })).toMatchObject({
    status: 'fail',
    detail: 'Token refused',
    fixAction: 'openSource',
  });
});

test('fails when the newest reading is stale and the last fetch failed', () => {
  const glucose = createGlucoseStatus([25], { lastFetchFailure: 'timeout' });

  expect(evaluateRow('readings', { glucose }).status).toBe('fail');
});
