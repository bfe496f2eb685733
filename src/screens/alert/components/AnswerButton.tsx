import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

interface AnswerButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** The button that silences an alert: the largest control on its screen. */
export function AnswerButton({ label, icon, onPress }: AnswerButtonProps): ReactElement {
  const heightClassName = useIsShortWindow() ? 'min-h-[88px]' : 'min-h-[120px]';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2.5 rounded-[28px] bg-buttonFill px-4 py-2 active:opacity-80 ${heightClassName}`}
    >
      <Icon icon={icon} color="buttonText" size={30} strokeWidth={2.25} />
      <AppText variant="title" color="buttonText" className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
