import { calculateForecast } from '../glucose/forecast';
import type { Reading } from '../glucose/reading';
import { getReadingAgeMs, isReadingOld } from '../glucose/readingAge';
import type { SourceFailure } from '../glucose/source';
import { formatGlucoseWithUnit } from '../glucose/units';
import type { Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/durations';
import { formatElapsedTime } from '../time/formatDuration';
import {
  createFailure,
  createPass,
  createWarning,
  type CheckOutcome,
  type Remedy,
} from './checkRow';

export interface ReadingsStatus {
  readings: readonly Reading[];
  lastFetchFailure: SourceFailure | null;
  hasFutureReadings: boolean;
}

/** Returns the remedy for the most likely reason that readings are missing or late. */
function getRemedy({ lastFetchFailure, hasFutureReadings }: ReadingsStatus): Remedy {
  switch (lastFetchFailure) {
    case 'unreachable':
    case 'timeout':
      return {
        hint: 'Couldn’t reach the glucose source. Check this phone’s connection.',
        fixAction: 'checkAgain',
      };
    case 'serverError':
      return {
        hint: 'The glucose source has a problem. Try again in a minute.',
        fixAction: 'checkAgain',
      };
    case null:
      return {
        hint: hasFutureReadings
          ? 'Some readings are dated in the future. Check the clock on the phone that uploads them.'
          : 'Check the sensor, and that the phone that uploads its readings is nearby and online.',
        fixAction: 'checkAgain',
      };
    default:
      return {
        hint: 'The glucose source didn’t send readings. Check its address.',
        fixAction: 'openSource',
      };
  }
}

export function evaluateReadings(
  status: ReadingsStatus,
  settings: Settings,
  now: number,
): CheckOutcome {
  const { readings, lastFetchFailure, hasFutureReadings } = status;
  if (lastFetchFailure === 'tokenRefused') {
    return createFailure({
      detail: 'Token refused',
      hint: 'No readings can arrive until you enter a working read token.',
      fixAction: 'openSource',
      causeKey: 'tokenRefused',
    });
  }

  const newest = readings[0];
  if (!newest) {
    return createFailure({ detail: 'No readings yet', ...getRemedy(status), causeKey: 'none' });
  }

  const age = formatElapsedTime(newest.at, now);
  if (getReadingAgeMs(newest, now) >= settings.staleMin * MINUTE_MS) {
    const detail = `The last reading was ${age}`;
    return createFailure({ detail, ...getRemedy(status), causeKey: 'stale' });
  }

  const detail = `${formatGlucoseWithUnit(newest.mgdl, settings.unit)}, ${age}`;
  if (isReadingOld(newest, now) || lastFetchFailure !== null || hasFutureReadings) {
    return createWarning({ detail, ...getRemedy(status) });
  }
  if (calculateForecast(readings, settings.horizonMin) === null) {
    return createWarning({
      detail,
      hint: 'Too few recent readings to predict a low. The other alerts still work.',
      fixAction: 'checkAgain',
    });
  }
  return createPass(detail);
}
