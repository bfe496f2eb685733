import { useRef, useState } from 'react';

export type SaveStatus = 'idle' | 'saving' | 'failed';

interface SaveAction {
  status: SaveStatus;
  /** Runs `save`, and sets `status` to `failed` when it rejects. Ignored while a save is running. */
  runSave: (save: () => Promise<void>) => Promise<void>;
}

export function useSaveAction(): SaveAction {
  const [status, setStatus] = useState<SaveStatus>('idle');
  // State updates are batched, so only a ref can reject the second tap of a double tap.
  const isSavingRef = useRef(false);

  async function runSave(save: () => Promise<void>): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setStatus('saving');
    try {
      await save();
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isSavingRef.current = false;
    }
  }

  return { status, runSave };
}
