import { startOfHour } from 'date-fns/startOfHour';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatSectionTitle } from '../../../domain/history/describeHistory';
import { useTimeSelector } from '../../../hooks/useTime';

interface SectionHeaderProps {
  startAt: number;
  summary: string;
}

export const SectionHeader = memo(function SectionHeader({
  startAt,
  summary,
}: SectionHeaderProps): ReactElement {
  // A title changes only on the hour, and formatting a date on each tick would be slow.
  const hourStartAt = useTimeSelector((now) => startOfHour(now).getTime());

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pb-2 pt-5">
      <AppText role="heading" variant="label" className="shrink">
        {formatSectionTitle(startAt, hourStartAt)}
      </AppText>
      <AppText variant="detail" color="textSecondary" className="shrink">
        {summary}
      </AppText>
    </View>
  );
});
