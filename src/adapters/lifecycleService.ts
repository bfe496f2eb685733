import { AppState } from 'react-native';

import type { LifecycleService } from '../services/deviceServices';

export function createLifecycleService(): LifecycleService {
  return {
    isInForeground: () => AppState.currentState === 'active',
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
