import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const MIN_HOURS_FORMATTED_AS_DAYS = 48;

/** Formats whole minutes as "42 min", "5 h", "5 h 9 min" or, from 48 h, "3 days". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  if (hours >= MIN_HOURS_FORMATTED_AS_DAYS) return `${Math.floor(hours / HOURS_PER_DAY)} days`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats the floored time from `at` to `now`. Returns "just now" below 1 min and when at > now. */
export function formatElapsedTime(at: number, now: number): string {
  const elapsedMinutes = millisecondsToMinutes(now - at);
  return elapsedMinutes < 1 ? 'just now' : `${formatMinutes(elapsedMinutes)} ago`;
}
