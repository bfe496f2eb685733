import { getCalendars } from 'expo-localization';

import type { ClockService, LifecycleService } from '../services/deviceServices';

function read24HourPreference(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

export function createClockService(lifecycle: LifecycleService): ClockService {
  // Cached because getCalendars is a synchronous native call and uses24HourClock runs per render.
  // The preference changes only in the system settings, so while the app is not in the foreground.
  let uses24HourClock = read24HourPreference();
  lifecycle.subscribeToForeground(() => {
    uses24HourClock = read24HourPreference();
  });

  return { getTime: () => Date.now(), uses24HourClock: () => uses24HourClock };
}
