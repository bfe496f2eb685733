import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { MonitoringGap } from '../../domain/nights/night';
import { MINUTE_MS } from '../../domain/time/durations';
import { formatMinutes } from '../../domain/time/formatDuration';
import { formatClockTime } from '../../domain/time/localTime';
import { useMonitorState } from '../../hooks/useMonitorState';
import { useRuntime } from '../../hooks/useRuntime';
import { use24HourClock } from '../../hooks/useTime';
import { Notice } from '../Notice';

function GapNotice({ gap }: { gap: MonitoringGap }): ReactElement {
  const { monitor } = useRuntime();
  const uses24HourClock = use24HourClock();
  const duration = formatMinutes(Math.round((gap.endedAt - gap.startedAt) / MINUTE_MS));
  const startTime = formatClockTime(gap.startedAt, uses24HourClock);
  const endTime = formatClockTime(gap.endedAt, uses24HourClock);

  return (
    <Notice
      status="fail"
      icon={ClockAlert}
      title={`Alarms were off for ${duration}`}
      detail={`Emberwatch wasn’t running from ${startTime} to ${endTime}. Keep it open on this screen.`}
      onDismiss={monitor.dismissGapNotice}
    />
  );
}

/** The faults of this phone that Night and Standby both report. */
export function MonitorNotices(): ReactElement {
  const { stores } = useRuntime();
  const gap = useMonitorState((state) => state.gapNotice);
  const hasSaveFailed = useMonitorState((state) => state.hasSaveFailed);
  const isUnplugged = useStore(stores.deviceStatus, ({ battery }) => battery.charging === false);

  return (
    <>
      {gap && <GapNotice gap={gap} />}
      {isUnplugged && (
        <Notice
          status="fail"
          icon={Unplug}
          title="This phone is unplugged"
          detail="Plug it in, so that it lasts the night."
        />
      )}
      {hasSaveFailed && (
        <Notice
          status="warn"
          title="Tonight couldn’t be saved"
          detail="Alarms still work, but may not resume if the app restarts. Free some space on this phone."
        />
      )}
    </>
  );
}
