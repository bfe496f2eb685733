import { createFlatTrace } from '../../../dev/testing/parseTrace';
import { createAlertInput } from '../../../dev/testing/simulateAlert';
import { matchReason } from './matchReason';

const QUIET_MINUTE_OF_DAY = 23 * 60;

function matchAt(scenario, minute, activeReason = null) {
  return matchReason(createAlertInput(scenario, minute), activeReason);
}

test.each([
  [13, 'urgentLow'],
  [39, 'urgentLow'],
  [54, 'urgentLow'],
  [55, 'low'],
  [69, 'low'],
  [70, null],
  [250, null],
  [251, 'high'],
])('a reading of %i mg/dL matches %s', (mgdl, expectedReason) => {
  expect(matchAt({ trace: `${mgdl}@0` }, 0)).toBe(expectedReason);
});

describe('predicted low', () => {
  const trace = '110@-15 100@-10 90@-5 82@0';

  test('matches when the forecast is below lowMgdl', () => {
    expect(matchAt({ trace }, 0)).toBe('predictedLow');
  });

  test('does not match when the forecast equals lowMgdl', () => {
    expect(matchAt({ trace: '105@-15 100@-10 95@-5 90@0' }, 0)).toBeNull();
  });

  test('does not match when predictiveOn is false', () => {
    expect(matchAt({ trace, settings: { predictiveOn: false } }, 0)).toBeNull();
  });

  test('does not match when horizonMin ends before the low', () => {
    expect(matchAt({ trace, settings: { horizonMin: 5 } }, 0)).toBeNull();
  });

  test('matches when the newest reading is over 10 min old', () => {
    expect(matchAt({ trace }, 15)).toBe('predictedLow');
  });
});

describe('stale data', () => {
  test.each([
    [19.75, null],
    [20, 'stale'],
  ])('%d min after the newest reading matches %s', (minute, expectedReason) => {
    expect(matchAt({ trace: '120@0' }, minute)).toBe(expectedReason);
  });

  test.each([
    [19.75, null],
    [20, 'stale'],
  ])('%d min into a night with no reading matches %s', (minute, expectedReason) => {
    expect(matchAt({ trace: '' }, minute)).toBe(expectedReason);
  });

  test('takes precedence over an urgent low reading', () => {
    expect(matchAt({ trace: '45@0' }, 20)).toBe('stale');
  });
});

describe('quiet hours', () => {
  const startMinuteOfDay = QUIET_MINUTE_OF_DAY;

  test.each([
    [29, null],
    [30, 'high'],
  ])('a run of high readings at minute %i matches %s', (minute, expectedReason) => {
    expect(matchAt({ trace: createFlatTrace(260, 30), startMinuteOfDay }, minute)).toBe(
      expectedReason,
    );
  });

  test('a reading at highMgdl breaks the run', () => {
    const trace = '260@0 260@5 250@10 260@15 260@20 260@25 260@30';
    expect(matchAt({ trace, startMinuteOfDay }, 30)).toBeNull();
  });

  test.each([
    ['260@0 260@19 260@30', 'high'],
    ['260@0 260@20 260@30', null],
  ])('a gap breaks the run only from staleMin: %s matches %s', (trace, expectedReason) => {
    expect(matchAt({ trace, startMinuteOfDay }, 30)).toBe(expectedReason);
  });

  test('an active high is not delayed', () => {
    expect(matchAt({ trace: '260@0', startMinuteOfDay }, 0, 'high')).toBe('high');
  });

  test.each([
    [65, 'low'],
    [50, 'urgentLow'],
  ])('a reading of %i mg/dL is not delayed', (mgdl, expectedReason) => {
    expect(matchAt({ trace: `${mgdl}@0`, startMinuteOfDay }, 0)).toBe(expectedReason);
  });

  test.each([
    [1320, 420, 1319, 'high'],
    [1320, 420, 1320, null],
    [1320, 420, 0, null],
    [1320, 420, 419, null],
    [1320, 420, 420, 'high'],
    [60, 300, 59, 'high'],
    [60, 300, 60, null],
    [60, 300, 300, 'high'],
    [60, 60, 60, 'high'],
  ])(
    'with the window [%i, %i), a new high at minute of day %i matches %s',
    (start, end, minuteOfDay, expectedReason) => {
      const settings = { quietStartMinuteOfDay: start, quietEndMinuteOfDay: end };
      expect(matchAt({ trace: '260@0', settings, startMinuteOfDay: minuteOfDay }, 0)).toBe(
        expectedReason,
      );
    },
  );
});
