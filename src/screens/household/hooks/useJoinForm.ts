import { householdCodeSchema, labelSchema } from '@emberwatch/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { useRuntime } from '../../../hooks/useRuntime';
import { useHouseholdAction, type ActionFailure } from './useHouseholdAction';

const joinFormSchema = z.object({ code: householdCodeSchema, label: labelSchema });
type JoinValues = z.infer<typeof joinFormSchema>;

interface JoinForm {
  control: Control<JoinValues>;
  isDirty: boolean;
  isPending: boolean;
  failure: ActionFailure | null;
  focusLabel: () => void;
  submitForm: () => void;
}

/** A phone that joins before it has a profile becomes a second carer's phone. */
export function useJoinForm(): JoinForm {
  const { stores, householdSync } = useRuntime();
  const { isPending, failure, runAction } = useHouseholdAction();
  const { membership, deviceLabel } = stores.household.getState();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: membership?.code ?? '', label: deviceLabel },
  });

  async function saveSecondCarerProfile(): Promise<void> {
    const { profile, saveProfile } = stores.settings.getState();
    if (profile === null) await saveProfile({ role: 'second' });
  }

  function joinHousehold({ code, label }: JoinValues): Promise<void> {
    // On a small phone the keyboard and a failure notice together would cover the fields.
    Keyboard.dismiss();
    return runAction(() => householdSync.joinHousehold(code, label), saveSecondCarerProfile);
  }

  return {
    control,
    isDirty: formState.isDirty,
    isPending,
    failure,
    focusLabel: () => setFocus('label'),
    submitForm: () => void handleSubmit(joinHousehold)(),
  };
}
