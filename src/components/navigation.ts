import { router } from 'expo-router';

import type { MonitorMode } from '../store/monitorStore';

const MODE_ROUTES = { monitoring: '/night', standby: '/standby' } as const;

/** Goes back, or to the checklist when the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns to Night or Standby. Does nothing when `mode` is `off`. */
export function navigateToModeScreen(mode: MonitorMode): void {
  if (mode !== 'off') router.dismissTo(MODE_ROUTES[mode]);
}
