import { useSaveAction, type SaveStatus } from '../../hooks/useSaveAction';
import type { UndoAction } from '../../store/suppliesStore';
import { showUndoToast } from '../toast';

interface SupplySave {
  status: SaveStatus;
  /** Runs `action`, then offers its undo in a toast with `message`. */
  saveChange: (action: () => Promise<UndoAction>, message: string) => Promise<void>;
}

/** Saves a supply change from a sheet. `onSaved` is not called when the save fails. */
export function useSupplySave(onSaved: () => void): SupplySave {
  const { status, runSave } = useSaveAction();

  return {
    status,
    saveChange: (action, message) =>
      runSave(async () => {
        const undo = await action();
        onSaved();
        showUndoToast(message, undo);
      }),
  };
}
