import type { ReactElement } from 'react';

import { DiscardSheet } from '../../components/DiscardSheet';
import { navigateBack } from '../../components/navigation';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/toast';
import type { PersonInput } from '../../domain/settings/personInput';
import { useFormExit } from '../../hooks/useFormExit';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveAction } from '../../hooks/useSaveAction';
import { PersonFieldGroup } from './components/PersonFieldGroup';
import { usePersonForm } from './hooks/usePersonForm';

export function PersonScreen(): ReactElement {
  const { stores } = useRuntime();
  const form = usePersonForm();
  const { status, runSave } = useSaveAction();
  const { requestExit, discardSheetProps } = useFormExit(form.formState.isDirty);

  async function savePerson({ personName, ...supplyDetails }: PersonInput): Promise<void> {
    await stores.supplies.getState().saveDetails(supplyDetails);
    await stores.settings.getState().saveProfile({ role: 'primary', personName });
    showToast('Details saved');
    navigateBack();
  }

  const submitForm = form.handleSubmit((person) => runSave(() => savePerson(person)));

  return (
    <Screen footer={<SaveButton status={status} onPress={() => void submitForm()} />}>
      <ScreenHeader title="Person and pump" subtitle="Who you care for" onBack={requestExit} />
      <PersonFieldGroup form={form} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
