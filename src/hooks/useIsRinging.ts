import { useStore } from 'zustand';

import { selectRinging } from '../store/monitorStore';
import { useRuntime } from './useRuntime';

/** Returns true while the alert overlay covers the app. */
export function useIsRinging(): boolean {
  return useStore(useRuntime().stores.monitor, (state) => selectRinging(state) !== null);
}
