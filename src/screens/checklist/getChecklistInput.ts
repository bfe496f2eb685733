import type { ChecklistInput } from '../../domain/checklist/evaluateChecklist';
import { getInsulinCount } from '../../store/getInsulinCount';
import type { Stores } from '../../store/stores';

/** The part of the input that belongs to the screen rather than to a store. */
export type ChecklistRunState = Pick<
  ChecklistInput,
  'confirmations' | 'isAwaitingReadings' | 'isAwaitingMembers'
>;

export function getChecklistInput(
  stores: Stores,
  runState: ChecklistRunState,
  now: number,
): ChecklistInput {
  const { settings, profile } = stores.settings.getState();
  const { membership, members, connection } = stores.household.getState();

  return {
    ...runState,
    now,
    role: profile?.role ?? 'primary',
    settings,
    supplies: stores.supplies.getState().supplies,
    insulinCount: getInsulinCount(stores),
    device: stores.deviceStatus.getState(),
    glucose: stores.monitor.getState(),
    household: membership && { members, isBackendUnreachable: connection !== 'online' },
  };
}
