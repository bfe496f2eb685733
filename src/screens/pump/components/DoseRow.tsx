import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { formatInsulinUnits } from '../../../domain/insulin/insulinUnits';
import type { Treatment } from '../../../domain/treatments/treatment';
import { TREATMENT_TYPE_LABELS } from '../../../domain/treatments/treatmentLabels';
import { useDayAndTimeFormat } from '../../../hooks/useDayAndTimeFormat';

interface DoseRowProps {
  dose: Treatment;
  /** The count after `dose`, or null when the dose is dated before the snapshot. */
  remainingU: number | null;
}

/** One line of the calculation. Opens the dose's editor. */
export function DoseRow({ dose, remainingU }: DoseRowProps): ReactElement {
  const formatTime = useDayAndTimeFormat();
  const isCounted = remainingU !== null;
  const effect = isCounted
    ? `leaves ${formatInsulinUnits(remainingU)}`
    : 'before the pump reading, so not counted';

  return (
    <ListRow
      title={dose.type === 'other' ? 'Other insulin' : TREATMENT_TYPE_LABELS[dose.type]}
      detail={`${formatTime(dose.givenAt)} · ${effect}`}
      trailing={
        <AppText
          weight={isCounted ? 'bold' : 'regular'}
          color={isCounted ? 'text' : 'textSecondary'}
          isTabular
        >
          {formatInsulinUnits(isCounted ? -dose.amount : dose.amount)}
        </AppText>
      }
      onPress={() => router.navigate({ pathname: '/treatment', params: { id: dose.id } })}
    />
  );
}
