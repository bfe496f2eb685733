import { getNightPeriodStartAt } from './nightPeriod';

test.each([
  ['11:59', new Date(2026, 2, 1, 11, 59), new Date(2026, 1, 28, 12)],
  ['12:00', new Date(2026, 2, 1, 12), new Date(2026, 2, 1, 12)],
  ['23:59', new Date(2026, 2, 1, 23, 59), new Date(2026, 2, 1, 12)],
])('returns the latest local noon at or before %s', (_time, date, expectedDate) => {
  expect(getNightPeriodStartAt(date.getTime())).toBe(expectedDate.getTime());
});
