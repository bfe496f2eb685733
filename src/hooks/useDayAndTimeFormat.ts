import { MINUTE_MS } from '../domain/time/durations';
import { formatDayAndTime } from '../domain/time/localTime';
import { use24HourClock, useNow } from './useTime';

/** Returns a formatter for text such as "Today 19:40", and re-renders once a minute. */
export function useDayAndTimeFormat(): (at: number) => string {
  const now = useNow(MINUTE_MS);
  const uses24HourClock = use24HourClock();

  return (at) => {
    const text = formatDayAndTime(at, now, uses24HourClock);
    return text.charAt(0).toUpperCase() + text.slice(1);
  };
}
