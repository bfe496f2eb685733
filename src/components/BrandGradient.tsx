import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface BrandGradientProps {
  style?: ViewStyle;
  children: ReactNode;
}

export function BrandGradient({ style, children }: BrandGradientProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
