import { useStore, type ExtractState } from 'zustand';

import type { HouseholdStore } from '../store/householdStore';
import { useRuntime } from './useRuntime';

export function useHousehold<Value>(
  selector: (state: ExtractState<HouseholdStore>) => Value,
): Value {
  return useStore(useRuntime().stores.household, selector);
}
