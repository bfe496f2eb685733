import type { Treatment, TreatmentType } from './treatment';

const SHORT_TYPE_LABELS: Record<TreatmentType, string> = {
  fastCarbs: 'carbs',
  mealCarbs: 'meal',
  correctionInsulin: 'insulin',
  other: 'other',
};

type TreatmentAmount = Pick<Treatment, 'amount' | 'unit'>;

/** Formats an amount as "15 g" or "2.5 U", or as the bare number for the unit `other`. */
export function formatTreatmentAmount({ amount, unit }: TreatmentAmount): string {
  return unit === 'other' ? String(amount) : `${amount} ${unit}`;
}

/** Formats a treatment as "carbs 15 g". */
export function formatShortTreatment(treatment: TreatmentAmount & Pick<Treatment, 'type'>): string {
  return `${SHORT_TYPE_LABELS[treatment.type]} ${formatTreatmentAmount(treatment)}`;
}
