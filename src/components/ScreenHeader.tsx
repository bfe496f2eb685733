import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** A short line above the title. */
  subtitle?: string;
  trailing?: ReactNode;
  /** Adds a back button above the title. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={onBack}
          className="-ml-3 -mt-2 self-start"
        />
      )}
      {subtitle !== undefined && (
        <AppText variant="detail" weight="semibold" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText role="heading" variant="title" className="shrink">
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}
