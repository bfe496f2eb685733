import { formatElapsedTime, formatMinutes } from './formatDuration';

test.each([
  [0, 'just now'],
  [59_999, 'just now'],
  [-60_000, 'just now'],
  [2_579_999, '42 min ago'],
  [18_540_000, '5 h 9 min ago'],
])('formats %i elapsed ms as "%s"', (elapsedMs, expected) => {
  expect(formatElapsedTime(100_000, 100_000 + elapsedMs)).toBe(expected);
});

test.each([
  [60, '1 h'],
  [2879, '47 h 59 min'],
  [4400, '3 days'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
