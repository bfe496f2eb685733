import { labelSchema } from '@emberwatch/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '../../../components/Button';
import { SheetBody } from '../../../components/Sheet';
import { useHousehold } from '../../../hooks/useHousehold';
import type { HouseholdResult } from '../../../services/householdClient';
import { useHouseholdAction } from '../hooks/useHouseholdAction';
import { FailureNotice } from './FailureNotice';
import { LabelField } from './LabelField';

const labelFormSchema = z.object({ label: labelSchema });

interface LabelFormProps {
  submitLabel: string;
  pendingLabel: string;
  saveLabel: (label: string) => Promise<HouseholdResult>;
  onSaved: () => void;
}

/** The body of a sheet that asks for this phone's name. */
export function LabelForm({
  submitLabel,
  pendingLabel,
  saveLabel,
  onSaved,
}: LabelFormProps): ReactElement {
  const deviceLabel = useHousehold((state) => state.deviceLabel);
  const { isPending, failure, runAction } = useHouseholdAction();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: deviceLabel },
  });
  const labelController = useController({ control, name: 'label' });

  const submitForm = (): void =>
    void handleSubmit(({ label }) => runAction(() => saveLabel(label), onSaved))();

  return (
    <SheetBody
      isDirty={formState.isDirty}
      footer={
        <Button
          label={isPending ? pendingLabel : submitLabel}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <FailureNotice failure={failure} />
      <LabelField controller={labelController} onSubmit={submitForm} />
    </SheetBody>
  );
}
