import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  iconSize?: number;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  iconSize = 24,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${className}`}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Pressable>
  );
}
