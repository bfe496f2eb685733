import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import type { RingingAlert } from '../../../domain/alerts/alertState';
import { getEscalationDueAt } from '../../../domain/alerts/evaluateAlert';
import { getOtherMembers } from '../../../domain/household/member';
import { SECOND_MS } from '../../../domain/time/durations';
import { useHousehold } from '../../../hooks/useHousehold';
import { useSettings } from '../../../hooks/useSettings';
import { useNow } from '../../../hooks/useTime';
import { describeEscalation } from '../describeEscalation';
import { RampProgress } from './RampProgress';

function EscalationNotice(): ReactElement {
  const escalationStatus = useHousehold((state) => state.escalationStatus ?? 'sending');
  const members = useHousehold((state) => state.members);
  return <Notice {...describeEscalation(escalationStatus, members, useNow(SECOND_MS))} />;
}

/** The ramp of a glucose alert, which ends in an escalation to the other phones. */
export function GlucoseRamp({ alert }: { alert: RingingAlert }): ReactElement {
  const settings = useSettings();
  const hasOtherPhones = useHousehold((state) => getOtherMembers(state.members).length > 0);

  return (
    <RampProgress
      ramp={alert.ramp}
      escalationDueAt={hasOtherPhones ? getEscalationDueAt(alert, settings) : null}
      escalationNotice={alert.escalatedAt !== null && <EscalationNotice />}
    />
  );
}
