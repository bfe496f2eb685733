import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { Ramp } from '../../../domain/alerts/ramp';
import type { IncomingAlert } from '../../../domain/household/incomingAlert';
import { useRuntime } from '../../../hooks/useRuntime';
import { useReturnToModeScreen } from '../hooks/useReturnToModeScreen';
import { AlertFrame } from './AlertFrame';
import { AlertHeading } from './AlertHeading';
import { AlertMessage } from './AlertMessage';
import { AnswerButton } from './AnswerButton';
import { RampProgress } from './RampProgress';

const KIND_ICONS: Record<IncomingAlert['kind'], LucideIcon> = {
  push: BellRing,
  silentPhone: EyeOff,
};

interface HouseholdAlertProps {
  alert: IncomingAlert;
  ramp: Ramp;
}

export function HouseholdAlert({ alert, ramp }: HouseholdAlertProps): ReactElement {
  const { householdSync } = useRuntime();
  const returnToModeScreen = useReturnToModeScreen();

  function acknowledgeAlert(): void {
    householdSync.acknowledgeIncomingAlert();
    returnToModeScreen();
  }

  return (
    <AlertFrame footer={<AnswerButton label="I’m up" icon={Check} onPress={acknowledgeAlert} />}>
      <AlertHeading icon={Users} subject="Household" firedAt={ramp.firedAt} title={alert.title} />
      <AlertMessage icon={KIND_ICONS[alert.kind]} detail={alert.body} />
      <RampProgress ramp={ramp} />
    </AlertFrame>
  );
}
