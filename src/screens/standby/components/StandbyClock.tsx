import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RingedIcon } from '../../../components/night/RingedIcon';
import { formatClockTime } from '../../../domain/time/localTime';
import { use24HourClock, useTimeSelector } from '../../../hooks/useTime';

const CLOCK_STYLE = { fontSize: 88, lineHeight: 100, letterSpacing: -2 };

const APPEARANCES = {
  ready: { icon: BellRing, caption: 'This phone rings if you’re needed' },
  waiting: { icon: Hourglass, caption: 'Waiting for the night to start' },
  outOfTouch: { icon: BellOff, caption: 'The other phone’s alarms may be off' },
  disconnected: { icon: BellOff, caption: 'Alerts can’t reach this phone' },
};

export type StandbyStatus = keyof typeof APPEARANCES;

export function StandbyClock({ status }: { status: StandbyStatus }): ReactElement {
  const { icon, caption } = APPEARANCES[status];
  const uses24HourClock = use24HourClock();
  const clockTime = useTimeSelector((now) => formatClockTime(now, uses24HourClock));
  const [digits, dayPeriod] = clockTime.split(' ');

  return (
    <View className="grow items-center justify-center gap-1 py-2">
      <RingedIcon icon={icon} />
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
