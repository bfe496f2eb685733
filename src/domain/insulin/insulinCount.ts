import { MINUTE_MS } from '../time/durations';
import type { Treatment } from '../treatments/treatment';
import type { InsulinSnapshot } from './insulinSnapshot';
import { subtractInsulin } from './insulinUnits';

export type DoseStatus = 'counted' | 'notInsulin' | 'noSnapshot' | 'beforeSnapshot';

interface InsulinCountLine {
  dose: Treatment;
  /** The count after this dose. */
  remainingU: number;
}

export interface KnownInsulinCount {
  status: 'known';
  snapshot: InsulinSnapshot;
  /** Negative when the counted doses exceed the snapshot. */
  countU: number;
  /** The counted doses, oldest first. */
  lines: InsulinCountLine[];
}

export type InsulinCount =
  | KnownInsulinCount
  | { status: 'noSnapshot'; snapshot: null }
  | { status: 'unreadableTreatment'; snapshot: InsulinSnapshot };

interface UnreadableTreatment {
  id: string;
  /** An upper bound of the treatment's `givenAt`. */
  at: number;
}

interface InsulinCountInput {
  /** The newest snapshot. */
  snapshot: InsulinSnapshot | null;
  treatments: readonly Treatment[];
  unreadableTreatments?: readonly UnreadableTreatment[];
}

/** Returns the earliest `givenAt` that can count against `snapshot`: the start of its minute. */
export function getCountStartAt(snapshot: InsulinSnapshot): number {
  return snapshot.enteredAt - (snapshot.enteredAt % MINUTE_MS);
}

/** Returns whether `treatment` reduces the count, or the reason that it does not. */
export function getDoseStatus(treatment: Treatment, snapshot: InsulinSnapshot | null): DoseStatus {
  if (treatment.unit !== 'U') return 'notInsulin';
  if (!snapshot) return 'noSnapshot';
  const countStartAt = getCountStartAt(snapshot);
  if (treatment.givenAt < countStartAt) return 'beforeSnapshot';
  // A time picker drops seconds, so createdAt decides the order within the snapshot's minute.
  const isInSnapshotMinute = treatment.givenAt < countStartAt + MINUTE_MS;
  if (isInSnapshotMinute && treatment.createdAt < snapshot.enteredAt) return 'beforeSnapshot';
  return 'counted';
}

/** Returns the doses that were logged after `snapshot` but dated before it, and so do not count. */
export function getBackdatedDoses(
  treatments: readonly Treatment[],
  snapshot: InsulinSnapshot,
): Treatment[] {
  return treatments.filter(
    (treatment) =>
      treatment.createdAt >= snapshot.enteredAt &&
      getDoseStatus(treatment, snapshot) === 'beforeSnapshot',
  );
}

/** Returns false only when getDoseStatus could not return `counted`, whatever the treatment holds. */
function mayBeCountedDose({ id, at }: UnreadableTreatment, snapshot: InsulinSnapshot): boolean {
  const countStartAt = getCountStartAt(snapshot);
  const wasCreatedBeforeSnapshot = snapshot.unreadableTreatmentIds.includes(id);
  return at >= (wasCreatedBeforeSnapshot ? countStartAt + MINUTE_MS : countStartAt);
}

/** Subtracts the counted doses from `snapshot`. The result is never stored and never clamped. */
export function calculateInsulinCount({
  snapshot,
  treatments,
  unreadableTreatments = [],
}: InsulinCountInput): InsulinCount {
  if (!snapshot) return { status: 'noSnapshot', snapshot };

  if (unreadableTreatments.some((treatment) => mayBeCountedDose(treatment, snapshot))) {
    return { status: 'unreadableTreatment', snapshot };
  }

  const countedDoses = treatments
    .filter((treatment) => getDoseStatus(treatment, snapshot) === 'counted')
    .sort((first, second) => first.givenAt - second.givenAt || first.createdAt - second.createdAt);

  let countU = subtractInsulin(snapshot.insulinU, 0);
  const lines: InsulinCountLine[] = [];
  for (const dose of countedDoses) {
    countU = subtractInsulin(countU, dose.amount);
    lines.push({ dose, remainingU: countU });
  }
  return { status: 'known', snapshot, countU, lines };
}
