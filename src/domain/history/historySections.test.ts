import { createNight, createTreatment, FACTORY_TIME } from '../../../dev/testing/factories';
import type { AlertRecord, Night } from '../nights/night';
import { HOUR_MS } from '../time/durations';
import { findQuietNight, groupHistory } from './historySections';

const NO_RECORDS = { treatments: [], unreadableTreatments: [], nights: [] };

function getTimeAfterStart(hours: number) {
  return FACTORY_TIME + hours * HOUR_MS;
}

function createAlert(raisedAt: number): AlertRecord {
  return {
    id: 'low',
    reason: 'low',
    raisedAt,
    readingId: null,
    escalatedAt: null,
    clearedAt: null,
  };
}

function createFinishedNight(overrides: Partial<Night> = {}) {
  return createNight({ endedAt: getTimeAfterStart(9), ...overrides });
}

function groupTimes(dates: Date[]) {
  const treatments = dates.map((date) => createTreatment({ givenAt: date.getTime() }));
  return groupHistory({ ...NO_RECORDS, treatments }).map(({ data }) =>
    data.map(({ at }) => new Date(at)),
  );
}

describe('groupHistory', () => {
  // In a zone with daylight saving, the periods on its dates last 23 h or 25 h.
  test.each([
    ['an ordinary night', 0, 12],
    ['the spring change in North America', 2, 7],
    ['the spring change in Europe', 2, 28],
    ['the autumn change in New Zealand', 3, 4],
    ['the spring change in New Zealand', 8, 26],
    ['the autumn change in Europe', 9, 24],
  ])('splits at local noon around %s', (_case, month, day) => {
    const beforeStart = new Date(2026, month, day, 11, 59);
    const start = new Date(2026, month, day, 12);
    const beforeEnd = new Date(2026, month, day + 1, 11, 59);
    const end = new Date(2026, month, day + 1, 12);

    expect(groupTimes([end, beforeEnd, start, beforeStart])).toEqual([
      [end],
      [beforeEnd, start],
      [beforeStart],
    ]);
  });

  test('interleaves treatments, alerts and gaps newest first', () => {
    const night = createFinishedNight({
      alerts: [createAlert(getTimeAfterStart(2))],
      gaps: [{ startedAt: getTimeAfterStart(5), endedAt: getTimeAfterStart(6) }],
    });
    const treatments = [createTreatment({ givenAt: getTimeAfterStart(3) })];

    const [section] = groupHistory({ ...NO_RECORDS, treatments, nights: [night] });

    expect(section?.data.map(({ kind }) => kind)).toEqual(['gap', 'treatment', 'alert', 'night']);
  });
});

describe('findQuietNight', () => {
  test('returns a finished night in which nothing happened', () => {
    const night = createFinishedNight();

    expect(groupHistory({ ...NO_RECORDS, nights: [night] }).map(findQuietNight)).toEqual([night]);
  });

  test.each([
    ['an alert', { alerts: [createAlert(getTimeAfterStart(2))] }],
    ['a gap', { gaps: [{ startedAt: getTimeAfterStart(1), endedAt: getTimeAfterStart(2) }] }],
    [
      'an alert after the next noon',
      { endedAt: getTimeAfterStart(18), alerts: [createAlert(getTimeAfterStart(17))] },
    ],
    ['no end yet', { endedAt: null }],
    ['a duration under 4 h', { endedAt: getTimeAfterStart(4) - 1 }],
  ])('returns null for a night with %s', (_case, overrides) => {
    const sections = groupHistory({ ...NO_RECORDS, nights: [createFinishedNight(overrides)] });

    expect(sections.map(findQuietNight).at(-1)).toBeNull();
  });

  test.each([
    ['a treatment', { treatments: [createTreatment()] }],
    ['an unreadable treatment', { unreadableTreatments: [{ id: 'dose', at: FACTORY_TIME }] }],
  ])('returns null for a period with %s', (_case, records) => {
    const sections = groupHistory({ ...NO_RECORDS, nights: [createFinishedNight()], ...records });

    expect(sections.map(findQuietNight)).toEqual([null]);
  });
});
