import type { FamilyOptions } from '../demo/seedFamily';

/** Returns a correction for the `treatments` option of seedFamily. */
export function createSeedDose(amount: number, ageMin = 30): FamilyOptions['treatments'][number] {
  return { type: 'correctionInsulin', unit: 'U', amount, ageMin };
}
