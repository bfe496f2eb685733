import type { TreatmentType } from './treatment';

export const TREATMENT_TYPE_LABELS: Record<TreatmentType, string> = {
  fastCarbs: 'Fast carbs',
  mealCarbs: 'Meal carbs',
  correctionInsulin: 'Correction insulin',
  other: 'Other',
};
