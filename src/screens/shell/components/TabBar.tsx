import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';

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

/** iOS has no accessibility trait for a tab, and would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Drawn over the gap in the tab list, whose children must all be tabs. */
function LogTreatmentButton(): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Log treatment"
      onPress={() => router.navigate('/treatment')}
      className="absolute -top-3 self-center rounded-full border border-border bg-surface p-[3px] active:opacity-80"
    >
      <BrandGradient style={CENTRE_BUTTON_STYLE}>
        <Icon icon={Plus} color="onHero" size={26} />
      </BrandGradient>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isPrimaryCarer = useProfile()?.role === 'primary';

  function renderTab(routeName: string, label: string, icon: LucideIcon): ReactElement {
    const isCurrent = state.routes[state.index]?.name === routeName;
    const color = isCurrent ? 'accent' : 'textSecondary';
    return (
      <Pressable
        role={TAB_ROLE}
        aria-label={label}
        aria-selected={isCurrent}
        onPress={() => navigation.navigate(routeName)}
        className="min-h-14 flex-1 items-center justify-center gap-1 pt-1.5 active:opacity-60"
      >
        {isCurrent && <View className="absolute top-0 h-[3px] w-7 rounded-b-full bg-accent" />}
        <Icon icon={icon} color={color} size={23} />
        <AppText variant="caption" weight="bold" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom - 8, 4) }}
    >
      <View role="tablist" className="flex-row">
        {renderTab('index', 'Checklist', ListChecks)}
        {isPrimaryCarer && (
          <>
            {renderTab('history', 'History', History)}
            <View className="flex-1" />
            {renderTab('pump', 'Pump', Droplets)}
          </>
        )}
        {renderTab('settings', 'Settings', Settings)}
      </View>
      {isPrimaryCarer && <LogTreatmentButton />}
    </View>
  );
}
