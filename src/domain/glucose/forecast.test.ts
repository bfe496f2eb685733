import { createReading, FACTORY_TIME } from '../../../dev/testing/factories';
import { calculateForecast } from './forecast';
import { EMPTY_READING_BUFFER, mergeReadings } from './mergeReadings';

/** `values` is oldest first. `offsetsSec` defaults to steps of 5 min. */
function calculateForecastFor(values, offsetsSec = values.map((_, index) => index * 300)) {
  const rows = values.map((mgdl, index) =>
    createReading({ mgdl, at: FACTORY_TIME + offsetsSec[index] * 1000 }),
  );
  const { readings } = mergeReadings(EMPTY_READING_BUFFER, rows, rows.at(-1).at);
  return calculateForecast(readings, 20);
}

test.each([
  [[110, 100, 90, 82], { slopeMgdlPerMin: -1.88, mgdl: 43.8 }],
  [[110, 100, 90], { slopeMgdlPerMin: -2, mgdl: 50 }],
  [[105, 100, 95, 90], { slopeMgdlPerMin: -1, mgdl: 70 }],
  [[56, 61, 66], { slopeMgdlPerMin: 1, mgdl: 86 }],
])('fits %j exactly', (values, expected) => {
  expect(calculateForecastFor(values)).toEqual(expected);
});

test('returns null without readings', () => {
  expect(calculateForecast([], 20)).toBeNull();
});

test('returns null for two readings', () => {
  expect(calculateForecastFor([100, 80])).toBeNull();
});

test('returns null when a duplicate is one of three rows', () => {
  expect(calculateForecastFor([100, 100, 92], [0, 9, 300])).toBeNull();
});

test('returns null when the readings span less than 5 min', () => {
  expect(calculateForecastFor([100, 98, 96], [0, 60, 120])).toBeNull();
});

test('calculates the same slope when two uploaders send every reading', () => {
  const forecast = calculateForecastFor([110, 110, 100, 100, 90, 90], [0, 4, 300, 304, 600, 604]);

  expect(forecast.slopeMgdlPerMin).toBe(-2);
});

test('includes a reading 15 min 30 s before the newest', () => {
  expect(calculateForecastFor([110, 100, 90], [0, 630, 930])).not.toBeNull();
});

test('excludes a reading 15 min 31 s before the newest', () => {
  expect(calculateForecastFor([110, 100, 90], [0, 631, 931])).toBeNull();
});
