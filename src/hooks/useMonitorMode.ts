import { useStore } from 'zustand';

import type { MonitorMode } from '../store/monitorStore';
import { useRuntime } from './useRuntime';

export function useMonitorMode(): MonitorMode {
  return useStore(useRuntime().stores.monitor, (state) => state.mode);
}
