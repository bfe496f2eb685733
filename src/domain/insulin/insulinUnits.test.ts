import { formatInsulinUnits } from './insulinUnits';

test.each([
  [20, '20 U'],
  [19.95, '19.95 U'],
  [19.999, '19.999 U'],
  [0.1 + 0.2, '0.3 U'],
  [-15, '−15 U'],
  [-0, '0 U'],
])('formats %d as %s', (insulinU, expectedText) => {
  expect(formatInsulinUnits(insulinU)).toBe(expectedText);
});
