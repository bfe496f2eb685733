import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { describeSourceProblem } from '../../../components/night/describeSourceProblem';
import { MonitorNotices } from '../../../components/night/MonitorNotices';
import { Notice } from '../../../components/Notice';
import { QUIET_HOURS_HIGH_DELAY_MS } from '../../../domain/alerts/matchReason';
import type { SourceFailure } from '../../../domain/glucose/source';
import { formatGlucoseWithUnit } from '../../../domain/glucose/units';
import { MINUTE_MS } from '../../../domain/time/durations';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { useSettings } from '../../../hooks/useSettings';
import { selectAlert } from '../../../store/monitorStore';

function SourceNotice({ failure }: { failure: SourceFailure }): ReactElement {
  const { title, detail, needsSourceEdit } = describeSourceProblem(failure);
  const editAction = { label: 'Fix source', onPress: () => router.push('/source') };
  return (
    <Notice
      status="fail"
      icon={CloudOff}
      title={title}
      detail={detail}
      action={needsSourceEdit ? editAction : undefined}
    />
  );
}

/** Every reason for which a quiet screen does not mean that all is well, the most urgent first. */
export function NightNotices(): ReactElement {
  const { highMgdl, unit } = useSettings();
  const fetchFailure = useMonitorState((state) => state.lastFetchFailure);
  const hasFutureReadings = useMonitorState((state) => state.hasFutureReadings);
  const isChecklistPending = useMonitorState((state) => state.night?.checklist.length === 0);
  const isHighDelayed = useMonitorState(
    (state) => selectAlert(state) === null && (state.readings[0]?.mgdl ?? 0) > highMgdl,
  );

  return (
    <>
      {fetchFailure !== null && <SourceNotice failure={fetchFailure} />}
      <MonitorNotices />
      {hasFutureReadings && (
        <Notice
          status="warn"
          title="Some readings are dated in the future"
          detail="They are ignored. Check the clock on the phone that uploads them."
        />
      )}
      {isHighDelayed && (
        <Notice
          status="warn"
          title={`Above ${formatGlucoseWithUnit(highMgdl, unit)}`}
          detail={`In quiet hours, the alarm sounds once a high has lasted ${QUIET_HOURS_HIGH_DELAY_MS / MINUTE_MS} min.`}
        />
      )}
      {isChecklistPending && (
        <Notice
          status="warn"
          icon={ClipboardList}
          title="Checklist not run"
          detail="Sound, power and insulin haven’t been checked."
          action={{ label: 'Run it', onPress: () => router.navigate('/') }}
        />
      )}
    </>
  );
}
