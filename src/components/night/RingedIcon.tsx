import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';

export function RingedIcon({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View className="mb-2 rounded-full border border-border p-2.5">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon icon={icon} size={28} strokeWidth={1.75} />
      </View>
    </View>
  );
}
