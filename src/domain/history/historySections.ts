import type { AlertRecord, MonitoringGap, Night } from '../nights/night';
import { getNightPeriodStartAt } from '../nights/nightPeriod';
import { HOUR_MS } from '../time/durations';
import type { Treatment } from '../treatments/treatment';

/** Shorter monitoring says too little about a night to call it quiet. */
const MIN_QUIET_NIGHT_DURATION_MS = 4 * HOUR_MS;

export type HistoryEntry = { key: string; at: number } & (
  | { kind: 'treatment'; treatment: Treatment }
  | { kind: 'unreadableTreatment' }
  | { kind: 'alert'; alert: AlertRecord }
  | { kind: 'gap'; gap: MonitoringGap }
  | { kind: 'night'; night: Night }
);

/** One period from local noon to the next. */
export interface HistorySection {
  key: string;
  startAt: number;
  /** Newest first. */
  data: HistoryEntry[];
}

interface HistoryRecords {
  treatments: readonly Treatment[];
  unreadableTreatments: readonly { id: string; at: number }[];
  nights: readonly Night[];
}

/** Lists the night last, so that it sorts below an alert raised at its `startedAt`. */
function listNightEntries(night: Night): HistoryEntry[] {
  return [
    ...night.alerts.map((alert): HistoryEntry => {
      return { kind: 'alert', key: `alert:${night.id}:${alert.id}`, at: alert.raisedAt, alert };
    }),
    ...night.gaps.map((gap): HistoryEntry => {
      return { kind: 'gap', key: `gap:${night.id}:${gap.startedAt}`, at: gap.startedAt, gap };
    }),
    { kind: 'night', key: `night:${night.id}`, at: night.startedAt, night },
  ];
}

function listEntries({ treatments, unreadableTreatments, nights }: HistoryRecords): HistoryEntry[] {
  return [
    ...treatments.map((treatment): HistoryEntry => {
      return { kind: 'treatment', key: treatment.id, at: treatment.givenAt, treatment };
    }),
    ...unreadableTreatments.map(({ id, at }): HistoryEntry => {
      return { kind: 'unreadableTreatment', key: id, at };
    }),
    ...nights.flatMap(listNightEntries),
  ];
}

/** Groups each entry by its own time, newest first. A period without entries has no section. */
export function groupHistory(records: HistoryRecords): HistorySection[] {
  const sections: HistorySection[] = [];
  for (const entry of listEntries(records).sort((first, second) => second.at - first.at)) {
    const section = sections.at(-1);
    if (section && entry.at >= section.startAt) {
      section.data.push(entry);
    } else {
      const startAt = getNightPeriodStartAt(entry.at);
      sections.push({ key: String(startAt), startAt, data: [entry] });
    }
  }
  return sections;
}

/**
 * Returns the section's night when it is finished and is the only entry, else null. The night's own
 * alerts and gaps are checked too, because one after the next noon belongs to a later section.
 */
export function findQuietNight({ data }: HistorySection): Night | null {
  const [entry] = data;
  if (data.length !== 1 || entry?.kind !== 'night') return null;
  const { startedAt, endedAt, alerts, gaps } = entry.night;
  const isComplete = endedAt !== null && endedAt - startedAt >= MIN_QUIET_NIGHT_DURATION_MS;
  return isComplete && alerts.length === 0 && gaps.length === 0 ? entry.night : null;
}
