import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { ALERT_REASON_LABELS } from '../alerts/alertReason';
import type { AlertRecord, MonitoringGap, Night } from '../nights/night';
import { getNightPeriodStartAt } from '../nights/nightPeriod';
import { formatMinutes } from '../time/formatDuration';
import { formatCalendarDate, formatClockTime, formatWeekday } from '../time/localTime';
import { formatTreatmentAmount } from '../treatments/formatTreatment';
import { roundAmount } from '../treatments/treatmentForm';
import { findQuietNight, type HistoryEntry, type HistorySection } from './historySections';

const MORNING_HOURS = { start: 7, end: 12 };
const MAX_WEEKDAY_TITLE_AGE_DAYS = 6;

/** Returns "Tonight", "Last night" in the morning, "Sunday night" or "Saturday 2 January". */
export function formatSectionTitle(startAt: number, now: number): string {
  if (startAt === getNightPeriodStartAt(now)) {
    const hour = new Date(now).getHours();
    return hour >= MORNING_HOURS.start && hour < MORNING_HOURS.end ? 'Last night' : 'Tonight';
  }
  const isRecent = differenceInCalendarDays(now, startAt) <= MAX_WEEKDAY_TITLE_AGE_DAYS;
  return `${formatWeekday(startAt)} ${isRecent ? 'night' : formatCalendarDate(startAt, now)}`;
}

function formatTotal(entries: readonly HistoryEntry[], unit: 'g' | 'U'): string | null {
  let total = 0;
  for (const entry of entries) {
    if (entry.kind === 'treatment' && entry.treatment.unit === unit)
      total += entry.treatment.amount;
  }
  return total > 0 ? formatTreatmentAmount({ amount: roundAmount(total), unit }) : null;
}

function formatEntryCount(entries: readonly HistoryEntry[], kind: 'alert' | 'gap'): string | null {
  const entryCount = entries.filter((entry) => entry.kind === kind).length;
  if (entryCount === 0) return null;
  return `${entryCount} ${kind}${entryCount === 1 ? '' : 's'}`;
}

function formatTimeRange(startAt: number, endAt: number, uses24HourClock: boolean): string {
  return `${formatClockTime(startAt, uses24HourClock)} to ${formatClockTime(endAt, uses24HourClock)}`;
}

function formatInterval(startAt: number, endAt: number, uses24HourClock: boolean): string {
  const duration = formatMinutes(millisecondsToMinutes(endAt - startAt));
  return `${formatTimeRange(startAt, endAt, uses24HourClock)} · ${duration}`;
}

/** Returns totals such as "25 g · 6.5 U · 1 alert", or the hours of a quiet night. */
export function formatSectionSummary(section: HistorySection, uses24HourClock: boolean): string {
  const quietNight = findQuietNight(section);
  if (quietNight?.endedAt) {
    return formatTimeRange(quietNight.startedAt, quietNight.endedAt, uses24HourClock);
  }
  const { data } = section;
  return [
    formatTotal(data, 'g'),
    formatTotal(data, 'U'),
    formatEntryCount(data, 'alert'),
    formatEntryCount(data, 'gap'),
  ]
    .filter((part) => part !== null)
    .join(' · ');
}

export function describeAlert(alert: AlertRecord, uses24HourClock: boolean): string {
  const { reason, raisedAt, escalatedAt, clearedAt } = alert;
  const parts = [`${ALERT_REASON_LABELS[reason]} at ${formatClockTime(raisedAt, uses24HourClock)}`];
  if (escalatedAt !== null) {
    parts.push(`unanswered at ${formatClockTime(escalatedAt, uses24HourClock)}`);
  }
  if (clearedAt !== null) parts.push(`cleared at ${formatClockTime(clearedAt, uses24HourClock)}`);
  return parts.join(', ');
}

export function describeGap(gap: MonitoringGap, uses24HourClock: boolean): string {
  return `Not watching ${formatInterval(gap.startedAt, gap.endedAt, uses24HourClock)}`;
}

export function describeNight({ startedAt, endedAt }: Night, uses24HourClock: boolean): string {
  if (endedAt === null) return `Night started at ${formatClockTime(startedAt, uses24HourClock)}`;
  return `Night ran ${formatInterval(startedAt, endedAt, uses24HourClock)}`;
}
