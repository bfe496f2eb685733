import { parseSourceRows } from './parseSourceRows';

const AT = Date.UTC(2025, 0, 10, 2, 14);
const STANDARD_ROW = { at: '2025-01-10T02:14:00Z', mgdl: 82, trend: 'FortyFiveDown' };
const NIGHTSCOUT_ROW = { type: 'sgv', date: AT, sgv: 82, direction: 'FortyFiveDown', noise: 1 };
const READING = { id: String(AT), at: AT, mgdl: 82, trend: 'FortyFiveDown' };

test('parses a standard row', () => {
  expect(parseSourceRows([STANDARD_ROW], 'standard')).toEqual([READING]);
});

test('parses a Nightscout row', () => {
  expect(parseSourceRows([NIGHTSCOUT_ROW], 'nightscout')).toEqual([READING]);
});

test.each([
  '2025-01-10T02:14:00.000Z',
  '2025-01-10T02:14Z',
  '2025-01-10T03:14:00+01:00',
  '2025-01-09T21:14:00-0500',
  '2025-01-10 02:14:00+00',
])('parses the timestamp %s', (at) => {
  expect(parseSourceRows([{ ...STANDARD_ROW, at }], 'standard')).toEqual([READING]);
});

test.each([
  null,
  'text',
  { ...STANDARD_ROW, at: '2025-01-10T02:19:00' },
  { ...STANDARD_ROW, at: '2025-01-10' },
  { ...STANDARD_ROW, at: '2025-02-30T02:19:00Z' },
  { ...STANDARD_ROW, mgdl: null },
  { ...STANDARD_ROW, mgdl: '' },
  { ...STANDARD_ROW, mgdl: -1 },
])('drops only the invalid row %j', (row) => {
  expect(parseSourceRows([row, STANDARD_ROW], 'standard')).toEqual([READING]);
});

test.each([
  ['100', 100],
  [110.4, 110],
])('reads the Nightscout value %j as %d', (sgv, expectedMgdl) => {
  expect(parseSourceRows([{ ...NIGHTSCOUT_ROW, sgv }], 'nightscout')[0].mgdl).toBe(expectedMgdl);
});

test.each([
  ['TripleDown', 'DoubleDown'],
  ['TripleUp', 'DoubleUp'],
  ['NONE', 'None'],
  ['NOT COMPUTABLE', 'None'],
  ['RATE OUT OF RANGE', 'None'],
  [null, 'None'],
])('reads the direction %j as %s', (direction, expectedTrend) => {
  const [reading] = parseSourceRows([{ ...NIGHTSCOUT_ROW, direction }], 'nightscout');

  expect(reading.trend).toBe(expectedTrend);
});

test('reads a missing direction as None', () => {
  expect(parseSourceRows([{ date: AT, sgv: 82 }], 'nightscout')[0].trend).toBe('None');
});

test('returns no readings for an empty array', () => {
  expect(parseSourceRows([], 'standard')).toEqual([]);
});

test.each([[{ readings: [] }], ['<html>'], [[NIGHTSCOUT_ROW]]])(
  'returns null for the standard body %j',
  (body) => {
    expect(parseSourceRows(body, 'standard')).toBeNull();
  },
);
