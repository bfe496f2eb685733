import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Icon, IconTile } from '../../../components/Icon';
import { TREATMENT_TYPE_ICONS } from '../../../components/treatments/treatmentIcons';
import { type DoseStatus, getDoseStatus } from '../../../domain/insulin/insulinCount';
import { getCurrentSnapshot } from '../../../domain/supplies/supplies';
import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { formatElapsedTime } from '../../../domain/time/formatDuration';
import { formatClockTime } from '../../../domain/time/localTime';
import { formatTreatmentAmount } from '../../../domain/treatments/formatTreatment';
import type { Treatment } from '../../../domain/treatments/treatment';
import { TREATMENT_TYPE_LABELS } from '../../../domain/treatments/treatmentLabels';
import { useRuntime } from '../../../hooks/useRuntime';
import { use24HourClock, useTimeSelector } from '../../../hooks/useTime';

/** Older rows show only their clock time, so they never re-render as time passes. */
const MAX_ELAPSED_TIME_AGE_MS = 8 * HOUR_MS;
/** Every older dose precedes the pump reading, so the reason would repeat on each row. */
const MAX_UNCOUNTED_REASON_AGE_MS = DAY_MS;

const UNCOUNTED_REASONS: Record<DoseStatus, string | null> = {
  counted: null,
  notInsulin: null,
  noSnapshot: 'Not counted: no pump reading yet',
  beforeSnapshot: 'Not counted: before the pump reading',
};

/** Opens the treatment's editor. */
export const TreatmentRow = memo(function TreatmentRow({
  treatment,
}: {
  treatment: Treatment;
}): ReactElement {
  const { id, type, givenAt, createdAt, note } = treatment;
  const doseStatus = useStore(useRuntime().stores.supplies, ({ supplies }) =>
    getDoseStatus(treatment, getCurrentSnapshot(supplies)),
  );
  const clockTime = formatClockTime(givenAt, use24HourClock());
  const elapsedTime = useTimeSelector((now) =>
    now - givenAt < MAX_ELAPSED_TIME_AGE_MS ? formatElapsedTime(givenAt, now) : null,
  );
  const title = TREATMENT_TYPE_LABELS[type];
  const amount = formatTreatmentAmount(treatment);
  const detail = [clockTime, elapsedTime, note].filter(Boolean).join(' · ');
  const uncountedReason = useTimeSelector((now) =>
    now - createdAt < MAX_UNCOUNTED_REASON_AGE_MS ? UNCOUNTED_REASONS[doseStatus] : null,
  );

  return (
    <Pressable
      role="button"
      aria-label={[`${title} ${amount}`, detail, uncountedReason].filter(Boolean).join(', ')}
      accessibilityHint="Edit or delete"
      onPress={() => router.navigate({ pathname: '/treatment', params: { id } })}
      className="min-h-[60px] flex-row items-center gap-3 py-2.5 pl-4 pr-2.5 active:opacity-60"
    >
      <IconTile icon={TREATMENT_TYPE_ICONS[type]} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText weight="bold" className="shrink">
            {title}
          </AppText>
          <View className="flex-row items-center gap-0.5">
            <AppText weight="bold" isTabular>
              {amount}
            </AppText>
            <Icon icon={ChevronRight} color="textSecondary" />
          </View>
        </View>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {detail}
        </AppText>
        {uncountedReason !== null && (
          <AppText variant="detail" color="textSecondary">
            {uncountedReason}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});
