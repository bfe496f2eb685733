import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from '../domain/glucose/reading';
import { TREND_LABELS } from '../domain/glucose/trend';
import type { ColorToken } from '../theme/colors';
import { Icon } from './Icon';

const ARROW_ICONS: Record<Exclude<Trend, 'None'>, LucideIcon> = {
  DoubleDown: ArrowDown,
  SingleDown: ArrowDown,
  FortyFiveDown: ArrowDownRight,
  Flat: ArrowRight,
  FortyFiveUp: ArrowUpRight,
  SingleUp: ArrowUp,
  DoubleUp: ArrowUp,
};

interface TrendArrowProps {
  trend: Trend;
  color: ColorToken;
  size: number;
}

/** Renders nothing for the trend `None`. */
export function TrendArrow({ trend, color, size }: TrendArrowProps): ReactElement | null {
  if (trend === 'None') return null;
  const arrow = <Icon icon={ARROW_ICONS[trend]} color={color} size={size} strokeWidth={2.5} />;
  const isDouble = trend === 'DoubleDown' || trend === 'DoubleUp';
  return (
    <View accessible role="img" aria-label={TREND_LABELS[trend]} className="flex-row">
      {arrow}
      {isDouble && <View style={{ marginLeft: -size / 4 }}>{arrow}</View>}
    </View>
  );
}
