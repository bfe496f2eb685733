import { createReading, FACTORY_TIME } from '../../../dev/testing/factories';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { MINUTE_MS } from '../../domain/time/durations';
import { calculateChartLayout } from './calculateChartLayout';

/** Each sample is [ageMin, mgdl]. With a 40 min horizon the time axis spans 160 min. */
function calculateLayout(samples, forecastMgdl = null) {
  return calculateChartLayout({
    readings: samples.map(([ageMin, mgdl]) =>
      createReading({ at: FACTORY_TIME - ageMin * MINUTE_MS, mgdl }),
    ),
    forecastMgdl,
    settings: { ...DEFAULT_SETTINGS, horizonMin: 40 },
    now: FACTORY_TIME,
  });
}

test('positions a reading by its age and value', () => {
  expect(calculateLayout([[40, 110]]).points).toEqual([{ x: 0.5, y: 0.5 }]);
});

test('omits a reading that is over two hours old', () => {
  expect(calculateLayout([[121, 110]]).points).toEqual([]);
});

test('positions a slightly future-dated reading at now', () => {
  expect(calculateLayout([[-4, 110]]).points[0].x).toBe(0.75);
});

test('positions the forecast horizonMin after the newest reading', () => {
  expect(calculateLayout([[0, 110]], 90).forecastPoint).toEqual({ x: 1, y: 0.75 });
});

test('clamps a forecast below the sensor range to 40 mg/dL', () => {
  const { forecastPoint, thresholds } = calculateLayout([[0, 80]], -30);
  expect([forecastPoint.y, thresholds[0].y]).toEqual([1, 0.625]);
});

test.each([
  [120, [70]],
  [280, [70, 250]],
])('with a reading of %i shows the thresholds %j', (mgdl, expectedMgdl) => {
  const { thresholds } = calculateLayout([[0, mgdl]]);
  expect(thresholds.map((threshold) => threshold.mgdl)).toEqual(expectedMgdl);
});
