import type { Status } from '../../components/statusAppearance';
import type { ChecklistInput } from '../../domain/checklist/evaluateChecklist';
import type { KnownInsulinCount } from '../../domain/insulin/insulinCount';
import { getInsulinSufficiency, getSnapshotAge } from '../../domain/insulin/insulinSufficiency';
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
  const sufficiency = getInsulinSufficiency(count, settings.minInsulinU);
  if (count.status !== 'known' || sufficiency.status === 'unknown') {
    return {
      amount: '?',
      pill: { status: 'fail', label: 'Unknown' },
      margin: null,
      calculation:
        count.status === 'noSnapshot' ? 'No pump reading yet' : 'A saved treatment can’t be read',
    };
  }

  const content = {
    amount: formatInsulinAmount(count.countU),
    margin: null,
    calculation: formatCalculation(count, now, uses24HourClock),
  };
  if (sufficiency.status !== 'enough') {
    const shortfall = `${formatInsulinUnits(sufficiency.shortfallU)} short`;
    const label = sufficiency.status === 'negative' ? 'Check doses' : shortfall;
    return { ...content, pill: { status: 'fail', label } };
  }
  if (getSnapshotAge(count.snapshot, now).status !== 'recent') {
    return { ...content, pill: { status: 'warn', label: 'Check the pump' } };
  }
  return {
    ...content,
    pill: { status: 'pass', label: 'Enough' },
    margin: sufficiency.marginU > 0 ? `${formatInsulinUnits(sufficiency.marginU)} to spare` : null,
  };
}
