import { useRef, useState } from 'react';

import type { HouseholdFailure, HouseholdResult } from '../../../services/householdClient';

export type ActionFailure = HouseholdFailure | 'saveFailed';

interface HouseholdAction {
  isPending: boolean;
  failure: ActionFailure | null;
  /** Resolves to true on success. A rejection becomes `saveFailed`. Ignored while one is pending. */
  runAction: (action: () => Promise<HouseholdResult>) => Promise<boolean>;
}

export function useHouseholdAction(): HouseholdAction {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  // The second press of a double tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  async function runAction(action: () => Promise<HouseholdResult>): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      const result = await action();
      if (!result.ok) setFailure(result.failure);
      return result.ok;
    } catch {
      setFailure('saveFailed');
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, failure, runAction };
}
