import { useRef, useState } from 'react';

import type { SaveStatus } from './useSaveAction';

interface FormSave {
  saveStatus: SaveStatus;
  /** Ignored unless the previous call failed: `save` ends by leaving the screen. */
  runSave: (save: () => Promise<void>) => void;
}

export function useFormSave(): FormSave {
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  // A ref, because the second tap of a double tap can arrive before the next render.
  const hasStarted = useRef(false);

  function runSave(save: () => Promise<void>): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setSaveStatus('saving');
    save().catch(() => {
      hasStarted.current = false;
      setSaveStatus('failed');
    });
  }

  return { saveStatus, runSave };
}
