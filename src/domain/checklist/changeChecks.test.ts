import { evaluateRow } from '../../../dev/testing/checklistFactories';
import { FACTORY_TIME } from '../../../dev/testing/factories';
import { DEFAULT_SUPPLIES } from '../supplies/supplies';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

describe.each([
  { key: 'sensor', subject: 'Sensor', intervalDays: 10, fixAction: 'changeSensor' },
  { key: 'pump', subject: 'Pump', intervalDays: 3, fixAction: 'changePump' },
])('$key row', ({ key, subject, intervalDays, fixAction }) => {
  function evaluateWithRemainingMs(remainingMs: number) {
    const changedAt = FACTORY_TIME + remainingMs - intervalDays * DAY_MS;
    return evaluateRow(key, { supplies: { ...DEFAULT_SUPPLIES, [`${key}ChangedAt`]: changedAt } });
  }

  test.each([
    [60 * HOUR_MS, 'pass', 'Next change in 2 days'],
    [DAY_MS + 1, 'pass', 'Next change in 24 h'],
    [DAY_MS, 'warn', `${subject} change due tomorrow, in 24 h`],
    [12 * HOUR_MS - 1, 'warn', `${subject} change due tomorrow, in 12 h`],
    [8 * HOUR_MS, 'warn', `${subject} change due tomorrow, in 8 h`],
    [8 * HOUR_MS - 1, 'warn', `${subject} change due in 8 h`],
    [3 * HOUR_MS, 'warn', `${subject} change due in 3 h`],
    [40 * MINUTE_MS, 'warn', `${subject} change due in 40 min`],
    [-1, 'fail', `${subject} change overdue by 1 min`],
    [-5 * HOUR_MS, 'fail', `${subject} change overdue by 5 h`],
  ])('with %i ms remaining returns %s: %s', (remainingMs, status, detail) => {
    expect(evaluateWithRemainingMs(remainingMs)).toMatchObject({ status, detail });
  });

  test.each([12, 3, -1])(`offers ${fixAction} with %i h remaining`, (remainingHours) => {
    expect(evaluateWithRemainingMs(remainingHours * HOUR_MS).fixAction).toBe(fixAction);
  });

  test('warns without a change date', () => {
    expect(evaluateRow(key, { supplies: DEFAULT_SUPPLIES })).toMatchObject({
      status: 'warn',
      fixAction: 'openSupplies',
    });
  });
});
