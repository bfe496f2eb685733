import type * as z from 'zod';

import { convertToPercent } from '../checklist/percent';
import { convertThresholdToMgdl, formatGlucose, GLUCOSE_UNIT_LABELS } from '../glucose/units';
import { createDecimalFieldSchema, parseDecimal } from '../input/decimal';
import { GLUCOSE_THRESHOLD_LIMITS_MGDL, SETTING_LIMITS, type Settings } from './settings';

type ThresholdKey = 'urgentLowMgdl' | 'lowMgdl' | 'highMgdl';
export type NumericSettingKey = ThresholdKey | keyof typeof SETTING_LIMITS;

export interface SettingContext {
  settings: Settings;
  reservoirU: number;
}

/** An inclusive bound in display units. `cause` names the other value that sets it. */
interface Bound {
  value: number;
  cause?: string;
}

/** How a stored number is displayed and edited. Its numbers are in display units. */
interface SettingScale {
  unitLabel: string;
  displayValue: number;
  min: Bound;
  max: Bound;
  step: number;
  decimalCount: 0 | 1;
  convertToStored: (displayValue: number) => number | null;
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function getThresholdScale(key: ThresholdKey, settings: Settings): SettingScale {
  const { unit } = settings;
  const isMmol = unit === 'mmol';
  const resolution = isMmol ? 0.1 : 1;
  const convertToDisplay = (mgdl: number): number => Number(formatGlucose(mgdl, unit));
  const createBound = (mgdl: number, direction: 1 | -1, name: string): Bound => ({
    value: roundToDecimals(convertToDisplay(mgdl) + direction * resolution, 1),
    cause: `It must stay ${direction === 1 ? 'above' : 'below'} ${name} (${formatGlucose(mgdl, unit)}).`,
  });
  const bounds: Record<ThresholdKey, Pick<SettingScale, 'min' | 'max'>> = {
    urgentLowMgdl: {
      min: { value: convertToDisplay(GLUCOSE_THRESHOLD_LIMITS_MGDL.min) },
      max: createBound(settings.lowMgdl, -1, 'Low'),
    },
    lowMgdl: {
      min: createBound(settings.urgentLowMgdl, 1, 'Urgent low'),
      max: createBound(settings.highMgdl, -1, 'High'),
    },
    highMgdl: {
      min: createBound(settings.lowMgdl, 1, 'Low'),
      max: { value: convertToDisplay(GLUCOSE_THRESHOLD_LIMITS_MGDL.max) },
    },
  };

  return {
    ...bounds[key],
    unitLabel: GLUCOSE_UNIT_LABELS[unit],
    displayValue: convertToDisplay(settings[key]),
    step: key === 'highMgdl' ? 5 * resolution : resolution,
    decimalCount: isMmol ? 1 : 0,
    convertToStored: (value) => convertThresholdToMgdl(value, unit),
  };
}

function getScale(key: NumericSettingKey, { settings, reservoirU }: SettingContext): SettingScale {
  if (key === 'urgentLowMgdl' || key === 'lowMgdl' || key === 'highMgdl') {
    return getThresholdScale(key, settings);
  }
  const { min, max } = SETTING_LIMITS[key];
  const scale: SettingScale = {
    unitLabel: 'min',
    displayValue: settings[key],
    min: { value: min },
    max: { value: max },
    step: 5,
    decimalCount: 0,
    convertToStored: (value) => value,
  };

  switch (key) {
    case 'horizonMin':
    case 'staleMin':
      return scale;
    case 'escalateMin':
      return { ...scale, step: 1 };
    case 'rampSec':
      return { ...scale, unitLabel: 's', step: 10 };
    case 'defaultSnoozeMin': {
      const cause = 'It can’t be longer than Longest snooze.';
      return { ...scale, max: { value: settings.maxSnoozeMin, cause } };
    }
    case 'maxSnoozeMin': {
      if (settings.defaultSnoozeMin <= min) return scale;
      const cause = 'It can’t be shorter than Default snooze.';
      return { ...scale, min: { value: settings.defaultSnoozeMin, cause } };
    }
    case 'minInsulinU': {
      const cause = 'It can’t be more than the reservoir holds.';
      const reservoirBound = { value: reservoirU, cause };
      return { ...scale, unitLabel: 'U', step: 1, decimalCount: 1, max: reservoirBound };
    }
    case 'minVolume':
      return {
        ...scale,
        unitLabel: '%',
        displayValue: convertToPercent(settings.minVolume),
        min: { value: convertToPercent(min) },
        max: { value: convertToPercent(max) },
        convertToStored: (percent) => percent / 100,
      };
  }
}

function formatNumber(value: number, { unitLabel }: SettingScale): string {
  return unitLabel === GLUCOSE_UNIT_LABELS.mmol ? value.toFixed(1) : String(value);
}

function formatQuantity(value: number, scale: SettingScale): string {
  return `${formatNumber(value, scale)}${scale.unitLabel === '%' ? '' : ' '}${scale.unitLabel}`;
}

/** Formats a setting with its unit: "3.9 mmol/L", "60%", "15 min". */
export function formatSetting(key: NumericSettingKey, context: SettingContext): string {
  const scale = getScale(key, context);
  return formatQuantity(scale.displayValue, scale);
}

interface SettingInput {
  initialText: string;
  unitLabel: string;
  /** The allowed range, such as "5 to 45 min". */
  rangeText: string;
  /** Parses the field's text to the value to store. */
  schema: z.ZodType<number, string>;
  /** Returns the text one step up or down, within the allowed range. */
  stepText: (text: string, direction: 1 | -1) => string;
}

export function createSettingInput(key: NumericSettingKey, context: SettingContext): SettingInput {
  const scale = getScale(key, context);
  const { displayValue, min, max, step, decimalCount } = scale;
  const rangeText = `${formatNumber(min.value, scale)} to ${formatQuantity(max.value, scale)}`;
  const rangeMessage = `Enter ${rangeText}.`;
  const precisionMessage = decimalCount === 0 ? 'Enter a whole number.' : 'Use one decimal place.';
  const describeBound = ({ cause }: Bound): string => `${rangeMessage} ${cause ?? ''}`.trim();

  const schema = createDecimalFieldSchema(rangeMessage)
    .refine((value) => value >= min.value, describeBound(min))
    .refine((value) => value <= max.value, describeBound(max))
    .refine((value) => value === roundToDecimals(value, decimalCount), precisionMessage)
    // An untouched value is not converted, because several mg/dL values display as one mmol/L value.
    .transform((value) => {
      const storedValue = value === displayValue ? null : scale.convertToStored(value);
      return storedValue ?? context.settings[key];
    });

  return {
    initialText: formatNumber(displayValue, scale),
    unitLabel: scale.unitLabel,
    rangeText,
    schema,
    stepText: (text, direction) => {
      const value = roundToDecimals((parseDecimal(text) ?? displayValue) + direction * step, 1);
      return formatNumber(Math.min(max.value, Math.max(min.value, value)), scale);
    },
  };
}
