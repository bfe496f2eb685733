import * as z from 'zod';

import { SECOND_MS } from '../time/durations';
import { timestampSchema } from '../time/timestamp';

const START_VOLUME = 0.1;

/** `rampSec` is copied at firing, so that a later change of the setting cannot lower the volume. */
export const rampSchema = z.object({
  firedAt: timestampSchema,
  soundStartsAt: timestampSchema,
  rampSec: z.number().positive(),
});
export type Ramp = z.infer<typeof rampSchema>;

/** `ramping` is light only, `sounding` is the rising tone, `fullVolume` is the tone at 100 %. */
type RampStage = 'ramping' | 'sounding' | 'fullVolume';

interface RampStatus {
  stage: RampStage;
  /** 0 while `ramping`, then 0.1..1. */
  volume: number;
  /** Null at `fullVolume`. */
  timeToNextStageMs: number | null;
}

export function createRamp(firedAt: number, rampSec: number): Ramp {
  return { firedAt, soundStartsAt: firedAt + rampSec * SECOND_MS, rampSec };
}

/** Ends the silent stage at `now`. Returns `ramp` itself when the sound has already started. */
export function skipSilentStage(ramp: Ramp, now: number): Ramp {
  return ramp.soundStartsAt <= now ? ramp : { ...ramp, soundStartsAt: now };
}

export function shiftRamp(ramp: Ramp, offsetMs: number): Ramp {
  return {
    ...ramp,
    firedAt: ramp.firedAt + offsetMs,
    soundStartsAt: ramp.soundStartsAt + offsetMs,
  };
}

export function getFullVolumeAt(ramp: Ramp): number {
  return ramp.soundStartsAt + ramp.rampSec * SECOND_MS;
}

export function getRampStatus(ramp: Ramp, now: number): RampStatus {
  if (now < ramp.soundStartsAt) {
    return { stage: 'ramping', volume: 0, timeToNextStageMs: ramp.soundStartsAt - now };
  }
  const fullVolumeAt = getFullVolumeAt(ramp);
  if (now >= fullVolumeAt) return { stage: 'fullVolume', volume: 1, timeToNextStageMs: null };

  const progress = (now - ramp.soundStartsAt) / (fullVolumeAt - ramp.soundStartsAt);
  return {
    stage: 'sounding',
    volume: START_VOLUME + (1 - START_VOLUME) * progress,
    timeToNextStageMs: fullVolumeAt - now,
  };
}
