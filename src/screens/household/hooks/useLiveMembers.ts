import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Member } from '../../../domain/household/member';
import { SECOND_MS } from '../../../domain/time/durations';
import { useHousehold } from '../../../hooks/useHousehold';
import { useRuntime } from '../../../hooks/useRuntime';

/** Shorter than the sync's own interval, so that a phone appears soon after it joins. */
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the member list, and refreshes it while the screen has focus. */
export function useLiveMembers(): Member[] {
  const { householdSync, services } = useRuntime();

  useFocusEffect(
    useCallback(() => {
      void householdSync.refreshMembers();
      const timer = setInterval(() => {
        if (services.lifecycle.isInForeground()) void householdSync.refreshMembers();
      }, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [householdSync, services]),
  );

  return useHousehold((state) => state.members);
}
