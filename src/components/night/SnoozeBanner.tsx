import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { ALERT_REASON_LABELS } from '../../domain/alerts/alertReason';
import type { SnoozedAlert } from '../../domain/alerts/alertState';
import { getSnoozeDeadline } from '../../domain/alerts/snooze';
import { MINUTE_MS } from '../../domain/time/durations';
import { formatMinutes } from '../../domain/time/formatDuration';
import { useMonitorState } from '../../hooks/useMonitorState';
import { useSettings } from '../../hooks/useSettings';
import { useTimeSelector } from '../../hooks/useTime';
import { selectAlert } from '../../store/monitorStore';
import { Notice } from '../Notice';

function SnoozeCountdown({ alert }: { alert: SnoozedAlert }): ReactElement {
  const readings = useMonitorState((state) => state.readings);
  const deadline = getSnoozeDeadline(alert, { readings, settings: useSettings() });
  const remainingTime = useTimeSelector((now) =>
    formatMinutes(Math.max(1, Math.ceil((deadline - now) / MINUTE_MS))),
  );

  if (alert.snooze.kind === 'smart') {
    return (
      <Notice
        status="info"
        icon={TrendingUp}
        title={`Smart snooze · ${remainingTime} remaining`}
        detail="Still low, but rising after carbs. The alarm returns if it falls."
      />
    );
  }
  return (
    <Notice
      status="info"
      icon={AlarmClock}
      title={`${ALERT_REASON_LABELS[alert.reason]} snoozed · ${remainingTime} remaining`}
    />
  );
}

/** Shows the time until a snoozed alert fires again. Renders nothing when none is snoozed. */
export function SnoozeBanner(): ReactElement | null {
  const alert = useMonitorState(selectAlert);
  return alert?.status === 'snoozed' ? <SnoozeCountdown alert={alert} /> : null;
}
