import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ALERT_REASON_LABELS } from '../../domain/alerts/alertReason';
import { useMonitorMode } from '../../hooks/useMonitorMode';
import { useRuntime } from '../../hooks/useRuntime';
import { selectRinging } from '../../store/monitorStore';
import { ThemedRoot } from './components/ThemedRoot';

/** Answers an alert without the alert overlay, which may be the component that threw. */
function AnswerAlertButton(): ReactElement | null {
  const { stores, monitor, householdSync } = useRuntime();
  const ringing = useStore(stores.monitor, selectRinging);
  if (ringing === null) return null;

  switch (ringing.kind) {
    case 'glucose': {
      const { reason } = ringing.alert;
      const label = `${ALERT_REASON_LABELS[reason]}: Snooze`;
      return <Button size="large" label={label} onPress={() => monitor.snoozeAlert(reason)} />;
    }
    case 'household':
      return (
        <Button size="large" label="I’m up" onPress={householdSync.acknowledgeIncomingAlert} />
      );
    case 'preview':
      return <Button size="large" label="Stop" onPress={monitor.stopPreview} />;
  }
}

/** Replaces the whole UI after a render error. The monitor runs outside React and continues. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const insets = useSafeAreaInsets();
  const detail =
    useMonitorMode() === 'off'
      ? 'Everything you saved is still here. Alarms are off until you start the night.'
      : 'Alarms are still on and will sound as usual. Everything you saved is still here.';

  return (
    <ThemedRoot>
      <View
        className="flex-1 gap-2.5 bg-background px-5"
        style={{ paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 16) }}
      >
        <ScrollView contentContainerClassName="grow">
          <EmptyState icon={TriangleAlert} title="Something went wrong" detail={detail} />
        </ScrollView>
        <AnswerAlertButton />
        <Button label="Try again" variant="secondary" onPress={() => void retry()} />
      </View>
    </ThemedRoot>
  );
}
