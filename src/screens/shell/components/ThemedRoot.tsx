import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useMonitorMode } from '../../../hooks/useMonitorMode';
import { THEME_COLORS } from '../../../theme/colors';
import { ThemeProvider } from '../../../theme/ThemeProvider';

/** Applies the night theme during a night or standby, and the system's appearance otherwise. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = useMonitorMode() === 'off' ? systemThemeName : 'night';

  // The native root view shows during screen transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[themeName].background);
  }, [themeName]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar hidden={themeName === 'night'} style={themeName === 'light' ? 'dark' : 'light'} />
      <ThemeProvider name={themeName}>{children}</ThemeProvider>
    </GestureHandlerRootView>
  );
}
