import { createFlatTrace } from '../../../dev/testing/parseTrace';
import {
  createAlertInput,
  simulateAlert,
  simulateAlertState,
} from '../../../dev/testing/simulateAlert';
import { getDefaultSnoozeMin, getSnoozeLengthsMin, snoozeAlert } from './snooze';

describe('a snoozed low', () => {
  const scenario = { trace: createFlatTrace(65, 30), snoozes: { 1.5: 15 } };

  test.each([
    [16.25, { snoozedUntil: 16.5 }],
    [16.5, { firedAt: 16.5, volumePercent: 0 }],
    [21.5, { escalatedAt: 21.5 }],
  ])('at minute %d is %j', (minute, expectedAlert) => {
    expect(simulateAlert(scenario, minute)).toMatchObject(expectedAlert);
  });

  test.each([5, 1])('stays snoozed through a new reading every %i min', (intervalMin) => {
    const trace = createFlatTrace(65, 15, intervalMin);
    expect(simulateAlert({ trace, snoozes: { 1: 15 } }, 15)).toMatchObject({ snoozedUntil: 16 });
  });

  test('sounds at once when it becomes urgent', () => {
    expect(simulateAlert({ trace: '65@0 50@5', snoozes: { 2: 15 } }, 5)).toMatchObject({
      reason: 'urgentLow',
      volumePercent: 10,
    });
  });

  test('sounds when two urgent readings arrive in one poll', () => {
    const scenario = { trace: '57@0 54@5 53@10', arrivals: { 5: 10 }, snoozes: { 1: 60 } };
    expect(simulateAlert(scenario, 10)).toMatchObject({ reason: 'urgentLow', volumePercent: 10 });
  });

  test('fires at maxSnoozeMin when a longer snooze was requested', () => {
    const scenario = { trace: createFlatTrace(65, 65), snoozes: { 1: 120 } };
    expect(simulateAlert(scenario, 61)).toMatchObject({ firedAt: 61 });
  });

  test('fires when the data goes stale', () => {
    expect(simulateAlert({ trace: '62@0', snoozes: { 1: 60 } }, 20)).toMatchObject({
      reason: 'stale',
      firedAt: 20,
      volumePercent: 0,
    });
  });
});

describe('a snoozed urgent low', () => {
  test.each([
    [15.75, { snoozedUntil: 16 }],
    [16, { volumePercent: 10 }],
  ])('is limited to 15 min: at minute %d it is %j', (minute, expectedAlert) => {
    const scenario = { trace: '50@0 50@5 48@10 51@15', snoozes: { 1: 60 } };
    expect(simulateAlert(scenario, minute)).toMatchObject(expectedAlert);
  });

  test.each([
    [46, { snoozedUntil: 16 }],
    [45, { volumePercent: 10 }],
  ])('after a fall from 50 to %i mg/dL is %j', (mgdl, expectedAlert) => {
    const scenario = { trace: `50@0 ${mgdl}@5`, snoozes: { 1: 15 } };
    expect(simulateAlert(scenario, 5)).toMatchObject(expectedAlert);
  });

  test.each([
    [5, { reason: 'low', snoozedUntil: 16 }],
    [10, { reason: 'urgentLow', volumePercent: 10 }],
  ])('that recovers and relapses is at minute %i %j', (minute, expectedAlert) => {
    const scenario = { trace: '52@0 57@5 54@10', snoozes: { 1: 15 } };
    expect(simulateAlert(scenario, minute)).toMatchObject(expectedAlert);
  });

  test('sounds after 15 min while the sensor stays at LOW', () => {
    const scenario = { trace: createFlatTrace(39, 20), snoozes: { 1: 15 } };
    expect(simulateAlert(scenario, 16)).toMatchObject({ firedAt: 16, volumePercent: 10 });
  });
});

