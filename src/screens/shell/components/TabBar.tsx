import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BrandGradient } from '../../../components/BrandGradient';
import { Icon } from '../../../components/Icon';
import { useProfile } from '../../../hooks/useSettings';

const CENTRE_BUTTON_STYLE = {
  width: 56,
  height: 56,
  borderRadius: 28,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

function LogTreatmentButton(): ReactElement {
  return (
    <View className="flex-1 items-center">
      <Pressable
        role="button"
        aria-label="Log treatment"
        onPress={() => router.navigate('/treatment')}
        className="-mt-3 rounded-full border border-border bg-surface p-[3px] active:opacity-80"
      >
        <BrandGradient style={CENTRE_BUTTON_STYLE}>
          <Icon icon={Plus} color="onHero" size={26} />
        </BrandGradient>
      </Pressable>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isPrimaryCarer = useProfile()?.role === 'primary';

  function renderTab(routeName: string, label: string, icon: LucideIcon): ReactElement {
    const isCurrent = state.routes[state.index]?.name === routeName;
    const color = isCurrent ? 'accent' : 'textSecondary';
    return (
      <Pressable
        role="link"
        aria-label={isCurrent ? `${label}, current tab` : label}
        onPress={() => navigation.navigate(routeName)}
        className="min-h-14 flex-1 items-center justify-center gap-1 pt-1.5 active:opacity-60"
      >
        <Icon icon={icon} color={color} size={23} />
        <AppText variant="caption" weight="bold" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom - 8, 4) }}
    >
      {renderTab('index', 'Checklist', ListChecks)}
      {isPrimaryCarer && (
        <>
          {renderTab('history', 'History', History)}
          <LogTreatmentButton />
          {renderTab('pump', 'Pump', Droplets)}
        </>
      )}
      {renderTab('settings', 'Settings', Settings)}
    </View>
  );
}
