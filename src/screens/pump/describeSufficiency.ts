import type { Status } from '../../components/statusAppearance';
import type { InsulinSufficiency, SnapshotAge } from '../../domain/insulin/insulinSufficiency';
import { formatInsulinUnits } from '../../domain/insulin/insulinUnits';

interface SufficiencyDescription {
  status: Status;
  label: string;
  detail: string;
}

/** Describes a known count. A sufficient count from a reading over 12 h old is not "Enough". */
export function describeSufficiency(
  sufficiency: InsulinSufficiency,
  snapshotAge: SnapshotAge,
  minInsulinU: number,
): SufficiencyDescription {
  const minimum = `your ${formatInsulinUnits(minInsulinU)} minimum`;
  switch (sufficiency.status) {
    case 'unknown':
      return { status: 'fail', label: 'Unknown', detail: 'Enter the units that the pump shows' };
    case 'negative':
      return { status: 'fail', label: 'Check doses', detail: 'More is logged than the pump held' };
    case 'short':
      return {
        status: 'fail',
        label: 'Not enough',
        detail: `${formatInsulinUnits(sufficiency.shortfallU)} short of ${minimum}`,
      };
    case 'enough': {
      const { marginU } = sufficiency;
      const detail = `${marginU === 0 ? 'Exactly' : `${formatInsulinUnits(marginU)} above`} ${minimum}`;
      return snapshotAge.status === 'recent'
        ? { status: 'pass', label: 'Enough', detail }
        : { status: 'warn', label: 'Check the pump', detail };
    }
  }
}