describe('a snoozed predicted low', () => {
  const scenario = { trace: '100@-10 90@-5 80@0 68@5 66@10 65@15', snoozes: { 1: 60 } };

  test.each([
    [4, { reason: 'predictedLow', snoozedUntil: 61 }],
    [5, { reason: 'low', snoozedUntil: 16 }],
    [16, { reason: 'low', firedAt: 16, volumePercent: 0 }],
  ])('that becomes low is at minute %i %j', (minute, expectedAlert) => {
    expect(simulateAlert(scenario, minute)).toMatchObject(expectedAlert);
  });
});

describe('a snoozed high', () => {
  test.each([
    ['low', '280@0 68@5', 5],
    ['urgentLow', '280@0 50@5', 5],
    ['predictedLow', '300@0 255@5 160@10', 10],
  ])('does not hide %s', (reason, trace, minute) => {
    expect(simulateAlert({ trace, snoozes: { 1: 60 } }, minute)).toMatchObject({
      reason,
      firedAt: minute,
    });
  });

  test.each([20, 31])('with no more readings is stale at minute %i', (minute) => {
    expect(simulateAlert({ trace: '270@0', snoozes: { 1: 30 } }, minute)).toMatchObject({
      reason: 'stale',
      firedAt: 20,
    });
  });
});

describe('snoozed stale data', () => {
  test.each([
    [62, 36],
    [120, 81],
  ])('with a last reading of %i mg/dL lasts until minute %i', (mgdl, snoozedUntil) => {
    const scenario = { trace: `${mgdl}@0`, snoozes: { 1: 60, 21: 60 } };
    expect(simulateAlert(scenario, 21)).toMatchObject({ reason: 'stale', snoozedUntil });
  });

  test('does not hide a low', () => {
    expect(simulateAlert({ trace: '120@0 64@30', snoozes: { 21: 60 } }, 30)).toMatchObject({
      reason: 'low',
      firedAt: 30,
      volumePercent: 0,
    });
  });
});

describe('a snooze request', () => {
  test.each([
    ['there is no alert', { trace: '120@0' }],
    ['the alert is already snoozed', { trace: '65@0', snoozes: { 1: 15 } }],
    ['the reason has since become urgent low', { trace: '65@0 50@2' }],
  ])('is ignored when %s', (_name, scenario) => {
    const state = simulateAlertState(scenario, 2);
    const request = { reason: 'low', durationMin: 60 };
    expect(snoozeAlert(state, request, createAlertInput(scenario, 2))).toBe(state);
  });

  test('is accepted when the reason has become less severe', () => {
    const scenario = { trace: '50@0 60@2' };
    const request = { reason: 'urgentLow', durationMin: 15 };
    const state = snoozeAlert(
      simulateAlertState(scenario, 2),
      request,
      createAlertInput(scenario, 2),
    );
    expect(state.alert.status).toBe('snoozed');
  });
});

describe('offered lengths', () => {
  test.each([
    ['low', '65@0', [5, 10, 15, 30, 45, 60]],
    ['urgentLow', '50@0', [5, 10, 15]],
    ['stale', '62@0', [5, 10, 15]],
    ['stale', '120@0', [5, 10, 15, 30, 45, 60]],
  ])('for %s after %s are %j', (reason, trace, expectedLengths) => {
    expect(getSnoozeLengthsMin(reason, createAlertInput({ trace }, 0))).toEqual(expectedLengths);
  });

  test('include defaultSnoozeMin and maxSnoozeMin', () => {
    const settings = { defaultSnoozeMin: 20, maxSnoozeMin: 40 };
    const input = createAlertInput({ trace: '65@0', settings }, 0);
    expect(getSnoozeLengthsMin('low', input)).toEqual([5, 10, 15, 20, 30, 40]);
  });

  test.each([
    ['low', 30],
    ['urgentLow', 15],
  ])('with defaultSnoozeMin 30, the default for %s is %i min', (reason, expectedLengthMin) => {
    const input = createAlertInput({ trace: '', settings: { defaultSnoozeMin: 30 } }, 0);
    expect(getDefaultSnoozeMin(reason, input)).toBe(expectedLengthMin);
  });
});
