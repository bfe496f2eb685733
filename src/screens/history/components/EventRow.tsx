import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { STATUS_APPEARANCES } from '../../../components/statusAppearance';

const APPEARANCES = {
  night: { icon: Moon, color: 'textSecondary', fillClassName: 'bg-surface' },
  alert: { ...STATUS_APPEARANCES.info, icon: BellRing },
  warning: STATUS_APPEARANCES.warn,
} as const;

interface EventRowProps {
  variant: keyof typeof APPEARANCES;
  text: string;
}

/** A slim row for something that the app recorded by itself. */
export const EventRow = memo(function EventRow({ variant, text }: EventRowProps): ReactElement {
  const { icon, color, fillClassName } = APPEARANCES[variant];
  return (
    <View className={`min-h-10 flex-row items-center gap-3 px-4 py-2 ${fillClassName}`}>
      <View className="w-[38px] items-center">
        <Icon icon={icon} color={color} size={16} />
      </View>
      <AppText
        variant="detail"
        weight={variant === 'night' ? 'regular' : 'semibold'}
        color={color}
        className="flex-1"
      >
        {text}
      </AppText>
    </View>
  );
});
