import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

const APPEARANCES = {
  primary: { className: 'border-buttonFill bg-buttonFill', color: 'buttonText' },
  secondary: { className: 'border-border bg-surface', color: 'accent' },
  plain: { className: 'border-transparent bg-transparent', color: 'accent' },
  disabled: { className: 'border-disabledFill bg-disabledFill', color: 'disabledText' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZE_CLASS_NAMES = {
  small: 'min-h-11 px-3.5',
  regular: 'min-h-[54px] px-4',
  large: 'min-h-16 px-4',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  /** Layout classes only, such as `grow`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control border py-2 active:opacity-70 ${appearance.className} ${SIZE_CLASS_NAMES[size]} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[appearance.color]} />}
      {icon && !isLoading && <Icon icon={icon} color={appearance.color} strokeWidth={2.25} />}
      <AppText
        variant={size === 'small' ? 'body' : 'large'}
        weight="bold"
        color={appearance.color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
