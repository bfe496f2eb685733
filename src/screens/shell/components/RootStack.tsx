import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { navigateToModeScreen } from '../../../components/navigation';
import { useMonitorMode } from '../../../hooks/useMonitorMode';
import { useProfile } from '../../../hooks/useSettings';
import { useTheme } from '../../../theme/ThemeProvider';

/**
 * No route is a native modal, which would cover the alert overlay. When a guard closes the current
 * route, the router falls back to the first available one: the tabs, or Welcome before setup.
 */
export function RootStack(): ReactElement {
  const { colors } = useTheme();
  const profile = useProfile();
  const mode = useMonitorMode();

  useEffect(() => navigateToModeScreen(mode), [mode]);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={profile !== null}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={profile === null}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={profile?.role === 'primary'}>
        <Stack.Screen
          name="treatment"
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="source" />
        <Stack.Screen name="person" />
      </Stack.Protected>
      <Stack.Protected guard={mode === 'monitoring'}>
        <Stack.Screen name="night" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack.Protected>
      <Stack.Protected guard={mode === 'standby'}>
        <Stack.Screen name="standby" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack.Protected>
    </Stack>
  );
}
