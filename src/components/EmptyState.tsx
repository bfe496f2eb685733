import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-6">
      <View className="mb-3 rounded-full border border-border p-3">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-tint">
          <Icon icon={icon} size={36} strokeWidth={1.75} />
        </View>
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mb-3 text-center">
        {detail}
      </AppText>
      {children}
    </View>
  );
}
