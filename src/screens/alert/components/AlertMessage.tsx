import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

interface AlertMessageProps {
  icon: LucideIcon;
  headline?: string;
  detail: string;
}

/** Takes the reading's position in an alert that has no current reading. */
export function AlertMessage({ icon, headline, detail }: AlertMessageProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="items-center gap-2">
      {!isShortWindow && (
        <View className="mb-3 rounded-full border border-border p-2.5">
          <View className="h-24 w-24 items-center justify-center rounded-full bg-surface">
            <Icon icon={icon} size={46} strokeWidth={1.75} />
          </View>
        </View>
      )}
      {headline !== undefined && (
        <AppText variant="heading" isTabular className="text-center">
          {headline}
        </AppText>
      )}
      <AppText variant="large" color="textSecondary" className="text-center">
        {detail}
      </AppText>
    </View>
  );
}
