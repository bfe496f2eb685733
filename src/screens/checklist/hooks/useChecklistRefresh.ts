import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { MINUTE_MS } from '../../../domain/time/durations';
import { useRuntime } from '../../../hooks/useRuntime';

const REFRESH_INTERVAL_MS = MINUTE_MS;

interface ChecklistRefresh {
  isAwaitingReadings: boolean;
  isAwaitingMembers: boolean;
  /** Reads the phone, the source and the household again. Never rejects. */
  refreshAll: () => Promise<void>;
}

/**
 * Refreshes on focus, on return to the foreground and once a minute while focused. Only the first
 * two mark the network rows as pending, so the periodic refresh does not move the list.
 */
export function useChecklistRefresh(): ChecklistRefresh {
  const { services, stores, monitor, householdSync } = useRuntime();
  const [isAwaitingReadings, setIsAwaitingReadings] = useState(true);
  const [isAwaitingMembers, setIsAwaitingMembers] = useState(true);

  const refreshAll = useCallback(async () => {
    await Promise.all([
      stores.deviceStatus.getState().refreshStatus(),
      monitor.refreshReadings().then(() => setIsAwaitingReadings(false)),
      householdSync.refreshMembers().then(() => setIsAwaitingMembers(false)),
    ]);
  }, [stores, monitor, householdSync]);

  useFocusEffect(
    useCallback(() => {
      function restartChecks(): void {
        setIsAwaitingReadings(true);
        setIsAwaitingMembers(true);
        void refreshAll();
      }

      restartChecks();
      const unsubscribe = services.lifecycle.subscribeToForeground(restartChecks);
      const timer = setInterval(() => {
        if (services.lifecycle.isInForeground()) void refreshAll();
      }, REFRESH_INTERVAL_MS);

      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    }, [services, refreshAll]),
  );

  return { isAwaitingReadings, isAwaitingMembers, refreshAll };
}
