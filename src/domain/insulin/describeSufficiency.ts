import type { InsulinCount } from './insulinCount';
import { getInsulinSufficiency, getSnapshotStatus } from './insulinSufficiency';
import { formatInsulinUnits } from './insulinUnits';

export const UNKNOWN_COUNT_DETAILS = {
  noSnapshot: 'No pump reading yet',
  unreadableTreatment: 'A saved treatment can’t be read',
};

interface SufficiencyDescription {
  status: 'pass' | 'warn' | 'fail';
  label: string;
  detail: string;
}

/** A sufficient count is labelled "Enough" only while its snapshot is recent. */
export function describeSufficiency(
  count: InsulinCount,
  minInsulinU: number,
  now: number,
): SufficiencyDescription {
  if (count.status !== 'known') {
    return { status: 'fail', label: 'Unknown', detail: UNKNOWN_COUNT_DETAILS[count.status] };
  }

  const sufficiency = getInsulinSufficiency(count, minInsulinU);
  const minimum = `your ${formatInsulinUnits(minInsulinU)} minimum`;
  if (sufficiency.status === 'enough') {
    const { marginU } = sufficiency;
    const detail = `${marginU === 0 ? 'Exactly' : `${formatInsulinUnits(marginU)} above`} ${minimum}`;
    return getSnapshotStatus(count.snapshot, now) === 'recent'
      ? { status: 'pass', label: 'Enough', detail }
      : { status: 'warn', label: 'Check the pump', detail };
  }
  if (sufficiency.status === 'short') {
    const detail = `${formatInsulinUnits(sufficiency.shortfallU)} short of ${minimum}`;
    return { status: 'fail', label: 'Not enough', detail };
  }
  return { status: 'fail', label: 'Check doses', detail: 'More is logged than the pump held' };
}
