import { convertThresholdToMgdl, formatGlucose, formatGlucoseWithUnit } from './units';

test.each([
  [82, 'mgdl', '82'],
  [43.8, 'mgdl', '44'],
  [40, 'mgdl', '40'],
  [400, 'mgdl', '400'],
  [82, 'mmol', '4.6'],
  [180, 'mmol', '10.0'],
])('formats %d mg/dL in %s as %s', (mgdl, unit, expected) => {
  expect(formatGlucose(mgdl, unit)).toBe(expected);
});

test.each([
  [13, 'mgdl', 'LOW'],
  [39, 'mmol', 'LOW'],
  [401, 'mgdl', 'HIGH'],
])('formats the out-of-range value %d in %s as %s', (mgdl, unit, expected) => {
  expect(formatGlucose(mgdl, unit)).toBe(expected);
});

test('appends the unit to a number', () => {
  expect(formatGlucoseWithUnit(82, 'mmol')).toBe('4.6 mmol/L');
});

test('appends no unit to LOW', () => {
  expect(formatGlucoseWithUnit(39, 'mgdl')).toBe('LOW');
});

test.each([
  [3.1, 55],
  [3.9, 70],
  [13.9, 250],
  [2.2, 40],
  [22.2, 400],
])('converts the threshold %d mmol/L to %d mg/dL', (mmol, expectedMgdl) => {
  expect(convertThresholdToMgdl(mmol, 'mmol')).toBe(expectedMgdl);
});

test('leaves a threshold in mg/dL unchanged', () => {
  expect(convertThresholdToMgdl(72, 'mgdl')).toBe(72);
});

test.each([
  [2.1, 'mmol'],
  [22.3, 'mmol'],
  [3.85, 'mmol'],
  [39, 'mgdl'],
  [70.5, 'mgdl'],
])('returns null for the threshold %d in %s', (value, unit) => {
  expect(convertThresholdToMgdl(value, unit)).toBeNull();
});
