import { createFlatTrace } from '../../../dev/testing/parseTrace';
import {
  createAlertInput,
  simulateAlert,
  simulateAlertState,
} from '../../../dev/testing/simulateAlert';
import { evaluateAlert } from './evaluateAlert';
import { getRampStatus } from './ramp';

describe('an unanswered predicted low', () => {
  const scenario = { trace: '110@-15 100@-10 90@-5 82@0' };

  test.each([
    [0, 0],
    [0.75, 0],
    [1, 10],
    [1.5, 55],
    [2, 100],
    [4.75, 100],
  ])('at minute %d has volume %i and is not escalated', (minute, volumePercent) => {
    expect(simulateAlert(scenario, minute)).toEqual({
      reason: 'predictedLow',
      firedAt: 0,
      volumePercent,
      escalatedAt: null,
    });
  });

  test('escalates after escalateMin and keeps sounding', () => {
    expect(simulateAlert(scenario, 5)).toMatchObject({ escalatedAt: 5, volumePercent: 100 });
  });
});

describe('firing', () => {
  test('urgent low starts the sound at once', () => {
    expect(simulateAlert({ trace: '50@0' }, 0)).toMatchObject({ volumePercent: 10 });
  });

  test.each([
    ['low', '65@0'],
    ['high', '280@0'],
    ['stale', '120@-20'],
  ])('%s follows the same ramp', (reason, trace) => {
    expect(simulateAlert({ trace }, 1.5)).toMatchObject({ reason, volumePercent: 55 });
  });

  test('a second firing escalates escalateMin after its own start', () => {
    const scenario = { trace: createFlatTrace(65, 30), snoozes: { 6: 15 } };
    expect(simulateAlert(scenario, 26)).toMatchObject({ firedAt: 21, escalatedAt: 26 });
  });
});

describe('a change of reason during an unanswered alert', () => {
  test('to stale keeps the volume and the single escalation', () => {
    expect(simulateAlert({ trace: '45@0' }, 20)).toEqual({
      reason: 'stale',
      firedAt: 0,
      volumePercent: 100,
      escalatedAt: 5,
    });
  });

  test('to urgent low ends the silent stage', () => {
    expect(simulateAlert({ trace: '60@-1 50@0.5' }, 0.5)).toMatchObject({
      reason: 'urgentLow',
      firedAt: 0,
      volumePercent: 10,
    });
  });

  test('to urgent low does not restart the sound', () => {
    expect(simulateAlert({ trace: '60@0 50@1.5' }, 1.5)).toMatchObject({ volumePercent: 55 });
  });

  test('from urgent low to low does not return to the silent stage', () => {
    expect(simulateAlert({ trace: '50@-1 60@0.5' }, 0.5)).toMatchObject({
      reason: 'low',
      volumePercent: 55,
    });
  });
});

test('a longer rampSec does not lower the volume of a ringing alert', () => {
  const state = simulateAlertState({ trace: '65@0' }, 2);
  const input = createAlertInput({ trace: '65@0', settings: { rampSec: 120 } }, 2);

  const { alert } = evaluateAlert(state, input);

  expect(getRampStatus(alert.ramp, input.now).volume).toBe(1);
});

describe('clearing', () => {
  test('a predicted low clears on the forecast', () => {
    expect(simulateAlert({ trace: '100@-10 90@-5 82@0 84@5 92@10' }, 10)).toBeNull();
  });

  test('ends the snooze, so the next low fires', () => {
    const scenario = { trace: '65@0 120@5 65@10', snoozes: { 1: 60 } };
    expect(simulateAlert(scenario, 10)).toMatchObject({ reason: 'low', firedAt: 10 });
  });

  test('a high that began before quiet hours does not clear when they start', () => {
    const scenario = { trace: '280@0', startMinuteOfDay: 21 * 60 + 58 };
    expect(simulateAlert(scenario, 3)).toMatchObject({ reason: 'high', firedAt: 0 });
  });
});

test.each([
  ['no alert', { trace: '120@0' }],
  ['a ringing alert', { trace: '65@0' }],
  ['a snoozed alert', { trace: '65@0', snoozes: { 1: 15 } }],
])('returns the same state object while %s is unchanged', (_name, scenario) => {
  const state = simulateAlertState(scenario, 2);
  expect(evaluateAlert(state, createAlertInput(scenario, 3))).toBe(state);
});
