import { createFlatTrace } from '../../../dev/testing/parseTrace';
import {
  createAlertInput,
  simulateAlert,
  simulateAlertState,
} from '../../../dev/testing/simulateAlert';
import { evaluateAlert } from './evaluateAlert';

const RISING_TRACE = '56@0 58@5 68@10';
const treatments = { 1: 'fastCarbs' };

test.each(['fastCarbs', 'mealCarbs'])('silences a rising low for 15 min after %s', (type) => {
  expect(simulateAlert({ trace: RISING_TRACE, treatments: { 1: type } }, 10)).toEqual({
    reason: 'low',
    snoozeKind: 'smart',
    snoozedUntil: 25,
  });
});

test('clears when the reading reaches the range', () => {
  expect(simulateAlert({ trace: `${RISING_TRACE} 74@15`, treatments }, 15)).toBeNull();
});

test('ends when a reading falls', () => {
  expect(simulateAlert({ trace: `${RISING_TRACE} 63@15`, treatments }, 15)).toMatchObject({
    firedAt: 15,
    volumePercent: 0,
  });
});

test('ends when a fall and a rise arrive in one poll', () => {
  const scenario = { trace: `${RISING_TRACE} 60@15 62@20`, arrivals: { 15: 20 }, treatments };
  expect(simulateAlert(scenario, 20)).toMatchObject({ firedAt: 20 });
});

test('ends when the setting is turned off', () => {
  const scenario = { trace: RISING_TRACE, treatments };
  const input = createAlertInput({ ...scenario, settings: { smartSnooze: false } }, 11);
  expect(evaluateAlert(simulateAlertState(scenario, 10), input).alert.status).toBe('ringing');
});

test.each([
  ['the slope is exactly 1', { trace: '56@0 61@5 66@10', treatments }],
  ['the reason is urgent low', { trace: '40@0 46@5 53@10', treatments }],
  ['the newest reading fell', { trace: '55@0 69@5 68@10', treatments }],
  ['there is no forecast', { trace: '56@0 68@10', treatments }],
  ['there is no treatment', { trace: RISING_TRACE }],
  ['the treatment is insulin', { trace: RISING_TRACE, treatments: { 1: 'correctionInsulin' } }],
  ['the treatment is of type other', { trace: RISING_TRACE, treatments: { 1: 'other' } }],
  ['the carbs are over 30 min old', { trace: RISING_TRACE, treatments: { '-21': 'fastCarbs' } }],
  ['no reading follows the carbs', { trace: RISING_TRACE, treatments: { 10: 'fastCarbs' } }],
  ['the setting is off', { trace: RISING_TRACE, treatments, settings: { smartSnooze: false } }],
])('does not start when %s', (_name, scenario) => {
  expect(simulateAlert(scenario, 10)).toMatchObject({ firedAt: 0, volumePercent: 100 });
});

describe('with a long rise below lowMgdl', () => {
  const trace = '56@0 62@5 68@10 74@15 80@20 86@25';
  const settings = { lowMgdl: 100 };

  test('the same carbs earn no second smart snooze', () => {
    expect(simulateAlert({ trace, settings, treatments }, 25)).toMatchObject({ firedAt: 25 });
  });

  test('two entries before the first smart snooze earn only that one', () => {
    const scenario = { trace, settings, treatments: { 1: 'fastCarbs', 2: 'fastCarbs' } };
    expect(simulateAlert(scenario, 25)).toMatchObject({ firedAt: 25 });
  });

  test('later carbs earn another', () => {
    const scenario = { trace, settings, treatments: { 1: 'fastCarbs', 12: 'fastCarbs' } };
    expect(simulateAlert(scenario, 25)).toMatchObject({ snoozedUntil: 40 });
  });
});

describe('after a manual snooze', () => {
  const scenario = { trace: RISING_TRACE, treatments, snoozes: { 1: 10 } };

  test('does not replace it while it runs', () => {
    expect(simulateAlert(scenario, 10)).toMatchObject({ snoozeKind: 'manual', snoozedUntil: 11 });
  });

  test('takes over when it runs out', () => {
    expect(simulateAlert(scenario, 11)).toMatchObject({ snoozeKind: 'smart', snoozedUntil: 26 });
  });

  test('counts towards maxSnoozeMin together with it', () => {
    const settings = { maxSnoozeMin: 20 };
    expect(simulateAlert({ ...scenario, settings }, 11)).toMatchObject({ snoozedUntil: 21 });
  });

  test.each([
    [61, 0],
    [62, 10],
  ])(
    'does not silence an alert that fired at maxSnoozeMin: minute %i has volume %i',
    (minute, volumePercent) => {
      const trace = `${createFlatTrace(60, 40)} 55@45 55@50 65@55 69@60`;
      const longScenario = { trace, snoozes: { 1: 60 }, treatments: { 52: 'fastCarbs' } };
      expect(simulateAlert(longScenario, minute)).toMatchObject({ firedAt: 61, volumePercent });
    },
  );
});
