import { SAVE_FAILED_MESSAGE, showToast } from '../../../components/toast';
import type { Settings } from '../../../domain/settings/settings';
import { useRuntime } from '../../../hooks/useRuntime';

/** Saves from a control that has no form. A failure shows a toast and leaves the control as it was. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const { saveSettings } = useRuntime().stores.settings.getState();
  return (changes) => void saveSettings(changes).catch(() => showToast(SAVE_FAILED_MESSAGE));
}
