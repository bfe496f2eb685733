import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CurrentReading } from '../../../components/night/CurrentReading';
import { RingedIcon } from '../../../components/night/RingedIcon';
import { useDisplayedForecast } from '../../../components/night/useDisplayedForecast';
import { formatGlucose } from '../../../domain/glucose/units';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { useSettings } from '../../../hooks/useSettings';

function WaitingForReading(): ReactElement {
  const { staleMin } = useSettings();
  return (
    <>
      <RingedIcon icon={Hourglass} />
      <AppText variant="heading" className="text-center">
        Waiting for the first reading
      </AppText>
      <AppText color="textSecondary" className="text-center">
        The alarm sounds after {staleMin} min without one.
      </AppText>
    </>
  );
}

function ForecastLine(): ReactElement {
  const { unit, horizonMin } = useSettings();
  const forecastMgdl = useDisplayedForecast();
  if (forecastMgdl === null) {
    return (
      <AppText color="textSecondary" className="text-center">
        No forecast: too few recent readings
      </AppText>
    );
  }
  const forecast = `${formatGlucose(forecastMgdl, unit)} in ${horizonMin} min`;
  return (
    <AppText
      variant="heading"
      weight="semibold"
      isTabular
      aria-label={`Forecast: ${forecast}`}
      className="text-center"
    >
      {forecast}
    </AppText>
  );
}

export function ReadingPanel(): ReactElement {
  const newest = useMonitorState((state) => state.readings[0]);
  return (
    <View className="grow items-center justify-center gap-2">
      {newest ? (
        <>
          <CurrentReading reading={newest} weight="medium" />
          <ForecastLine />
        </>
      ) : (
        <WaitingForReading />
      )}
    </View>
  );
}
