import { useState } from 'react';

import { useSaveAction } from '../../../hooks/useSaveAction';
import type { HouseholdFailure, HouseholdResult } from '../../../services/householdClient';

export type ActionFailure = HouseholdFailure | 'saveFailed';

interface HouseholdAction {
  isPending: boolean;
  failure: ActionFailure | null;
  /** A rejection of `action` or `onSuccess` becomes the failure `saveFailed`. */
  runAction: (
    action: () => Promise<HouseholdResult>,
    onSuccess: () => void | Promise<void>,
  ) => Promise<void>;
}

/** Extends useSaveAction with the reason for which the backend refused the request. */
export function useHouseholdAction(): HouseholdAction {
  const { status, runSave } = useSaveAction();
  const [failure, setFailure] = useState<ActionFailure>('saveFailed');

  const runAction: HouseholdAction['runAction'] = (action, onSuccess) =>
    runSave(async () => {
      setFailure('saveFailed');
      const result = await action();
      if (result.ok) return onSuccess();
      setFailure(result.failure);
      throw new Error(`household request failed: ${result.failure}`);
    });

  return {
    isPending: status === 'saving',
    failure: status === 'failed' ? failure : null,
    runAction,
  };
}
