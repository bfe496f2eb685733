import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { formatDueDuration, getChangeDue } from './changeDue';

const CHANGED_AT = Date.parse('2026-03-27T21:00:00Z');

test('returns noDate when changedAt is null', () => {
  expect(getChangeDue(null, 10, CHANGED_AT)).toEqual({ status: 'noDate' });
});

test.each([
  [9 * DAY_MS - 1, 'notDue'],
  [9 * DAY_MS, 'dueSoon'],
  [9.5 * DAY_MS, 'dueSoon'],
  [10 * DAY_MS, 'dueSoon'],
  [10 * DAY_MS + 1, 'overdue'],
])('%d ms into a 10-day interval is %s', (elapsedMs, expectedStatus) => {
  expect(getChangeDue(CHANGED_AT, 10, CHANGED_AT + elapsedMs).status).toBe(expectedStatus);
});

test('measures the interval in elapsed time across daylight saving changes', () => {
  expect(getChangeDue(CHANGED_AT, 10, CHANGED_AT).dueAt).toBe(Date.parse('2026-04-06T21:00:00Z'));
});

test.each([
  [0, '1 min'],
  [42 * MINUTE_MS, '42 min'],
  [-5.4 * HOUR_MS, '5 h'],
  [3 * DAY_MS - MINUTE_MS, '3 days'],
])('formats a remaining time of %d ms as %s', (remainingMs, expectedText) => {
  expect(formatDueDuration(remainingMs)).toBe(expectedText);
});
