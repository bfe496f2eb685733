import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatClockTime } from '../../../domain/time/localTime';
import { use24HourClock, useTimeSelector } from '../../../hooks/useTime';

const CLOCK_STYLE = { fontSize: 88, lineHeight: 100, letterSpacing: -2 };

const APPEARANCES = {
  ready: { icon: BellRing, caption: 'This phone rings if you’re needed' },
  waiting: { icon: Hourglass, caption: 'Waiting for the night to start' },
  disconnected: { icon: BellOff, caption: 'Alerts can’t reach this phone' },
};

export function StandbyClock({ status }: { status: keyof typeof APPEARANCES }): ReactElement {
  const { icon, caption } = APPEARANCES[status];
  const uses24HourClock = use24HourClock();
  const clockTime = useTimeSelector((now) => formatClockTime(now, uses24HourClock));
  const [digits, dayPeriod] = clockTime.split(' ');

  return (
    <View className="grow items-center justify-center gap-1 py-2">
      <View className="mb-2 rounded-full border border-border p-2.5">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-tint">
          <Icon icon={icon} size={28} strokeWidth={1.75} />
        </View>
      </View>
      <View accessible className="flex-row items-baseline gap-1.5">
        <AppText variant="display" weight="medium" isTabular style={CLOCK_STYLE}>
          {digits}
        </AppText>
        {dayPeriod !== undefined && (
          <AppText variant="heading" weight="medium" maxFontSizeMultiplier={1}>
            {dayPeriod}
          </AppText>
        )}
      </View>
      <AppText variant="large" color="textSecondary" className="text-center">
        {caption}
      </AppText>
    </View>
  );
}
