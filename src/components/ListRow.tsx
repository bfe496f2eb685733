import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** A setting's value. It moves below the detail when the row is too narrow for both. */
  value?: string;
  /** Custom content at the trailing edge. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

/** A row of a Card. */
export function ListRow({
  title,
  detail,
  icon,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2.5">
      {icon && <IconTile icon={icon} />}
      <View className="flex-1 flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="shrink grow">
            <AppText weight="bold">{title}</AppText>
            {detail !== undefined && (
              <AppText variant="detail" color="textSecondary">
                {detail}
              </AppText>
            )}
          </View>
          {value !== undefined && (
            <AppText color="textSecondary" isTabular className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {trailing !== undefined && <View className="max-w-[55%] pl-2">{trailing}</View>}
        {onPress && <Icon icon={ChevronRight} color="textSecondary" />}
      </View>
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      {content}
    </Pressable>
  );
}
