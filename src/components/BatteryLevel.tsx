import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { convertToPercent } from '../domain/checklist/percent';
import type { BatteryStatus } from '../services/deviceServices';
import { AppText } from './AppText';
import { Icon } from './Icon';

const APPEARANCES = {
  charging: { icon: BatteryCharging, color: 'pass' },
  unplugged: { icon: BatteryMedium, color: 'fail' },
  unknown: { icon: Battery, color: 'textSecondary' },
} as const;

interface BatteryLevelProps extends BatteryStatus {
  /** An outdated value is never drawn in the pass colour. */
  isOutdated?: boolean;
}

export function BatteryLevel({
  level,
  charging,
  isOutdated = false,
}: BatteryLevelProps): ReactElement {
  const chargingAppearance = isOutdated ? APPEARANCES.unknown : APPEARANCES.charging;
  const knownAppearance = charging ? chargingAppearance : APPEARANCES.unplugged;
  const { icon, color } = charging === null ? APPEARANCES.unknown : knownAppearance;

  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} color={color} />
      {level !== null && (
        <AppText weight="bold" color={color} isTabular>
          {`${convertToPercent(level)}%`}
        </AppText>
      )}
    </View>
  );
}
