import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Night } from '../../src/domain/nights/night';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import type { Treatment } from '../../src/domain/treatments/treatment';

/** Every fourth night is quiet, and the other three have 4 treatments: 3 a night on average. */
const NIGHT_CYCLE_LENGTH = 4;
const QUIET_NIGHT_INDEX = 2;

type TreatmentTemplate = Pick<Treatment, 'type' | 'amount' | 'unit' | 'note'> & {
  /** Minutes after the start of the night. */
  offsetMin: number;
};

const TREATMENT_TEMPLATES: TreatmentTemplate[] = [
  { offsetMin: -170, type: 'other', amount: 5.5, unit: 'U', note: 'Dinner bolus' },
  { offsetMin: -25, type: 'correctionInsulin', amount: 1.5, unit: 'U' },
  { offsetMin: 227, type: 'fastCarbs', amount: 15, unit: 'g', note: 'Apple juice' },
  { offsetMin: 275, type: 'mealCarbs', amount: 10, unit: 'g', note: 'Crackers' },
];

/** Returns the finished night that started `daysAgo` days before the last complete one. */
export function createDemoNight(
  now: number,
  daysAgo: number,
): { night: Night; treatments: Treatment[] } {
  const evening = setHours(startOfDay(subDays(now - 12 * HOUR_MS, daysAgo)), 21);
  const startedAt = evening.getTime() + (20 + ((daysAgo * 13) % 30)) * MINUTE_MS;
  const id = `demo-${daysAgo}`;
  const night: Night = {
    id,
    startedAt,
    endedAt: startedAt + 565 * MINUTE_MS,
    checklist: [{ key: 'insulin', status: 'pass', detail: '46 U left' }],
    alerts: [],
    gaps: [],
  };
  if (daysAgo % NIGHT_CYCLE_LENGTH === QUIET_NIGHT_INDEX) return { night, treatments: [] };

  night.alerts.push({
    id,
    reason: daysAgo % 2 === 0 ? 'low' : 'predictedLow',
    raisedAt: startedAt + 222 * MINUTE_MS,
    readingId: null,
    escalatedAt: null,
    clearedAt: startedAt + 259 * MINUTE_MS,
  });
  const treatments = TREATMENT_TEMPLATES.map(({ offsetMin, ...template }, index) => {
    const givenAt = startedAt + offsetMin * MINUTE_MS;
    return { ...template, id: `${id}-${index}`, givenAt, createdAt: givenAt };
  });
  return { night, treatments };
}
