import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatClockTime } from '../../../domain/time/localTime';
import { usePersonName } from '../../../hooks/useSettings';
import { use24HourClock, useTimeSelector } from '../../../hooks/useTime';

export function NightHeader({ startedAt }: { startedAt: number }): ReactElement {
  const personName = usePersonName();
  const uses24HourClock = use24HourClock();
  const clockTime = useTimeSelector((now) => formatClockTime(now, uses24HourClock));
  const startTime = formatClockTime(startedAt, uses24HourClock);

  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Moon} size={14} />
      <View
        accessible
        role="heading"
        aria-label={`Watching ${personName} since ${startTime}`}
        className="flex-1 flex-row flex-wrap gap-x-1"
      >
        <AppText variant="detail" numberOfLines={1} className="shrink">
          Watching {personName}
        </AppText>
        <AppText variant="detail">since {startTime}</AppText>
      </View>
      <AppText variant="detail" isTabular>
        {clockTime}
      </AppText>
    </View>
  );
}
