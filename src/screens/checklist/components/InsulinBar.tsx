import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { formatInsulinUnits } from '../../../domain/insulin/insulinUnits';
import { useTheme } from '../../../theme/ThemeProvider';

/** The bar spans 3 * minInsulinU, so the marker is always at one third of its width. */
const SCALE_FACTOR = 3;
const ANIMATION_DURATION_MS = 450;

interface InsulinBarProps {
  countU: number;
  minInsulinU: number;
  /** Displayed below the trailing end. */
  caption: string | null;
}

export function InsulinBar({ countU, minInsulinU, caption }: InsulinBarProps): ReactElement {
  const { colors } = useTheme();
  const fillPercent = Math.min(100, Math.max(0, (100 * countU) / (SCALE_FACTOR * minInsulinU)));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fillPercent}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View className="gap-1">
      <View aria-hidden className="h-[18px] justify-center">
        <View className="h-2.5 overflow-hidden rounded-full bg-heroOverlay">
          <Animated.View
            style={[{ height: '100%', borderRadius: 5, backgroundColor: colors.onHero }, fillStyle]}
          />
        </View>
        <View className="absolute left-1/3 h-full w-[3px] rounded-full bg-highlight" />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="caption" color="highlight" isTabular className="ml-[18%]">
          {formatInsulinUnits(minInsulinU)} minimum
        </AppText>
        {caption !== null && (
          <AppText variant="caption" color="onHeroSecondary" isTabular>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}
