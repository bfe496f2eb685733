import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TREATMENT_TYPE_ICONS } from '../../../components/treatments/treatmentIcons';
import type { InsulinCount } from '../../../domain/insulin/insulinCount';
import { formatInsulinUnits } from '../../../domain/insulin/insulinUnits';
import { formatElapsedTime } from '../../../domain/time/formatDuration';
import { formatShortTreatment } from '../../../domain/treatments/formatTreatment';
import type { Treatment } from '../../../domain/treatments/treatment';
import { useInsulinCount } from '../../../hooks/useInsulinCount';
import { useTimeSelector } from '../../../hooks/useTime';
import { RECENT_TREATMENT_HOURS, useRecentTreatments } from '../hooks/useRecentTreatments';

function describeInsulinCount(count: InsulinCount): string {
  if (count.status !== 'known') return 'Insulin left is unknown';
  if (count.countU <= 0) return 'The pump may be empty';
  return `${formatInsulinUnits(count.countU)} left in the pump`;
}

interface TreatmentRowProps {
  treatment: Treatment;
  /** Null for every row but the newest insulin dose. */
  insulinCount: InsulinCount | null;
}

function TreatmentRow({ treatment, insulinCount }: TreatmentRowProps): ReactElement {
  const age = useTimeSelector((now) => formatElapsedTime(treatment.givenAt, now));
  const details = [insulinCount && describeInsulinCount(insulinCount), treatment.note];

  return (
    <ListRow
      icon={TREATMENT_TYPE_ICONS[treatment.type]}
      title={`${formatShortTreatment(treatment)} · ${age}`}
      detail={details.filter(Boolean).join(' · ') || undefined}
      onPress={() => router.push({ pathname: '/treatment', params: { id: treatment.id } })}
    />
  );
}

export function RecentTreatments(): ReactElement {
  const treatments = useRecentTreatments();
  const insulinCount = useInsulinCount();
  const newestDose = treatments.find(({ unit }) => unit === 'U');

  if (treatments.length === 0) {
    return (
      <AppText variant="detail" color="textSecondary" className="text-center">
        No treatments in the last {RECENT_TREATMENT_HOURS} hours
      </AppText>
    );
  }
  return (
    <Card>
      {treatments.map((treatment) => (
        <TreatmentRow
          key={treatment.id}
          treatment={treatment}
          insulinCount={treatment === newestDose ? insulinCount : null}
        />
      ))}
    </Card>
  );
}
