import { calculateForecast } from '../../domain/glucose/forecast';
import { isReadingOld } from '../../domain/glucose/readingAge';
import { useMonitorState } from '../../hooks/useMonitorState';
import { useSettings } from '../../hooks/useSettings';
import { useTimeSelector } from '../../hooks/useTime';

/** Returns the forecast in mg/dL, or null when there is none or the newest reading is old. */
export function useDisplayedForecast(): number | null {
  const readings = useMonitorState((state) => state.readings);
  const { horizonMin } = useSettings();
  const [newest] = readings;
  const isFresh = useTimeSelector((now) => newest !== undefined && !isReadingOld(newest, now));
  return isFresh ? (calculateForecast(readings, horizonMin)?.mgdl ?? null) : null;
}
