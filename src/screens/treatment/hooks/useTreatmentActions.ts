import { useState } from 'react';

import { navigateBack } from '../../../components/navigation';
import { showToast, showUndoToast } from '../../../components/toast';
import type { Treatment } from '../../../domain/treatments/treatment';
import { buildTreatment, type TreatmentInput } from '../../../domain/treatments/treatmentForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSaveAction, type SaveStatus } from '../../../hooks/useSaveAction';
import { getInsulinCount } from '../../../store/getInsulinCount';
import { describeChange, describeDoseWarning, type DoseQuestion } from '../describeDose';

interface DoseConfirmation extends DoseQuestion {
  onConfirm: () => void;
  onClose: () => void;
}

interface TreatmentActions {
  saveStatus: SaveStatus;
  /** Non-null while a dose awaits the carer's answer. */
  doseConfirmation: DoseConfirmation | null;
  /** Returns the treatment that saving `input` at this moment would store. */
  buildDraft: (input: TreatmentInput) => Treatment;
  /** Saves `input` and leaves the screen, or sets `doseConfirmation` first. */
  submitTreatment: (input: TreatmentInput) => void;
  deleteTreatment: (treatment: Treatment) => void;
}

/** `original` is the treatment that is being edited, or null for a new one. */
export function useTreatmentActions(original: Treatment | null): TreatmentActions {
  const { stores, services } = useRuntime();
  const treatments = stores.treatments.getState();
  // One id per form, so that retrying a write that timed out cannot store a second treatment.
  const [id] = useState(() => original?.id ?? services.crypto.createUuid());
  const [doseConfirmation, setDoseConfirmation] = useState<DoseConfirmation | null>(null);
  const { status: saveStatus, runSave } = useSaveAction();

  function buildDraft(input: TreatmentInput): Treatment {
    return buildTreatment(input, { id, original, now: services.clock.getTime() });
  }

  function saveTreatment(input: TreatmentInput): void {
    void runSave(async () => {
      const treatment = buildDraft(input);
      const previousCount = getInsulinCount(stores);
      await (original ? treatments.updateTreatment(treatment) : treatments.addTreatment(treatment));
      navigateBack();
      showToast(describeChange('Saved', treatment, previousCount, getInsulinCount(stores)));
    });
  }

  function submitTreatment(input: TreatmentInput): void {
    const question = describeDoseWarning(getInsulinCount(stores), buildDraft(input), original);
    if (question === null) {
      saveTreatment(input);
      return;
    }
    setDoseConfirmation({
      ...question,
      onClose: () => setDoseConfirmation(null),
      onConfirm: () => {
        setDoseConfirmation(null);
        saveTreatment(input);
      },
    });
  }

  async function restoreTreatment(treatment: Treatment): Promise<void> {
    const previousCount = getInsulinCount(stores);
    await treatments.addTreatment(treatment);
    showToast(describeChange('Restored', treatment, previousCount, getInsulinCount(stores)));
  }

  function deleteTreatment(treatment: Treatment): void {
    void runSave(async () => {
      const previousCount = getInsulinCount(stores);
      await treatments.deleteTreatment(treatment.id);
      navigateBack();
      const message = describeChange('Deleted', treatment, previousCount, getInsulinCount(stores));
      showUndoToast(message, () => restoreTreatment(treatment));
    });
  }

  return { saveStatus, doseConfirmation, buildDraft, submitTreatment, deleteTreatment };
}
