import { createNight, createTreatment, FACTORY_TIME } from '../../../dev/testing/factories';
import type { AlertRecord, Night } from '../nights/night';
import { MINUTE_MS } from '../time/durations';
import type { Treatment } from '../treatments/treatment';
import {
  describeAlert,
  describeGap,
  describeNight,
  formatSectionSummary,
  formatSectionTitle,
} from './describeHistory';
import { groupHistory } from './historySections';

const ALERT: AlertRecord = {
  id: 'alert',
  reason: 'predictedLow',
  raisedAt: FACTORY_TIME,
  readingId: null,
  escalatedAt: null,
  clearedAt: null,
};
const GAP = { startedAt: FACTORY_TIME, endedAt: FACTORY_TIME + 25 * MINUTE_MS };
const MORNING_TIME = new Date(2026, 0, 13, 6, 55).getTime();

function formatSummaries(treatments: Treatment[], nights: Night[]) {
  return groupHistory({ treatments, unreadableTreatments: [], nights }).map((section) =>
    formatSectionSummary(section, true),
  );
}

test.each([
  ['Tonight', new Date(2026, 0, 12, 21)],
  ['Tonight', new Date(2026, 0, 13, 3)],
  ['Last night', new Date(2026, 0, 13, 9)],
  ['Monday night', new Date(2026, 0, 13, 12)],
  ['Monday night', new Date(2026, 0, 18, 23)],
  ['Monday 12 January', new Date(2026, 0, 19, 1)],
  ['Monday 12 January 2026', new Date(2027, 0, 1)],
])('titles the period from Monday noon "%s" at %s', (expectedTitle, now) => {
  const startAt = new Date(2026, 0, 12, 12).getTime();

  expect(formatSectionTitle(startAt, now.getTime())).toBe(expectedTitle);
});

describe('formatSectionSummary', () => {
  test('totals each unit without floating-point drift', () => {
    const treatments = [
      createTreatment({ amount: 0.1 }),
      createTreatment({ type: 'other', amount: 0.2 }),
      createTreatment({ type: 'fastCarbs', amount: 15, unit: 'g' }),
      createTreatment({ type: 'other', amount: 1, unit: 'other' }),
    ];

    expect(formatSummaries(treatments, [])).toEqual(['15 g · 0.3 U']);
  });

  test('counts alerts and gaps', () => {
    const night = createNight({ alerts: [ALERT, { ...ALERT, id: 'second' }], gaps: [GAP] });

    expect(formatSummaries([], [night])).toEqual(['2 alerts · 1 gap']);
  });

  test('returns the hours of a quiet night', () => {
    expect(formatSummaries([], [createNight({ endedAt: MORNING_TIME })])).toEqual([
      '21:00 to 06:55',
    ]);
  });
});

test.each([
  [{}, 'Predicted low at 21:00'],
  [{ clearedAt: FACTORY_TIME + 47 * MINUTE_MS }, 'Predicted low at 21:00, cleared at 21:47'],
  [{ escalatedAt: FACTORY_TIME + 5 * MINUTE_MS }, 'Predicted low at 21:00, unanswered at 21:05'],
])('describes an alert with %j', (overrides, expectedText) => {
  expect(describeAlert({ ...ALERT, ...overrides }, true)).toBe(expectedText);
});

test('describes a gap on a 12-hour clock', () => {
  expect(describeGap(GAP, false)).toBe('Not watching 9:00 PM to 9:25 PM · 25 min');
});

test.each([
  [null, 'Night started at 21:00'],
  [MORNING_TIME, 'Night ran 21:00 to 06:55 · 9 h 55 min'],
])('describes a night whose endedAt is %s', (endedAt, expectedText) => {
  expect(describeNight(createNight({ endedAt }), true)).toBe(expectedText);
});
