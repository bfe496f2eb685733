import { useStore } from 'zustand';

import type { Profile } from '../domain/settings/profile';
import type { Settings } from '../domain/settings/settings';
import { useRuntime } from './useRuntime';

export function useSettings(): Settings {
  return useStore(useRuntime().stores.settings, (state) => state.settings);
}

/** Returns null until setup is done. */
export function useProfile(): Profile | null {
  return useStore(useRuntime().stores.settings, (state) => state.profile);
}

/** Returns null on a second carer's phone and until setup is done. */
export function usePersonName(): string | null {
  const profile = useProfile();
  return profile?.role === 'primary' ? profile.personName : null;
}
