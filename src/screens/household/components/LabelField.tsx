import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import type { ControllerFieldState, ControllerRenderProps } from 'react-hook-form';

import { TextField } from '../../../components/TextField';

interface LabelFieldProps {
  /** The result of useController for the `label` field of either form. */
  controller: {
    field: Pick<ControllerRenderProps<{ label: string }, 'label'>, 'ref' | 'value' | 'onChange'>;
    fieldState: ControllerFieldState;
  };
  onSubmit: () => void;
}

export function LabelField({
  controller: {
    field: { ref, value, onChange },
    fieldState,
  },
  onSubmit,
}: LabelFieldProps): ReactElement {
  return (
    <TextField
      ref={ref}
      label="Name this phone"
      icon={Smartphone}
      placeholder="For example, Mum’s phone"
      hint="The other carers see this name."
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
