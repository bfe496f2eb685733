import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import type { Ramp } from '../../../domain/alerts/ramp';
import { SECOND_MS } from '../../../domain/time/durations';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { useNow } from '../../../hooks/useTime';
import { describeRamp, type RampStep } from '../describeRamp';

const STEP_APPEARANCES: Record<RampStep['key'], { label: string; icon: LucideIcon }> = {
  light: { label: 'Light', icon: Sun },
  sound: { label: 'Sound', icon: Volume2 },
  fullVolume: { label: 'Loudest', icon: BellRing },
  escalation: { label: 'Household', icon: Users },
};

function StepBar({ step }: { step: RampStep }): ReactElement {
  const { label, icon } = STEP_APPEARANCES[step.key];
  const color = step.hasStarted ? 'text' : 'textSecondary';
  return (
    <View className="flex-1 gap-2">
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-1.5 rounded-full bg-text" style={{ width: `${step.progress * 100}%` }} />
      </View>
      <View className="flex-row items-center justify-center gap-1">
        <Icon icon={icon} color={color} size={14} />
        <AppText variant="caption" weight={step.hasStarted ? 'bold' : 'medium'} color={color}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

interface RampProgressProps {
  ramp: Ramp;
  /** Null when no other phone would be alerted. */
  escalationDueAt?: number | null;
  /** Replaces the caption once the alert has escalated. */
  escalationNotice?: ReactNode;
}

/** The stage of the ramp and what comes next. Screen readers get the caption, not the bars. */
export function RampProgress({
  ramp,
  escalationDueAt = null,
  escalationNotice,
}: RampProgressProps): ReactElement {
  const isSoundFailing = useMonitorState((state) => state.isSoundFailing);
  const { steps, caption } = describeRamp(ramp, escalationDueAt, useNow(SECOND_MS));

  return (
    <View className="gap-2.5">
      <View aria-hidden className="flex-row gap-1.5">
        {steps.map((step) => (
          <StepBar key={step.key} step={step} />
        ))}
      </View>
      {isSoundFailing && (
        <Notice
          status="fail"
          icon={VolumeX}
          title="The alarm may not be audible"
          detail="Check this phone’s volume, and end any call."
        />
      )}
      {escalationNotice}
      {!isSoundFailing && !escalationNotice && (
        <AppText isTabular className="text-center">
          {caption}
        </AppText>
      )}
    </View>
  );
}
