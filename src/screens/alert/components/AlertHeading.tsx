import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatClockTime } from '../../../domain/time/localTime';
import { use24HourClock } from '../../../hooks/useTime';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

const TITLE_STYLES = {
  regular: { fontSize: 44, lineHeight: 50 },
  short: { fontSize: 32, lineHeight: 38, letterSpacing: -1 },
};

interface AlertHeadingProps {
  icon: LucideIcon;
  /** Who or what the alert is about. */
  subject: string;
  /** Omitted for the preview. */
  firedAt?: number;
  title: string;
}

export function AlertHeading({ icon, subject, firedAt, title }: AlertHeadingProps): ReactElement {
  const uses24HourClock = use24HourClock();
  const isShortWindow = useIsShortWindow();
  const labelProps = { weight: 'bold', maxFontSizeMultiplier: 1.3 } as const;

  return (
    <View className={`items-center ${isShortWindow ? 'gap-1.5' : 'gap-4'}`}>
      <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-surface px-3.5 py-1.5">
        <Icon icon={icon} size={16} />
        <AppText {...labelProps} numberOfLines={1} className="shrink">
          {subject}
        </AppText>
        {firedAt !== undefined && (
          <AppText {...labelProps} isTabular className="shrink-0">
            · {formatClockTime(firedAt, uses24HourClock)}
          </AppText>
        )}
      </View>
      <AppText
        role="heading"
        variant="hero"
        className="text-center"
        style={TITLE_STYLES[isShortWindow ? 'short' : 'regular']}
      >
        {title}
      </AppText>
    </View>
  );
}
