import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';

const SIZE_PX = 100;
const STROKE_WIDTH_PX = 7;
const CENTER_PX = SIZE_PX / 2;
const RADIUS_PX = CENTER_PX - STROKE_WIDTH_PX / 2;
const CIRCUMFERENCE_PX = 2 * Math.PI * RADIUS_PX;
const MAX_SCALE = 1.6;

interface ProgressRingProps {
  /** The filled part of the ring (0..1), clockwise from the top. */
  fraction: number;
  color: ColorToken;
  /** Centred in the ring, which grows with the system text size. */
  children: ReactNode;
}

export function ProgressRing({ fraction, color, children }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const sizePx = SIZE_PX * Math.min(MAX_SCALE, Math.max(1, fontScale));
  const circleProps = {
    cx: CENTER_PX,
    cy: CENTER_PX,
    r: RADIUS_PX,
    fill: 'none',
    strokeWidth: STROKE_WIDTH_PX,
  };

  return (
    <View className="items-center justify-center" style={{ width: sizePx, height: sizePx }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={sizePx} height={sizePx} viewBox={`0 0 ${SIZE_PX} ${SIZE_PX}`}>
          <Circle {...circleProps} stroke={colors.border} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE_PX, CIRCUMFERENCE_PX]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
