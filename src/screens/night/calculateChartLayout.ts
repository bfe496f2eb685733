import type { Reading } from '../../domain/glucose/reading';
import { GLUCOSE_THRESHOLD_LIMITS_MGDL, type Settings } from '../../domain/settings/settings';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';

const CHART_HISTORY_MS = 2 * HOUR_MS;
/** Keeps the noise of a steady night from filling the chart's height. */
const MIN_RANGE_MGDL = 80;

/** Fractions of the plot area, from its left and top edges. */
interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartLayout {
  /** Newest first. */
  points: ChartPoint[];
  forecastPoint: ChartPoint | null;
  /** The low threshold, and the high one when it is within the plotted range. */
  thresholds: { mgdl: number; y: number }[];
  /** Two hours ago, one hour ago and now. */
  ticks: { at: number; x: number }[];
}

interface ChartInput {
  readings: readonly Reading[];
  forecastMgdl: number | null;
  settings: Pick<Settings, 'lowMgdl' | 'highMgdl' | 'horizonMin'>;
  now: number;
}

function clampGlucose(mgdl: number): number {
  const { min, max } = GLUCOSE_THRESHOLD_LIMITS_MGDL;
  return Math.min(max, Math.max(min, mgdl));
}

/** The time axis ends `horizonMin` after `now`, so missing readings leave a visible gap. */
export function calculateChartLayout(input: ChartInput): ChartLayout {
  const { readings, forecastMgdl, settings, now } = input;
  const startAt = now - CHART_HISTORY_MS;
  const horizonMs = settings.horizonMin * MINUTE_MS;
  const samples = readings
    .filter(({ at }) => at >= startAt)
    .map(({ at, mgdl }) => ({ at: Math.min(at, now), mgdl: clampGlucose(mgdl) }));
  const [newest] = samples;
  const forecast =
    newest && forecastMgdl !== null
      ? { at: newest.at + horizonMs, mgdl: clampGlucose(forecastMgdl) }
      : null;

  const valuesMgdl = [...samples, ...(forecast ? [forecast] : [])].map(({ mgdl }) => mgdl);
  const minMgdl = Math.min(settings.lowMgdl, ...valuesMgdl);
  const maxMgdl = Math.max(minMgdl + MIN_RANGE_MGDL, settings.lowMgdl, ...valuesMgdl);
  const getX = (at: number): number => (at - startAt) / (CHART_HISTORY_MS + horizonMs);
  const getY = (mgdl: number): number => (maxMgdl - mgdl) / (maxMgdl - minMgdl);

  return {
    points: samples.map(({ at, mgdl }) => ({ x: getX(at), y: getY(mgdl) })),
    forecastPoint: forecast && { x: getX(forecast.at), y: getY(forecast.mgdl) },
    thresholds: [settings.lowMgdl, settings.highMgdl]
      .filter((mgdl) => mgdl <= maxMgdl)
      .map((mgdl) => ({ mgdl, y: getY(mgdl) })),
    ticks: [startAt, now - HOUR_MS, now].map((at) => ({ at, x: getX(at) })),
  };
}
