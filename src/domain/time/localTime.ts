import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/**
 * Parses "21:05", "21.05", "24:05" or "9:05 pm". Hermes formats with the platform's own Intl, which
 * may follow the phone's clock format instead of the requested `hourCycle`.
 */
function parseMinuteOfDay(text: string): number {
  const [hours = 0, minutes = 0] = text.match(/\d+/g)?.map(Number) ?? [];
  if (/p\.?m/i.test(text)) return ((hours % 12) + 12) * 60 + minutes;
  return (hours % (/a\.?m/i.test(text) ? 12 : 24)) * 60 + minutes;
}

/**
 * Returns the local time of day as minutes after midnight.
 * Uses a new Intl formatter on each call because Hermes caches Date's time-zone offset until restart.
 */
export function getLocalMinuteOfDay(at: number): number {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return parseMinuteOfDay(formatter.format(at));
}

/** Formats minutes after midnight as "21:05" or "9:05 PM". */
export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  const hours = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  if (uses24HourClock) return `${String(hours).padStart(2, '0')}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Formats the local time of `at` as "21:05" or "9:05 PM". */
export function formatClockTime(at: number, uses24HourClock: boolean): string {
  const date = new Date(at);
  return formatMinuteOfDay(date.getHours() * 60 + date.getMinutes(), uses24HourClock);
}

/** Formats the local date of `at` as "Monday". */
export function formatWeekday(at: number): string {
  return new Date(at).toLocaleDateString('en-GB', { weekday: 'long' });
}

/** Formats the local date of `at` as "11 January", with the year when it differs from that of `now`. */
export function formatCalendarDate(at: number, now: number): string {
  const date = new Date(at);
  const year = date.getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'long', year });
}

/** Returns "today", "yesterday", "tomorrow", a weekday within 6 days of `now`, or a calendar date. */
function formatRelativeDay(at: number, now: number): string {
  const dayOffset = differenceInCalendarDays(at, now);
  if (dayOffset === 0) return 'today';
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 1) return 'tomorrow';
  if (Math.abs(dayOffset) <= MAX_WEEKDAY_DISTANCE_DAYS) return formatWeekday(at);
  return formatCalendarDate(at, now);
}

/** Formats `at` as "today 19:40" or "Wednesday 9:00 PM". */
export function formatDayAndTime(at: number, now: number, uses24HourClock: boolean): string {
  return `${formatRelativeDay(at, now)} ${formatClockTime(at, uses24HourClock)}`;
}
