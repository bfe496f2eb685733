import { useStore } from 'zustand';

import type { MonitorData } from '../store/monitorStore';
import { useRuntime } from './useRuntime';

export function useMonitorState<Value>(selector: (state: MonitorData) => Value): Value {
  return useStore(useRuntime().stores.monitor, selector);
}
