import { GLUCOSE_THRESHOLD_LIMITS_MGDL, type GlucoseUnit } from '../settings/settings';

const MGDL_PER_MMOL = 18.01559;
const SENSOR_RANGE_MGDL = { min: 40, max: 400 } as const;

export const GLUCOSE_UNIT_LABELS: Record<GlucoseUnit, string> = { mgdl: 'mg/dL', mmol: 'mmol/L' };

export const GLUCOSE_UNIT_CHOICES = (['mgdl', 'mmol'] as const).map((value) => ({
  value,
  label: GLUCOSE_UNIT_LABELS[value],
}));

/** Returns mmol/L rounded to one decimal. */
function convertMgdlToMmol(mgdl: number): number {
  return Math.round((mgdl / MGDL_PER_MMOL) * 10) / 10;
}

function getOutOfRangeLabel(mgdl: number): 'LOW' | 'HIGH' | null {
  const roundedMgdl = Math.round(mgdl);
  if (roundedMgdl < SENSOR_RANGE_MGDL.min) return 'LOW';
  if (roundedMgdl > SENSOR_RANGE_MGDL.max) return 'HIGH';
  return null;
}

/** Formats a reading, forecast or threshold as "82" or "4.6"; outside 40..400, "LOW" or "HIGH". */
export function formatGlucose(mgdl: number, unit: GlucoseUnit): string {
  return (
    getOutOfRangeLabel(mgdl) ??
    (unit === 'mmol' ? convertMgdlToMmol(mgdl).toFixed(1) : String(Math.round(mgdl)))
  );
}

/** Formats as "82 mg/dL" or "4.6 mmol/L". "LOW" and "HIGH" have no unit. */
export function formatGlucoseWithUnit(mgdl: number, unit: GlucoseUnit): string {
  return getOutOfRangeLabel(mgdl) ?? `${formatGlucose(mgdl, unit)} ${GLUCOSE_UNIT_LABELS[unit]}`;
}

/**
 * Returns the smallest mg/dL value (40..400) whose display in `unit` equals the entered threshold.
 * Returns null when there is none: `value` is out of range or has too many decimals.
 */
export function convertThresholdToMgdl(value: number, unit: GlucoseUnit): number | null {
  const { min, max }: { min: number; max: number } = GLUCOSE_THRESHOLD_LIMITS_MGDL;
  for (let mgdl = min; mgdl <= max; mgdl += 1) {
    if ((unit === 'mmol' ? convertMgdlToMmol(mgdl) : mgdl) === value) return mgdl;
  }
  return null;
}
