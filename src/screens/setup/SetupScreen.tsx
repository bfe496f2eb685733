import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DiscardSheet } from '../../components/DiscardSheet';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { GLUCOSE_UNIT_CHOICES } from '../../domain/glucose/units';
import type { PersonInput } from '../../domain/settings/personInput';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormExit } from '../../hooks/useFormExit';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useProfile, useSettings } from '../../hooks/useSettings';
import { PersonFieldGroup } from './components/PersonFieldGroup';
import { SourceFormScreen } from './components/SourceFormScreen';
import { StepHeader } from './components/StepHeader';
import { useFinishSetup } from './hooks/useFinishSetup';
import { usePersonForm } from './hooks/usePersonForm';
import { useSourceForm } from './hooks/useSourceForm';

/** Both forms live here, so moving between the steps keeps their input. */
function SetupSteps(): ReactElement {
  const personForm = usePersonForm();
  const sourceForm = useSourceForm();
  const [submittedPerson, setSubmittedPerson] = useState<PersonInput | null>(null);
  const [unit, setUnit] = useState(useSettings().unit);
  const { status, runSave } = useSaveAction();
  const finishSetup = useFinishSetup();
  const { requestExit, discardSheetProps } = useFormExit(
    personForm.formState.isDirty || sourceForm.isDirty,
  );
  useBackButton(() => setSubmittedPerson(null), submittedPerson !== null);

  if (submittedPerson === null) {
    const submitPerson = personForm.handleSubmit((person) => setSubmittedPerson(person));
    return (
      <Screen footer={<Button label="Continue" onPress={() => void submitPerson()} />}>
        <StepHeader stepNumber={1} title="Who do you care for?" onBack={requestExit} />
        <AppText color="textSecondary" className="-mt-2">
          Check the numbers against their pump and sensor. You can change them later.
        </AppText>
        <PersonFieldGroup form={personForm} />
        <DiscardSheet {...discardSheetProps} />
      </Screen>
    );
  }

  return (
    <SourceFormScreen
      header={
        <StepHeader
          stepNumber={2}
          title="Connect glucose"
          onBack={() => setSubmittedPerson(null)}
        />
      }
      form={sourceForm}
      unit={unit}
      saveLabel="Start watching"
      saveStatus={status}
      onSave={(source) => void runSave(() => finishSetup(submittedPerson, source, unit))}
    >
      <Field label="Unit">
        <ChoiceGroup
          accessibilityLabel="Unit"
          choices={GLUCOSE_UNIT_CHOICES}
          value={unit}
          onChange={setUnit}
        />
      </Field>
    </SourceFormScreen>
  );
}

export function SetupScreen(): ReactElement {
  // Read once: finishing setup also makes the profile primary, and must lead to Night instead.
  const [wasAlreadySetUp] = useState(useProfile()?.role === 'primary');
  return wasAlreadySetUp ? <Redirect href="/" /> : <SetupSteps />;
}
