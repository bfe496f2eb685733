import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ModeButtons } from '../../../components/night/ModeButtons';
import { ALERT_REASON_LABELS } from '../../../domain/alerts/alertReason';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { selectAlert } from '../../../store/monitorStore';

const END_MESSAGE = 'Alarms stay off until you start another night.';

export function NightFooter(): ReactElement {
  const alertReason = useMonitorState((state) => selectAlert(state)?.reason ?? null);
  const message =
    alertReason === null
      ? END_MESSAGE
      : `The ${ALERT_REASON_LABELS[alertReason]} alert hasn’t cleared, and won’t sound again. ${END_MESSAGE}`;

  return (
    <>
      <Button
        label="Log treatment"
        icon={Plus}
        size="large"
        onPress={() => router.navigate('/treatment')}
      />
      <ModeButtons
        endLabel="End night"
        confirmation={{ title: 'End the night?', message, cancelLabel: 'Keep watching' }}
      />
    </>
  );
}
