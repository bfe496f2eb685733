import { useIsFocused } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { BatteryLevel } from '../../components/BatteryLevel';
import { Icon } from '../../components/Icon';
import { ModeButtons } from '../../components/night/ModeButtons';
import { MonitorNotices } from '../../components/night/MonitorNotices';
import { Screen } from '../../components/Screen';
import { getMonitoringMembers, isRecentlySeen, type Member } from '../../domain/household/member';
import { useBackButton } from '../../hooks/useBackButton';
import { useHousehold } from '../../hooks/useHousehold';
import { useRuntime } from '../../hooks/useRuntime';
import { useTimeSelector } from '../../hooks/useTime';
import { ConnectionNotice } from './components/ConnectionNotice';
import { StandbyClock, type StandbyStatus } from './components/StandbyClock';
import { WatchersCard } from './components/WatchersCard';

const END_CONFIRMATION = {
  title: 'End standby?',
  message: 'Once the app is closed, this phone won’t ring for an unanswered alert.',
  cancelLabel: 'Stay on standby',
};

/** A monitoring phone that has stopped reporting cannot escalate either. */
function getWatchStatus(watchers: Member[], now: number): StandbyStatus {
  if (watchers.length === 0) return 'waiting';
  return watchers.some((member) => isRecentlySeen(member, now)) ? 'ready' : 'outOfTouch';
}

export function StandbyScreen(): ReactElement {
  const { stores } = useRuntime();
  const battery = useStore(stores.deviceStatus, (state) => state.battery);
  const isMember = useHousehold((state) => state.membership !== null);
  const isOffline = useHousehold((state) => state.connection === 'offline');
  const watchers = getMonitoringMembers(useHousehold((state) => state.members));
  const canRing = isMember && !isOffline;
  const status = useTimeSelector((now) =>
    canRing ? getWatchStatus(watchers, now) : 'disconnected',
  );
  // Back would leave this screen or send the app to the background, where it cannot flash.
  useBackButton(() => undefined, useIsFocused());

  return (
    <Screen footer={<ModeButtons endLabel="End standby" confirmation={END_CONFIRMATION} />}>
      <View className="flex-row items-center gap-2">
        <Icon icon={Moon} size={14} />
        <AppText role="heading" variant="detail" className="flex-1">
          On standby
        </AppText>
        <BatteryLevel {...battery} />
      </View>
      {!canRing && <ConnectionNotice />}
      <MonitorNotices />
      <StandbyClock status={status} />
      {canRing && <WatchersCard watchers={watchers} />}
    </Screen>
  );
}
