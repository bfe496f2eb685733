import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { STATUS_APPEARANCES } from '../../../components/statusAppearance';
import { UNKNOWN_COUNT_DETAILS } from '../../../domain/insulin/describeSufficiency';
import { getDoseStatus, type KnownInsulinCount } from '../../../domain/insulin/insulinCount';
import { getInsulinSufficiency } from '../../../domain/insulin/insulinSufficiency';
import { formatInsulinUnits } from '../../../domain/insulin/insulinUnits';
import { MINUTE_MS } from '../../../domain/time/durations';
import { formatDayAndTime } from '../../../domain/time/localTime';
import { previewInsulinCount } from '../../../domain/treatments/dosePreview';
import type { Treatment } from '../../../domain/treatments/treatment';
import { parseAmount, type TreatmentInput } from '../../../domain/treatments/treatmentForm';
import { useInsulinCount } from '../../../hooks/useInsulinCount';
import { useSettings } from '../../../hooks/useSettings';
import { use24HourClock, useNow } from '../../../hooks/useTime';
import type { TreatmentForm } from '../hooks/useTreatmentForm';

interface CountChangeProps {
  count: KnownInsulinCount;
  /** Null until the amount is valid. */
  draft: Treatment | null;
}

function CountChange({ count, draft }: CountChangeProps): ReactElement {
  const { minInsulinU } = useSettings();
  const now = useNow(MINUTE_MS);
  const readingTime = formatDayAndTime(count.snapshot.enteredAt, now, use24HourClock());
  const nextCount = draft ? previewInsulinCount(count, draft) : count;
  const isChanged = nextCount.status === 'known' && nextCount.countU !== count.countU;
  const before = formatInsulinUnits(count.countU);
  const after = isChanged ? formatInsulinUnits(nextCount.countU) : null;
  const isEnough = getInsulinSufficiency(nextCount, minInsulinU).status === 'enough';
  const { icon, color, fillClassName } = isEnough
    ? { ...STATUS_APPEARANCES.info, icon: Droplets }
    : STATUS_APPEARANCES.warn;
  const isBackdated = draft !== null && getDoseStatus(draft, count.snapshot) === 'beforeSnapshot';
  const detail = [
    !isEnough && `Below your ${formatInsulinUnits(minInsulinU)} minimum.`,
    isBackdated
      ? `Given before the pump reading (${readingTime}), so this dose isn’t counted.`
      : `Pump read ${readingTime}. Basal isn’t counted.`,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View
      accessible
      role="group"
      aria-label={`Insulin left: ${before}${after === null ? '' : `, ${after} after saving`}. ${detail}`}
      className={`flex-row gap-2.5 rounded-control px-3.5 py-3 ${fillClassName}`}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <AppText weight="semibold" isTabular>{`Insulin left: ${before}`}</AppText>
          {after !== null && (
            <>
              <Icon icon={ArrowRight} color="textSecondary" size={15} />
              <AppText weight="extrabold" color={color} isTabular>
                {after}
              </AppText>
            </>
          )}
        </View>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

interface InsulinPreviewProps {
  form: TreatmentForm;
  original: Treatment | null;
  buildDraft: (input: TreatmentInput) => Treatment;
}

/** Shows what saving does to the insulin count, for a treatment that is or was insulin. */
export function InsulinPreview({
  form,
  original,
  buildDraft,
}: InsulinPreviewProps): ReactElement | null {
  const count = useInsulinCount();
  const [type, unit, amountText, time] = useWatch({
    control: form.control,
    name: ['type', 'unit', 'amount', 'time'],
  });
  // Each minute can move a relative time past the pump reading.
  useNow(MINUTE_MS);

  if (unit !== 'U' && original?.unit !== 'U') return null;
  if (count.status !== 'known') {
    return (
      <Notice
        status="info"
        title={UNKNOWN_COUNT_DETAILS[count.status]}
        detail="You can still log this. To count insulin, enter the units left on the Pump tab."
      />
    );
  }
  const amount = parseAmount(amountText);
  const draft = amount === null ? null : buildDraft({ type, unit, amount, time, note: '' });
  return <CountChange count={count} draft={draft} />;
}
