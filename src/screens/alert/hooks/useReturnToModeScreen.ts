import { usePathname } from 'expo-router';

import { navigateToModeScreen } from '../../../components/navigation';
import { useOverlayStore } from '../../../components/overlayStore';
import { useMonitorMode } from '../../../hooks/useMonitorMode';

/** The routes that hold no typed input outside a sheet. */
const FORMLESS_PATHNAMES = ['/', '/history', '/pump', '/settings', '/about'];

/** Returns a function that opens Night or Standby, unless that could discard typed input. */
export function useReturnToModeScreen(): () => void {
  const pathname = usePathname();
  const mode = useMonitorMode();
  const isSheetOpen = useOverlayStore((state) => state.openSheetCount > 0);

  return () => {
    if (!isSheetOpen && FORMLESS_PATHNAMES.includes(pathname)) navigateToModeScreen(mode);
  };
}
