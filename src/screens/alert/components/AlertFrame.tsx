import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme/ThemeProvider';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

interface AlertFrameProps {
  /** Pinned to the bottom, so that no text size or message can push it off the screen. */
  footer: ReactNode;
  children: ReactNode;
}

export function AlertFrame({ footer, children }: AlertFrameProps): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerClassName={`grow justify-evenly px-5 ${isShortWindow ? 'gap-1.5' : 'gap-4 py-3'}`}
      >
        {children}
      </ScrollView>
      <View className="gap-2.5 px-5 pt-2">{footer}</View>
    </View>
  );
}
