import type { PersonInput } from '../../../domain/settings/personInput';
import type { GlucoseUnit } from '../../../domain/settings/settings';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ConnectedSource } from './useSourceForm';

type FinishSetup = (
  person: PersonInput,
  connectedSource: ConnectedSource,
  unit: GlucoseUnit,
) => Promise<void>;

/** Returns a function that saves both steps and starts a night, which opens the Night screen. */
export function useFinishSetup(): FinishSetup {
  const { stores, monitor } = useRuntime();
  return async ({ personName, ...supplyDetails }, { source, token }, unit) => {
    const { saveSettings, saveSource, saveProfile } = stores.settings.getState();
    await stores.supplies.getState().saveDetails(supplyDetails);
    await saveSettings({ unit });
    await saveSource(source, token);
    // The profile marks setup as done, so it is written last.
    await saveProfile({ role: 'primary', personName });
    monitor.startNight([]);
  };
}
