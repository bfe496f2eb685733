import { useRef, useState } from 'react';

import type { UndoAction } from '../../store/suppliesStore';
import { showUndoToast } from '../toast';

interface SupplySave {
  status: 'idle' | 'saving' | 'failed';
  /** Runs `action`, then offers its undo with `message`. Ignored while a save is in progress. */
  saveChange: (action: () => Promise<UndoAction>, message: string) => Promise<void>;
}

/** Saves a supply change from a sheet. `onSaved` is not called when the save fails. */
export function useSupplySave(onSaved: () => void): SupplySave {
  const [status, setStatus] = useState<SupplySave['status']>('idle');
  // State updates are batched, so only a ref can reject the second tap of a double tap.
  const isSavingRef = useRef(false);

  async function saveChange(action: () => Promise<UndoAction>, message: string): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setStatus('saving');
    try {
      const undo = await action();
      onSaved();
      showUndoToast(message, undo);
    } catch {
      isSavingRef.current = false;
      setStatus('failed');
    }
  }

  return { status, saveChange };
}
