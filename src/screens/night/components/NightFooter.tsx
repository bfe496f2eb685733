import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ALERT_REASON_LABELS } from '../../../domain/alerts/alertReason';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { useRuntime } from '../../../hooks/useRuntime';
import { selectAlert } from '../../../store/monitorStore';

const END_MESSAGE = 'Alarms stay off until you start another night.';

export function NightFooter(): ReactElement {
  const { monitor } = useRuntime();
  const alertReason = useMonitorState((state) => selectAlert(state)?.reason ?? null);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  function endNight(): void {
    setIsConfirmingEnd(false);
    monitor.endNight();
  }

  return (
    <>
      <Button
        label="Log treatment"
        icon={Plus}
        size="large"
        onPress={() => router.navigate('/treatment')}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Checklist"
          variant="secondary"
          className="grow basis-32"
          onPress={() => router.navigate('/')}
        />
        <Button
          label="End night"
          variant="secondary"
          className="grow basis-32"
          onPress={() => setIsConfirmingEnd(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingEnd}
        title="End the night?"
        message={
          alertReason === null
            ? END_MESSAGE
            : `The ${ALERT_REASON_LABELS[alertReason]} alert hasn’t cleared, and won’t sound again. ${END_MESSAGE}`
        }
        confirmLabel="End night"
        cancelLabel="Keep watching"
        onConfirm={endNight}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}
