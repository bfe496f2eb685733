import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { BatteryLevel } from '../../components/BatteryLevel';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { MonitorNotices } from '../../components/night/MonitorNotices';
import { Screen } from '../../components/Screen';
import { getMonitoringMembers } from '../../domain/household/member';
import { useHousehold } from '../../hooks/useHousehold';
import { useRuntime } from '../../hooks/useRuntime';
import { ConnectionNotice } from './components/ConnectionNotice';
import { StandbyClock } from './components/StandbyClock';
import { WatchersCard } from './components/WatchersCard';

export function StandbyScreen(): ReactElement {
  const { stores, monitor } = useRuntime();
  const battery = useStore(stores.deviceStatus, (state) => state.battery);
  const isMember = useHousehold((state) => state.membership !== null);
  const isOffline = useHousehold((state) => state.connection === 'offline');
  const watchers = getMonitoringMembers(useHousehold((state) => state.members));
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const canRing = isMember && !isOffline;
  const connectedStatus = watchers.length > 0 ? 'ready' : 'waiting';

  function endStandby(): void {
    setIsConfirmingEnd(false);
    monitor.endNight();
  }

  return (
    <Screen
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Checklist"
            variant="secondary"
            className="grow basis-32"
            onPress={() => router.navigate('/')}
          />
          <Button
            label="End standby"
            variant="secondary"
            className="grow basis-32"
            onPress={() => setIsConfirmingEnd(true)}
          />
        </View>
      }
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={Moon} size={14} />
        <AppText role="heading" variant="detail" className="flex-1">
          On standby
        </AppText>
        <BatteryLevel {...battery} />
      </View>
      {!canRing && <ConnectionNotice />}
      <MonitorNotices />
      <StandbyClock status={canRing ? connectedStatus : 'disconnected'} />
      {canRing && <WatchersCard watchers={watchers} />}
      <ConfirmSheet
        isOpen={isConfirmingEnd}
        title="End standby?"
        message="Once the app is closed, this phone won’t ring for an unanswered alert."
        confirmLabel="End standby"
        cancelLabel="Stay on standby"
        onConfirm={endStandby}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </Screen>
  );
}
