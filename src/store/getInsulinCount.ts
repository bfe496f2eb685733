import { calculateInsulinCount, type InsulinCount } from '../domain/insulin/insulinCount';
import { getCurrentSnapshot } from '../domain/supplies/supplies';
import type { Stores } from './stores';

/** Derives the insulin count from the current state. Components use the useInsulinCount hook. */
export function getInsulinCount(stores: Pick<Stores, 'supplies' | 'treatments'>): InsulinCount {
  const { treatments, unreadableTreatments } = stores.treatments.getState();
  const snapshot = getCurrentSnapshot(stores.supplies.getState().supplies);
  return calculateInsulinCount({ snapshot, treatments, unreadableTreatments });
}
