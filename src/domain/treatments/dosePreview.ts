import { calculateInsulinCount, getDoseStatus, type InsulinCount } from '../insulin/insulinCount';
import type { Treatment } from './treatment';

const MAX_UNCONFIRMED_DOSE_U = 15;

type DoseWarning = 'aboveCount' | 'largeDose';

/** Returns the count after `draft` is saved. It replaces the treatment that has the same id. */
export function previewInsulinCount(count: InsulinCount, draft: Treatment): InsulinCount {
  if (count.status !== 'known') return count;
  const otherDoses = count.lines.map(({ dose }) => dose).filter(({ id }) => id !== draft.id);
  return calculateInsulinCount({ snapshot: count.snapshot, treatments: [draft, ...otherDoses] });
}

function isSameDose(first: Treatment, second: Treatment): boolean {
  return (
    first.amount === second.amount && first.unit === second.unit && first.givenAt === second.givenAt
  );
}

/** Returns the reason that saving `draft` needs confirmation, or null when it needs none. */
export function getDoseWarning(
  count: InsulinCount,
  draft: Treatment,
  original: Treatment | null,
): DoseWarning | null {
  if (draft.unit !== 'U' || (original !== null && isSameDose(draft, original))) return null;
  const preview = previewInsulinCount(count, draft);
  const isCounted = getDoseStatus(draft, count.snapshot) === 'counted';
  if (isCounted && preview.status === 'known' && preview.countU < 0) return 'aboveCount';
  return draft.amount > MAX_UNCONFIRMED_DOSE_U ? 'largeDose' : null;
}
