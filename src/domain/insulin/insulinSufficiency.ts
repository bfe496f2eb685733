import { HOUR_MS } from '../time/durations';
import type { InsulinCount } from './insulinCount';
import type { InsulinSnapshot } from './insulinSnapshot';
import { subtractInsulin } from './insulinUnits';

const MAX_RECENT_SNAPSHOT_AGE_MS = 12 * HOUR_MS;
const MAX_OLD_SNAPSHOT_AGE_MS = 24 * HOUR_MS;

export type InsulinSufficiency =
  | { status: 'unknown' }
  | { status: 'enough'; marginU: number }
  /** `negative`: the counted doses exceed the snapshot. */
  | { status: 'short' | 'negative'; shortfallU: number };

export interface SnapshotAge {
  ageMs: number;
  /** `recent` up to 12 h, `old` up to 24 h, then `expired`. */
  status: 'recent' | 'old' | 'expired';
}

export function getInsulinSufficiency(
  count: InsulinCount,
  minInsulinU: number,
): InsulinSufficiency {
  if (count.status !== 'known') return { status: 'unknown' };
  const marginU = subtractInsulin(count.countU, minInsulinU);
  if (marginU >= 0) return { status: 'enough', marginU };
  return { status: count.countU < 0 ? 'negative' : 'short', shortfallU: -marginU };
}

/** Basal insulin is not logged, so the count's error grows with the age of `snapshot`. */
export function getSnapshotAge(snapshot: InsulinSnapshot, now: number): SnapshotAge {
  const ageMs = Math.max(0, now - snapshot.enteredAt);
  if (ageMs <= MAX_RECENT_SNAPSHOT_AGE_MS) return { ageMs, status: 'recent' };
  return { ageMs, status: ageMs <= MAX_OLD_SNAPSHOT_AGE_MS ? 'old' : 'expired' };
}
