import { HOUR_MS } from '../time/durations';
import { getCountStartAt, type InsulinCount } from './insulinCount';
import type { InsulinSnapshot } from './insulinSnapshot';
import { subtractInsulin } from './insulinUnits';

const MAX_RECENT_SNAPSHOT_AGE_MS = 12 * HOUR_MS;
const MAX_OLD_SNAPSHOT_AGE_MS = 24 * HOUR_MS;

type InsulinSufficiency =
  | { status: 'unknown' }
  | { status: 'enough'; marginU: number }
  /** `negative`: the counted doses exceed the snapshot. */
  | { status: 'short' | 'negative'; shortfallU: number };

export function getInsulinSufficiency(
  count: InsulinCount,
  minInsulinU: number,
): InsulinSufficiency {
  if (count.status !== 'known') return { status: 'unknown' };
  const marginU = subtractInsulin(count.countU, minInsulinU);
  if (marginU >= 0) return { status: 'enough', marginU };
  return { status: count.countU < 0 ? 'negative' : 'short', shortfallU: -marginU };
}

/**
 * The count omits basal insulin, so its error grows with the age of `snapshot`. A snapshot
 * dated after `now` is `old`: the clock was set back, and a dose given now would not be counted.
 */
export function getSnapshotStatus(
  snapshot: InsulinSnapshot,
  now: number,
): 'recent' | 'old' | 'expired' {
  const ageMs = now - snapshot.enteredAt;
  if (ageMs > MAX_OLD_SNAPSHOT_AGE_MS) return 'expired';
  return ageMs > MAX_RECENT_SNAPSHOT_AGE_MS || now < getCountStartAt(snapshot) ? 'old' : 'recent';
}
