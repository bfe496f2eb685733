import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

/**
 * Evaluates `selector` with the current time on each tick, and re-renders only when the result
 * changes. Example: `useTimeSelector((now) => formatElapsedTime(givenAt, now))`.
 */
export function useTimeSelector<Value extends string | number | boolean | null>(
  selector: (now: number) => Value,
): Value {
  const { services, subscribeToTick } = useRuntime();
  return useSyncExternalStore(subscribeToTick, () => selector(services.clock.getTime()));
}

/** Returns the time of the current render, and re-renders once per `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useRuntime().services;
  useTimeSelector((now) => Math.floor(now / intervalMs));
  return clock.getTime();
}

export function use24HourClock(): boolean {
  return useRuntime().services.clock.uses24HourClock();
}
