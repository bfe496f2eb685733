import { useRef, useState } from 'react';

export type SaveStatus = 'idle' | 'saving' | 'failed';

interface SaveAction {
  status: SaveStatus;
  /**
   * Runs `save`, which must end by closing the form. Later calls are ignored unless `save` rejected,
   * so a tap during the closing animation cannot save twice.
   */
  runSave: (save: () => Promise<void>) => Promise<void>;
}

export function useSaveAction(): SaveAction {
  const [status, setStatus] = useState<SaveStatus>('idle');
  // State updates are batched, so only a ref can reject the second tap of a double tap.
  const hasStartedRef = useRef(false);

  async function runSave(save: () => Promise<void>): Promise<void> {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setStatus('saving');
    try {
      await save();
    } catch {
      hasStartedRef.current = false;
      setStatus('failed');
    }
  }

  return { status, runSave };
}
