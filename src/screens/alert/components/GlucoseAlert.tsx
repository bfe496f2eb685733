import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ALERT_REASON_LABELS } from '../../../domain/alerts/alertReason';
import type { RingingAlert } from '../../../domain/alerts/alertState';
import { getDefaultSnoozeMin, getSnoozeLengthsMin } from '../../../domain/alerts/snooze';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { useRuntime } from '../../../hooks/useRuntime';
import { usePersonName, useSettings } from '../../../hooks/useSettings';
import { useReturnToModeScreen } from '../hooks/useReturnToModeScreen';
import { AlertFrame } from './AlertFrame';
import { AlertHeading } from './AlertHeading';
import { AlertReading } from './AlertReading';
import { AnswerButton } from './AnswerButton';
import { GlucoseRamp } from './GlucoseRamp';
import { SnoozeLengths } from './SnoozeLengths';

export function GlucoseAlert({ alert }: { alert: RingingAlert }): ReactElement {
  const { monitor } = useRuntime();
  const settings = useSettings();
  const personName = usePersonName();
  const readings = useMonitorState((state) => state.readings);
  const returnToModeScreen = useReturnToModeScreen();
  const [isChoosingLength, setIsChoosingLength] = useState(false);
  const { reason } = alert;
  const defaultSnoozeMin = getDefaultSnoozeMin(reason, { readings, settings });

  function snoozeAlert(durationMin: number): void {
    monitor.snoozeAlert(reason, durationMin);
    returnToModeScreen();
  }

  return (
    <AlertFrame
      footer={
        <>
          {isChoosingLength && (
            <SnoozeLengths
              lengthsMin={getSnoozeLengthsMin(reason, { readings, settings })}
              onSelect={snoozeAlert}
            />
          )}
          <AnswerButton
            label={`Snooze ${defaultSnoozeMin} min`}
            icon={AlarmClock}
            onPress={() => snoozeAlert(defaultSnoozeMin)}
          />
          <Button
            label={isChoosingLength ? 'Back' : 'Snooze for…'}
            variant="secondary"
            onPress={() => setIsChoosingLength(!isChoosingLength)}
          />
        </>
      }
    >
      <AlertHeading
        icon={TriangleAlert}
        subject={personName ?? 'Alert'}
        firedAt={alert.ramp.firedAt}
        title={ALERT_REASON_LABELS[reason]}
      />
      <AlertReading reason={reason} />
      {!isChoosingLength && <GlucoseRamp alert={alert} />}
    </AlertFrame>
  );
}
