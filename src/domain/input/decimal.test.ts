import { parseDecimal } from './decimal';

test.each([
  ['4.5', 4.5],
  ['4,5', 4.5],
  ['.5', 0.5],
  ['4.', 4],
  ['  4.5 ', 4.5],
  ['007', 7],
  ['1,000', 1],
  ['1.000', 1],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '.', '4.5.1', '1e2', '-4', '4u5', '4 5', '0x10', 'Infinity'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('returns null for oversized input', () => {
  expect(parseDecimal('9'.repeat(100_000))).toBeNull();
});
