import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CurrentReading } from '../../../components/night/CurrentReading';
import { describeSourceProblem } from '../../../components/night/describeSourceProblem';
import { useDisplayedForecast } from '../../../components/night/useDisplayedForecast';
import type { AlertReason } from '../../../domain/alerts/alertReason';
import type { Reading } from '../../../domain/glucose/reading';
import { formatGlucose, formatGlucoseWithUnit } from '../../../domain/glucose/units';
import { formatElapsedTime } from '../../../domain/time/formatDuration';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeSelector } from '../../../hooks/useTime';
import { AlertMessage } from './AlertMessage';

/** Gives the last value in a sentence, without an arrow, so that it cannot pass for a current one. */
function StaleMessage({ newest }: { newest: Reading | undefined }): ReactElement {
  const { unit } = useSettings();
  const failure = useMonitorState((state) => state.lastFetchFailure);
  const headline = useTimeSelector((now) =>
    newest ? `Last reading ${formatElapsedTime(newest.at, now)}` : 'No reading has arrived',
  );
  const lastValue = newest ? `It was ${formatGlucoseWithUnit(newest.mgdl, unit)} then. ` : '';
  const cause =
    failure === null
      ? 'Check the sensor and the phone that uploads it'
      : describeSourceProblem(failure).title;

  return <AlertMessage icon={CloudOff} headline={headline} detail={`${lastValue}${cause}.`} />;
}

export function AlertReading({ reason }: { reason: AlertReason }): ReactElement {
  const { unit, horizonMin } = useSettings();
  const newest = useMonitorState((state) => state.readings[0]);
  const forecastMgdl = useDisplayedForecast();
  if (reason === 'stale' || !newest) return <StaleMessage newest={newest} />;

  const currentValue = formatGlucose(newest.mgdl, unit);
  const forecastValue = formatGlucose(forecastMgdl ?? newest.mgdl, unit);

  return (
    <View className="items-center gap-2">
      <CurrentReading reading={newest} weight="extrabold" />
      {forecastValue !== currentValue && (
        <AppText variant="heading" isTabular className="text-center">
          Heading for {forecastValue} in {horizonMin} min
        </AppText>
      )}
    </View>
  );
}
