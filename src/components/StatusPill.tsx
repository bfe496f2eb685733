import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { STATUS_APPEARANCES, type Status } from './statusAppearance';

interface StatusPillProps {
  status: Status;
  label: string;
  /** Uses the colours that are legible on a HeroCard. */
  isOnHero?: boolean;
}

interface PillColors {
  color: ColorToken;
  fillClassName: string;
}

const HERO_PILL_COLORS: Record<Status, PillColors> = {
  pass: { color: 'onHero', fillClassName: 'bg-heroOverlay' },
  info: { color: 'onHero', fillClassName: 'bg-heroOverlay' },
  warn: { color: 'heroEnd', fillClassName: 'bg-highlight' },
  fail: { color: 'heroEnd', fillClassName: 'bg-onHero' },
};

export function StatusPill({ status, label, isOnHero = false }: StatusPillProps): ReactElement {
  const { name: themeName } = useTheme();
  const { color, fillClassName } =
    isOnHero && themeName !== 'night' ? HERO_PILL_COLORS[status] : STATUS_APPEARANCES[status];

  return (
    <View
      className={`min-h-[30px] shrink flex-row items-center gap-1.5 rounded-full px-3 py-1 ${fillClassName}`}
    >
      <Icon icon={STATUS_APPEARANCES[status].icon} color={color} size={15} />
      <AppText variant="detail" weight="bold" color={color} isTabular className="shrink">
        {label}
      </AppText>
    </View>
  );
}
