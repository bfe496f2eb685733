import type { Status } from '../../components/statusAppearance';
import type { ChecklistInput } from '../../domain/checklist/evaluateChecklist';
import { describeSufficiency } from '../../domain/insulin/describeSufficiency';
import type { KnownInsulinCount } from '../../domain/insulin/insulinCount';
import { getInsulinSufficiency } from '../../domain/insulin/insulinSufficiency';
import {
  formatInsulinAmount,
  formatInsulinUnits,
  subtractInsulin,
} from '../../domain/insulin/insulinUnits';
import { formatDayAndTime } from '../../domain/time/localTime';

interface InsulinCardContent {
  amount: string;
  pill: { status: Status; label: string };
  /** Null unless the count exceeds the minimum and the pump reading is recent. */
  margin: string | null;
  calculation: string;
}

function formatCalculation(
  count: KnownInsulinCount,
  now: number,
  uses24HourClock: boolean,
): string {
  const { insulinU, enteredAt } = count.snapshot;
  const reading = `${formatInsulinUnits(insulinU)} ${formatDayAndTime(enteredAt, now, uses24HourClock)}`;
  if (count.lines.length === 0) return `${reading}, no doses logged since`;
  return `${reading}, less ${formatInsulinUnits(subtractInsulin(insulinU, count.countU))} logged`;
}

export function describeInsulinCard(
  { insulinCount: count, settings, now }: ChecklistInput,
  uses24HourClock: boolean,
): InsulinCardContent {
  const { status, label, detail } = describeSufficiency(count, settings.minInsulinU, now);
  if (count.status !== 'known') {
    return { amount: '?', pill: { status, label }, margin: null, calculation: detail };
  }

  const sufficiency = getInsulinSufficiency(count, settings.minInsulinU);
  const marginU = sufficiency.status === 'enough' && status === 'pass' ? sufficiency.marginU : 0;

  return {
    amount: formatInsulinAmount(count.countU),
    pill: {
      status,
      label:
        sufficiency.status === 'short'
          ? `${formatInsulinUnits(sufficiency.shortfallU)} short`
          : label,
    },
    margin: marginU > 0 ? `${formatInsulinUnits(marginU)} to spare` : null,
    calculation: formatCalculation(count, now, uses24HourClock),
  };
}
