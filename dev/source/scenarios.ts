import type { Reading, Trend } from '../../src/domain/glucose/reading';
import { MINUTE_MS } from '../../src/domain/time/durations';

export const SCENARIOS = [
  'steady',
  'falling',
  'urgentLow',
  'low',
  'high',
  'outage',
  'tokenRefused',
  'empty',
  'old',
  'wrongFormat',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

interface ScenarioInput {
  scenario: Scenario;
  scenarioStartedAt: number;
  now: number;
}

const ROW_INTERVAL_MIN = 5;
const ROW_INTERVAL_MS = ROW_INTERVAL_MIN * MINUTE_MS;
const ROW_COUNT = 36;
const OLD_READING_AGE_MS = 45 * MINUTE_MS;

/** `minute` is relative to the row that is newest when the scenario starts. */
type Keyframe = readonly [minute: number, mgdl: number];

interface Curve {
  /** In ascending order. The first and last values extend indefinitely. */
  keyframes: readonly [Keyframe, ...Keyframe[]];
  noiseAmplitudeMgdl: number;
}

const STEADY_CURVE: Curve = { keyframes: [[0, 118]], noiseAmplitudeMgdl: 10 };

// prettier-ignore
const CURVES: Partial<Record<Scenario, Curve>> = {
  steady: STEADY_CURVE,
  old: STEADY_CURVE,
  falling: {
    keyframes: [[-150, 128], [-75, 148], [-35, 136], [-15, 111], [0, 82], [5, 76], [15, 72],
      [25, 82], [45, 112], [70, 122]],
    noiseAmplitudeMgdl: 2,
  },
  low: {
    keyframes: [[-150, 132], [-80, 120], [-30, 86], [0, 64], [20, 62]],
    noiseAmplitudeMgdl: 2,
  },
  urgentLow: {
    keyframes: [[-150, 138], [-70, 126], [-25, 84], [0, 50], [15, 49]],
    noiseAmplitudeMgdl: 1,
  },
  // Above 250 mg/dL for over 30 min at the start, so it also alerts in quiet hours.
  high: {
    keyframes: [[-170, 150], [-110, 196], [-55, 258], [0, 284], [40, 290]],
    noiseAmplitudeMgdl: 3,
  },
};

function interpolateKeyframes(keyframes: Curve['keyframes'], minute: number): number {
  let [startMinute, startMgdl] = keyframes[0];
  if (minute <= startMinute) return startMgdl;
  for (const [endMinute, endMgdl] of keyframes) {
    if (minute <= endMinute) {
      const fraction = (minute - startMinute) / (endMinute - startMinute);
      return startMgdl + (endMgdl - startMgdl) * fraction;
    }
    [startMinute, startMgdl] = [endMinute, endMgdl];
  }
  return startMgdl;
}

function calculateMgdl({ keyframes, noiseAmplitudeMgdl }: Curve, minute: number): number {
  const noise = 0.7 * Math.sin(minute / 31) + 0.3 * Math.sin(minute / 9);
  return Math.round(interpolateKeyframes(keyframes, minute) + noiseAmplitudeMgdl * noise);
}

function getTrend(slopeMgdlPerMin: number): Trend {
  if (slopeMgdlPerMin <= -3) return 'DoubleDown';
  if (slopeMgdlPerMin <= -2) return 'SingleDown';
  if (slopeMgdlPerMin <= -1) return 'FortyFiveDown';
  if (slopeMgdlPerMin < 1) return 'Flat';
  if (slopeMgdlPerMin < 2) return 'FortyFiveUp';
  return slopeMgdlPerMin < 3 ? 'SingleUp' : 'DoubleUp';
}

function floorToRowInterval(at: number): number {
  return Math.floor(at / ROW_INTERVAL_MS) * ROW_INTERVAL_MS;
}

/**
 * Returns three hours of rows, newest first, or none for a scenario without readings.
 * Within a scenario a row never changes. All scenarios share one five-minute grid, so after a switch
 * one poll replaces the app's history instead of interleaving two curves.
 */
export function generateScenarioRows({
  scenario,
  scenarioStartedAt,
  now,
}: ScenarioInput): Omit<Reading, 'id'>[] {
  const curve = CURVES[scenario];
  if (!curve) return [];
  const firstRowAt = floorToRowInterval(scenarioStartedAt);
  const newestRowAt =
    scenario === 'old' ? firstRowAt - OLD_READING_AGE_MS : floorToRowInterval(now);

  return Array.from({ length: ROW_COUNT }, (_, index) => {
    const at = newestRowAt - index * ROW_INTERVAL_MS;
    const minute = (at - firstRowAt) / MINUTE_MS;
    const mgdl = calculateMgdl(curve, minute);
    const previousMgdl = calculateMgdl(curve, minute - ROW_INTERVAL_MIN);
    return { at, mgdl, trend: getTrend((mgdl - previousMgdl) / ROW_INTERVAL_MIN) };
  });
}
