import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CheckKey, CheckRow } from '../../../domain/checklist/checkRow';
import {
  addFailureConfirmation,
  NO_CONFIRMATIONS,
  removeFailureConfirmation,
  removeLapsedConfirmations,
  type SoundConfirmation,
} from '../../../domain/checklist/confirmations';
import {
  evaluateChecklist,
  type ChecklistInput,
} from '../../../domain/checklist/evaluateChecklist';
import { SECOND_MS } from '../../../domain/time/durations';
import { useRuntime } from '../../../hooks/useRuntime';
import { useNow } from '../../../hooks/useTime';
import { getChecklistInput, type ChecklistRunState } from '../getChecklistInput';
import { useChecklistRefresh } from './useChecklistRefresh';

const EVALUATION_INTERVAL_MS = 15 * SECOND_MS;

export interface Checklist {
  input: ChecklistInput;
  rows: CheckRow[];
  refreshAll: () => Promise<void>;
  /** Reads the phone again and evaluates at the current time. Never waits for the network. */
  reevaluateRows: () => Promise<CheckRow[]>;
  confirmFailure: (row: CheckRow) => void;
  undoConfirmation: (key: CheckKey) => void;
  setSoundConfirmation: (sound: SoundConfirmation | null) => void;
  clearConfirmations: () => void;
}

/** Re-renders when any store that getChecklistInput reads has changed. */
function useChecklistInput(runState: ChecklistRunState): ChecklistInput {
  const { stores } = useRuntime();
  useStore(stores.settings);
  useStore(stores.supplies);
  useStore(stores.treatments);
  useStore(stores.deviceStatus);
  useStore(stores.household);
  useStore(
    stores.monitor,
    useShallow((state) => [state.readings, state.lastFetchFailure, state.hasFutureReadings]),
  );
  return getChecklistInput(stores, runState, useNow(EVALUATION_INTERVAL_MS));
}

export function useChecklist(): Checklist {
  const { services, stores } = useRuntime();
  const { refreshAll, ...pendingRequests } = useChecklistRefresh();
  const [confirmations, setConfirmations] = useState(NO_CONFIRMATIONS);
  const runState = { ...pendingRequests, confirmations };
  const input = useChecklistInput(runState);
  const rows = evaluateChecklist(input);

  const validConfirmations = removeLapsedConfirmations(
    confirmations,
    rows,
    input.device,
    input.now,
  );
  if (validConfirmations !== confirmations) setConfirmations(validConfirmations);

  return {
    input,
    rows,
    refreshAll,
    reevaluateRows: async () => {
      await stores.deviceStatus.getState().refreshStatus();
      return evaluateChecklist(getChecklistInput(stores, runState, services.clock.getTime()));
    },
    confirmFailure: (row) => {
      const now = services.clock.getTime();
      setConfirmations((current) => addFailureConfirmation(current, row, now));
    },
    undoConfirmation: (key) =>
      setConfirmations((current) => removeFailureConfirmation(current, key)),
    setSoundConfirmation: (sound) => setConfirmations((current) => ({ ...current, sound })),
    clearConfirmations: () => setConfirmations(NO_CONFIRMATIONS),
  };
}
