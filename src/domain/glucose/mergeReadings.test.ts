import { createReading, FACTORY_TIME } from '../../../dev/testing/factories';
import { MINUTE_MS } from '../time/durations';
import {
  EMPTY_READING_BUFFER,
  hasFutureReadings,
  mergeReadings,
  readingBufferSchema,
} from './mergeReadings';

const getTime = (minute) => FACTORY_TIME + Math.round(minute * MINUTE_MS);
const createRow = (mgdl, minute) => createReading({ mgdl, at: getTime(minute) });
const getValues = (buffer) => buffer.readings.map(({ mgdl }) => mgdl);

function mergeAt(minute, rows, buffer = EMPTY_READING_BUFFER) {
  return mergeReadings(buffer, rows, getTime(minute));
}

test('sorts rows newest first', () => {
  const buffer = mergeAt(10, [createRow(100, 5), createRow(90, 10), createRow(110, 0)]);

  expect(getValues(buffer)).toEqual([90, 100, 110]);
});

test('keeps earlier readings when a poll returns only the newest', () => {
  const buffer = mergeAt(5, [createRow(100, 5)], mergeAt(0, [createRow(110, 0)]));

  expect(getValues(buffer)).toEqual([100, 110]);
});

test('replaces a reading that the source has revised', () => {
  const buffer = mergeAt(1, [createRow(60, 0)], mergeAt(0, [createRow(110, 0)]));

  expect(getValues(buffer)).toEqual([60]);
});

test.each([
  ['the same rows', [createRow(100, 5), createRow(110, 0)]],
  ['no rows', []],
  ['only a status code', [createRow(5, 10)]],
])('returns the same buffer when a poll has %s', (_, rows) => {
  const buffer = mergeAt(5, [createRow(100, 5), createRow(110, 0)]);

  expect(mergeAt(10, rows, buffer)).toBe(buffer);
});

test('treats 0 to 12 as status codes and 13 as a reading', () => {
  const buffer = mergeAt(10, [createRow(0, 10), createRow(12, 5), createRow(13, 0)]);

  expect(getValues(buffer)).toEqual([13]);
});

test('keeps a reading that a status code follows within 30 s', () => {
  expect(getValues(mergeAt(1, [createRow(5, 0.1), createRow(50, 0)]))).toEqual([50]);
});

describe('two uploaders', () => {
  test('keeps the newer of two rows 9 s apart', () => {
    const buffer = mergeAt(5, [createRow(100, 0), createRow(101, 0.15), createRow(92, 5)]);

    expect(getValues(buffer)).toEqual([92, 101]);
  });

  test('drops the duplicate when the rows arrive in separate polls', () => {
    const buffer = mergeAt(1, [createRow(101, 0.15)], mergeAt(0, [createRow(100, 0)]));

    expect(getValues(buffer)).toEqual([101]);
  });

  test('keeps rows exactly 30 s apart', () => {
    expect(getValues(mergeAt(1, [createRow(99, 0.5), createRow(100, 0)]))).toEqual([99, 100]);
  });
});

describe('future rows', () => {
  test('does not let a row one hour ahead mask a low', () => {
    expect(getValues(mergeAt(0, [createRow(140, 60), createRow(50, -1)]))).toEqual([50]);
  });

  test('accepts a row exactly 5 min ahead', () => {
    expect(getValues(mergeAt(0, [createRow(140, 5)]))).toEqual([140]);
  });

  test('accepts no row from an uploader whose clock is one hour ahead', () => {
    const rows = [];
    let buffer = EMPTY_READING_BUFFER;

    for (let minute = 0; minute <= 600; minute += 5) {
      rows.unshift(createRow(120, minute + 60));
      buffer = mergeAt(minute, rows, buffer);
    }

    expect(buffer.readings).toEqual([]);
  });

  test('still rejects a row after the buffer is stored and restored', () => {
    const stored = JSON.stringify(mergeAt(0, [createRow(140, 60)]));

    const restored = readingBufferSchema.parse(JSON.parse(stored));

    expect(mergeAt(60, [createRow(140, 60)], restored).readings).toEqual([]);
  });

  test('accepts a different value at the timestamp of a rejected row', () => {
    const buffer = mergeAt(0, [createRow(140, 60)]);

    expect(getValues(mergeAt(60, [createRow(140, 60), createRow(50, 60)], buffer))).toEqual([50]);
  });

  test('rejects stored readings that are in the future after the phone clock is set back', () => {
    const buffer = mergeAt(60, [createRow(140, 60), createRow(100, 0)]);

    expect(getValues(mergeAt(0, [], buffer))).toEqual([100]);
  });

  test('returns the same buffer when a poll repeats a rejected row', () => {
    const buffer = mergeAt(0, [createRow(140, 60)]);

    expect(mergeAt(1, [createRow(140, 60)], buffer)).toBe(buffer);
  });

  test.each([
    [59, true],
    [61, false],
  ])('at minute %d, hasFutureReadings for a row at minute 60 is %s', (minute, expected) => {
    expect(hasFutureReadings(mergeAt(0, [createRow(140, 60)]), getTime(minute))).toBe(expected);
  });
});

describe('size limits', () => {
  test('keeps 150 min of readings', () => {
    const rows = Array.from({ length: 1440 }, (_, index) => createRow(100, -index));

    expect(mergeAt(0, rows).readings).toHaveLength(151);
  });

  test('keeps the newest reading at any age', () => {
    expect(getValues(mergeAt(600, [], mergeAt(0, [createRow(110, 0)])))).toEqual([110]);
  });

  test('keeps at most 3000 rejected rows', () => {
    const rows = Array.from({ length: 4000 }, (_, index) => createRow(100, 10 + index));

    expect(mergeAt(0, rows).rejectedRows).toHaveLength(3000);
  });
});
