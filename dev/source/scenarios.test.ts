import { calculateForecast } from '../../src/domain/glucose/forecast';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { generateScenarioRows } from './scenarios';

const STARTED_AT = Date.UTC(2026, 0, 12, 21, 2);

function generateRows(scenario, elapsedMin) {
  const now = STARTED_AT + elapsedMin * MINUTE_MS;
  return generateScenarioRows({ scenario, scenarioStartedAt: STARTED_AT, now });
}

function getNightValues(scenario) {
  return Array.from({ length: 120 }, (_, index) => generateRows(scenario, index * 5)[0].mgdl);
}

test.each([
  ['steady', 100, 140],
  ['falling', 70, 140],
  ['low', 55, 69],
  ['urgentLow', 46, 54],
  ['high', 251, 300],
])('%s stays within %d..%d mg/dL all night', (scenario, min, max) => {
  expect(getNightValues(scenario).filter((mgdl) => mgdl < min || mgdl > max)).toEqual([]);
});

test.each([0, 5, 10, 15])('falling forecasts a low after %d min', (elapsedMin) => {
  expect(calculateForecast(generateRows('falling', elapsedMin), 20).mgdl).toBeLessThan(70);
});

test('falling no longer forecasts a low after 25 min', () => {
  expect(calculateForecast(generateRows('falling', 25), 20).mgdl).toBeGreaterThan(70);
});

test('high starts with a 30 min run above 250 mg/dL', () => {
  const values = generateRows('high', 0).map(({ mgdl }) => mgdl);

  expect(Math.min(...values.slice(0, 7))).toBeGreaterThan(250);
});

test('a row does not change as time passes', () => {
  expect(generateRows('falling', 30).slice(6)).toEqual(generateRows('falling', 0).slice(0, -6));
});

test('old adds no rows as time passes', () => {
  expect(generateRows('old', 30)[0].at).toBe(Date.UTC(2026, 0, 12, 20, 15));
});
