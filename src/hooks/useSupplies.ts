import { useStore } from 'zustand';

import type { Supplies } from '../domain/supplies/supplies';
import { useRuntime } from './useRuntime';

export function useSupplies(): Supplies {
  return useStore(useRuntime().stores.supplies, (state) => state.supplies);
}
