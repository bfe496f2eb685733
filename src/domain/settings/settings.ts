import * as z from 'zod';

export const GLUCOSE_THRESHOLD_LIMITS_MGDL = { min: 40, max: 400 } as const;

/** Inclusive limits. They exclude every value that would switch alarms off. */
export const SETTING_LIMITS = {
  horizonMin: { min: 5, max: 45 },
  defaultSnoozeMin: { min: 5, max: 120 },
  maxSnoozeMin: { min: 15, max: 120 },
  rampSec: { min: 10, max: 120 },
  minVolume: { min: 0.2, max: 1 },
  minInsulinU: { min: 1, max: 500 },
  staleMin: { min: 10, max: 60 },
  escalateMin: { min: 3, max: 30 },
} as const;

const MINUTE_OF_DAY_LIMITS = { min: 0, max: 24 * 60 - 1 } as const;

function createRangeSchema(limits: { min: number; max: number }): z.ZodNumber {
  return z.number().min(limits.min).max(limits.max);
}

export const settingsSchema = z
  .object({
    unit: z.enum(['mgdl', 'mmol']),
    urgentLowMgdl: createRangeSchema(GLUCOSE_THRESHOLD_LIMITS_MGDL).int(),
    lowMgdl: createRangeSchema(GLUCOSE_THRESHOLD_LIMITS_MGDL).int(),
    highMgdl: createRangeSchema(GLUCOSE_THRESHOLD_LIMITS_MGDL).int(),
    predictiveOn: z.boolean(),
    horizonMin: createRangeSchema(SETTING_LIMITS.horizonMin).int(),
    defaultSnoozeMin: createRangeSchema(SETTING_LIMITS.defaultSnoozeMin).int(),
    maxSnoozeMin: createRangeSchema(SETTING_LIMITS.maxSnoozeMin).int(),
    smartSnooze: z.boolean(),
    rampSec: createRangeSchema(SETTING_LIMITS.rampSec).int(),
    flashOn: z.boolean(),
    // Local times: the start is inclusive and the end exclusive. Equal values disable quiet hours.
    quietStartMinuteOfDay: createRangeSchema(MINUTE_OF_DAY_LIMITS).int(),
    quietEndMinuteOfDay: createRangeSchema(MINUTE_OF_DAY_LIMITS).int(),
    minVolume: createRangeSchema(SETTING_LIMITS.minVolume),
    minInsulinU: createRangeSchema(SETTING_LIMITS.minInsulinU),
    staleMin: createRangeSchema(SETTING_LIMITS.staleMin).int(),
    escalateMin: createRangeSchema(SETTING_LIMITS.escalateMin).int(),
  })
  .refine(
    ({ urgentLowMgdl, lowMgdl, highMgdl }) => urgentLowMgdl < lowMgdl && lowMgdl < highMgdl,
    'thresholds must satisfy urgentLowMgdl < lowMgdl < highMgdl',
  )
  .refine(
    ({ defaultSnoozeMin, maxSnoozeMin }) => defaultSnoozeMin <= maxSnoozeMin,
    'defaultSnoozeMin must be <= maxSnoozeMin',
  );
export type Settings = z.infer<typeof settingsSchema>;
export type GlucoseUnit = Settings['unit'];

export const DEFAULT_SETTINGS: Settings = {
  unit: 'mgdl',
  urgentLowMgdl: 55,
  lowMgdl: 70,
  highMgdl: 250,
  predictiveOn: true,
  horizonMin: 20,
  defaultSnoozeMin: 15,
  maxSnoozeMin: 60,
  smartSnooze: true,
  rampSec: 60,
  flashOn: true,
  quietStartMinuteOfDay: 22 * 60,
  quietEndMinuteOfDay: 7 * 60,
  minVolume: 0.6,
  minInsulinU: 20,
  staleMin: 20,
  escalateMin: 5,
};
