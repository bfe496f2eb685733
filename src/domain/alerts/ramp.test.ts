import { createRamp, getRampStatus, skipSilentStage } from './ramp';

test.each([
  [0, 'ramping', 0, 60_000],
  [59_000, 'ramping', 0, 1000],
  [60_000, 'sounding', 0.1, 60_000],
  [90_000, 'sounding', 0.55, 30_000],
  [120_000, 'fullVolume', 1, null],
  [3_600_000, 'fullVolume', 1, null],
])('%i ms after firing the stage is %s at volume %d', (now, stage, volume, timeToNextStageMs) => {
  expect(getRampStatus(createRamp(0, 60), now)).toEqual({
    stage,
    volume: expect.closeTo(volume),
    timeToNextStageMs,
  });
});

test('rampSec sets the length of both stages', () => {
  expect(getRampStatus(createRamp(0, 10), 15_000).volume).toBeCloseTo(0.55);
});

test('skipSilentStage starts the sound at 10 %', () => {
  const ramp = skipSilentStage(createRamp(0, 60), 20_000);
  expect(getRampStatus(ramp, 20_000).volume).toBe(0.1);
});

test('skipSilentStage does not restart a sound that has started', () => {
  const ramp = createRamp(0, 60);
  expect(skipSilentStage(ramp, 90_000)).toBe(ramp);
});
