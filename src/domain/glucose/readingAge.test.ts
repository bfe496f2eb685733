import { createReading, FACTORY_TIME } from '../../../dev/testing/factories';
import { MINUTE_MS } from '../time/durations';
import { EMPTY_READING_BUFFER, mergeReadings } from './mergeReadings';
import { getReadingAgeMs, isReadingOld } from './readingAge';

const reading = createReading({ at: FACTORY_TIME });

test('measures the age from the timestamp of the reading', () => {
  expect(getReadingAgeMs(reading, FACTORY_TIME + 90_000)).toBe(90_000);
});

test('returns age 0 for a reading slightly in the future', () => {
  expect(getReadingAgeMs(reading, FACTORY_TIME - 4 * MINUTE_MS)).toBe(0);
});

test('keeps the age growing while the sensor sends status codes', () => {
  const now = FACTORY_TIME + 20 * MINUTE_MS;
  const statusRows = [5, 10, 15, 20].map((minute) =>
    createReading({ mgdl: 5, at: FACTORY_TIME + minute * MINUTE_MS }),
  );

  const { readings } = mergeReadings(EMPTY_READING_BUFFER, [reading, ...statusRows], now);

  expect(getReadingAgeMs(readings[0], now)).toBe(1_200_000);
});

test.each([
  [600_000, false],
  [600_001, true],
])('isReadingOld at an age of %d ms is %s', (ageMs, expected) => {
  expect(isReadingOld(reading, FACTORY_TIME + ageMs)).toBe(expected);
});
