import { useStore } from 'zustand';

import { useRuntime } from '../../../hooks/useRuntime';
import { useProfile } from '../../../hooks/useSettings';

/** Returns true when this phone is in no household, but is a second carer's or was removed. */
export function useIsHouseholdMissing(): boolean {
  const isSecondCarer = useProfile()?.role === 'second';
  return useStore(
    useRuntime().stores.household,
    ({ membership, wasRemoved }) => membership === null && (isSecondCarer || wasRemoved),
  );
}
