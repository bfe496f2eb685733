import type { Status } from '../../components/statusAppearance';
import type { ChecklistInput } from '../../domain/checklist/evaluateChecklist';
import { UNKNOWN_COUNT_DETAILS } from '../../domain/checklist/insulinChecks';
import type { KnownInsulinCount } from '../../domain/insulin/insulinCount';
import { getInsulinSufficiency, getSnapshotAge } from '../../domain/insulin/insulinSufficiency';
import {
  formatInsulinAmount,
  formatInsulinUnits,
  subtractInsulin,
} from '../../domain/insulin/insulinUnits';
import { formatDayAndTime } from '../../domain/time/localTime';
import { describeSufficiency } from '../pump/describeSufficiency';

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
  if (count.status !== 'known') {
    return {
      amount: '?',
      pill: { status: 'fail', label: 'Unknown' },
      margin: null,
      calculation: UNKNOWN_COUNT_DETAILS[count.status],
    };
  }

  const sufficiency = getInsulinSufficiency(count, settings.minInsulinU);
  const snapshotAge = getSnapshotAge(count.snapshot, now);
  const { status, label } = describeSufficiency(sufficiency, snapshotAge, settings.minInsulinU);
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
