import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. Screen readers skip it, so the adjacent text must carry its meaning. */
export function Icon({
  icon: Glyph,
  color = 'accent',
  size = 18,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconTile({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View className="h-[38px] w-[38px] items-center justify-center rounded-tile bg-tint">
      <Icon icon={icon} />
    </View>
  );
}
