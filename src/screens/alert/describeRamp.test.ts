import { createRamp, skipSilentStage } from '../../domain/alerts/ramp';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';
import { describeRamp } from './describeRamp';

const RAMP = createRamp(0, 60);
const ESCALATION_DUE_AT = 5 * MINUTE_MS;

test.each([
  [37, 'Sound starts in 23 s'],
  [80, 'Full volume in 40 s'],
  [130, 'Your household is alerted in 3 min'],
  [290, 'Your household is alerted in 10 s'],
  [300, 'At full volume'],
])('after %i s the caption is %j', (elapsedSec, expectedCaption) => {
  const { caption } = describeRamp(RAMP, ESCALATION_DUE_AT, elapsedSec * SECOND_MS);
  expect(caption).toBe(expectedCaption);
});

test.each([
  [30, [0.5, 0, 0]],
  [90, [1, 0.5, 0]],
  [210, [1, 1, 0.5]],
])('after %i s the progress of the steps is %j', (elapsedSec, expectedProgress) => {
  const { steps } = describeRamp(RAMP, ESCALATION_DUE_AT, elapsedSec * SECOND_MS);
  expect(steps.map(({ progress }) => progress)).toEqual(expectedProgress);
});

test('has no escalation step when escalationDueAt is null', () => {
  const { steps } = describeRamp(RAMP, null, 0);
  expect(steps.map(({ key }) => key)).toEqual(['light', 'sound', 'fullVolume']);
});

test('starts at the sound step when the silent stage is skipped', () => {
  const { steps } = describeRamp(skipSilentStage(RAMP, 0), null, 0);
  expect(steps.map(({ hasStarted }) => hasStarted)).toEqual([true, true, false]);
});
