import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { STATUS_APPEARANCES } from '../../../components/statusAppearance';
import { describeSufficiency } from '../../../domain/insulin/describeSufficiency';
import type { KnownInsulinCount } from '../../../domain/insulin/insulinCount';
import { formatInsulinUnits } from '../../../domain/insulin/insulinUnits';
import { useSettings } from '../../../hooks/useSettings';

interface CountTotalRowProps {
  count: KnownInsulinCount;
  now: number;
}

export function CountTotalRow({ count, now }: CountTotalRowProps): ReactElement {
  const { minInsulinU } = useSettings();
  const { status, label, detail } = describeSufficiency(count, minInsulinU, now);
  const appearance = STATUS_APPEARANCES[status];
  const countText = formatInsulinUnits(count.countU);

  return (
    <View
      accessible
      role="group"
      aria-label={`Left now: ${countText}. ${label}. ${detail}`}
      className={`px-4 pb-2.5 pt-1.5 ${appearance.fillClassName}`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="large" weight="bold">
          Left now
        </AppText>
        <AppText variant="title" color={appearance.color} isTabular>
          {countText}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="flex-row items-center gap-1">
          <Icon icon={appearance.icon} color={appearance.color} size={15} />
          <AppText variant="detail" weight="bold" color={appearance.color}>
            {label}
          </AppText>
        </View>
        <AppText variant="detail" color="textSecondary" className="shrink">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
