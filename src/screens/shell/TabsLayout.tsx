import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useProfile } from '../../hooks/useSettings';
import { useTheme } from '../../theme/ThemeProvider';
import { ModeBar } from './components/ModeBar';
import { TabBar } from './components/TabBar';

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ModeBar />
      <TabBar {...props} />
    </>
  );
}

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const isPrimaryCarer = useProfile()?.role === 'primary';

  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isPrimaryCarer}>
        <Tabs.Screen name="history" />
        <Tabs.Screen name="pump" />
      </Tabs.Protected>
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
