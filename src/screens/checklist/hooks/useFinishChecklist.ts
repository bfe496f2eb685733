import { useState } from 'react';

import { navigateToModeScreen } from '../../../components/navigation';
import { showToast } from '../../../components/toast';
import { convertToCheckResults, findBlockingRow } from '../../../domain/checklist/checklistSummary';
import type { CheckRow } from '../../../domain/checklist/checkRow';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Checklist } from './useChecklist';

interface ChecklistFinish {
  isFinishing: boolean;
  finishChecklist: () => void;
}

/** Starts the night or standby, unless a fresh evaluation finds an unconfirmed failure. */
export function useFinishChecklist(
  checklist: Checklist,
  onBlocked: (row: CheckRow) => void,
): ChecklistFinish {
  const { stores, monitor } = useRuntime();
  const [isFinishing, setIsFinishing] = useState(false);

  async function finishChecklist(): Promise<void> {
    setIsFinishing(true);
    const rows = await checklist.reevaluateRows();
    setIsFinishing(false);

    const blockingRow = findBlockingRow(rows);
    if (blockingRow) {
      showToast('Something has changed and needs a look first.');
      onBlocked(blockingRow);
      return;
    }

    const previousMode = stores.monitor.getState().mode;
    if (checklist.input.role === 'second') monitor.startStandby();
    else monitor.startNight(convertToCheckResults(rows));
    checklist.clearConfirmations();
    // RootStack navigates when the mode changes, so only a mode that was running needs this.
    navigateToModeScreen(previousMode);
  }

  return { isFinishing, finishChecklist: () => void finishChecklist() };
}
