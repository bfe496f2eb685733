import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import type { Ramp } from '../../../domain/alerts/ramp';
import { useRuntime } from '../../../hooks/useRuntime';
import { AlertFrame } from './AlertFrame';
import { AlertHeading } from './AlertHeading';
import { AlertMessage } from './AlertMessage';
import { AnswerButton } from './AnswerButton';
import { RampProgress } from './RampProgress';

export const PREVIEW_TITLE = 'Test alert';

/** Shows no glucose value, so that it cannot be mistaken for a real alert. */
export function PreviewAlert({ ramp }: { ramp: Ramp }): ReactElement {
  const { monitor } = useRuntime();
  return (
    <AlertFrame
      footer={<AnswerButton label="Stop test" icon={CircleStop} onPress={monitor.stopPreview} />}
    >
      <AlertHeading icon={Info} subject="Not a real alert" title={PREVIEW_TITLE} />
      <AlertMessage
        icon={BellRing}
        headline="This is how an alert wakes you"
        detail="Nothing is recorded. No other phone rings."
      />
      <RampProgress ramp={ramp} />
    </AlertFrame>
  );
}
