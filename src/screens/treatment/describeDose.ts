import type { InsulinCount } from '../../domain/insulin/insulinCount';
import { formatInsulinUnits } from '../../domain/insulin/insulinUnits';
import { getDoseWarning, previewInsulinCount } from '../../domain/treatments/dosePreview';
import { formatTreatmentAmount } from '../../domain/treatments/formatTreatment';
import type { Treatment } from '../../domain/treatments/treatment';

export interface DoseQuestion {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Returns the confirmation that saving `draft` needs, or null when it needs none. */
export function describeDoseWarning(
  count: InsulinCount,
  draft: Treatment,
  original: Treatment | null,
): DoseQuestion | null {
  const warning = getDoseWarning(count, draft, original);
  if (warning === null) return null;

  const amount = formatTreatmentAmount(draft);
  const preview = previewInsulinCount(count, draft);
  return {
    title: `Was it ${amount} of insulin?`,
    message:
      warning === 'aboveCount' && preview.status === 'known'
        ? `That’s more than the pump had left, and takes the count to ${formatInsulinUnits(preview.countU)}. Check the amount.`
        : 'That’s a large dose. Check the amount and the decimal point.',
    confirmLabel: `Yes, save ${amount}`,
  };
}

/** Returns a toast such as "Deleted 4 U. Insulin left: 46 U". The count appears only if it changed. */
export function describeChange(
  verb: 'Saved' | 'Deleted' | 'Restored',
  treatment: Treatment,
  previousCount: InsulinCount,
  count: InsulinCount,
): string {
  const summary = `${verb} ${treatment.unit === 'other' ? 'the treatment' : formatTreatmentAmount(treatment)}`;
  if (count.status !== 'known' || previousCount.status !== 'known') return summary;
  if (count.countU === previousCount.countU) return summary;
  return `${summary}. Insulin left: ${formatInsulinUnits(count.countU)}`;
}
