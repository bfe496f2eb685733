import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 10_000;

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Free some space on this phone and try again.';

export interface ToastProps {
  onUndo?: () => void;
}

function displayToast(message: string, visibilityTime: number, props: ToastProps): void {
  Toast.show({ type: 'notice', text1: message, visibilityTime, props });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  displayToast(message, TOAST_DURATION_MS, {});
}

export function hideToast(): void {
  Toast.hide();
}

/** Shows `message` with an Undo button. When `undo` rejects, the toast offers it again. */
export function showUndoToast(message: string, undo: () => Promise<void>): void {
  displayToast(message, UNDO_TOAST_DURATION_MS, {
    onUndo: () => {
      hideToast();
      undo().catch(() => showUndoToast(SAVE_FAILED_MESSAGE, undo));
    },
  });
}
