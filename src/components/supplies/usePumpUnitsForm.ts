import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { parseDecimal } from '../../domain/input/decimal';
import { formatInsulinAmount } from '../../domain/insulin/insulinUnits';
import { createPumpUnitsFormSchema } from '../../domain/insulin/pumpUnitsForm';
import { useSupplies } from '../../hooks/useSupplies';

interface PumpUnitsForm {
  /** Props for a NumberField. */
  fieldProps: {
    unit: string;
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onStep: (direction: 1 | -1) => void;
  };
  isDirty: boolean;
  /** Calls `onValid` with the parsed units, or shows the field's error. */
  submitForm: (onValid: (insulinU: number) => Promise<void>) => void;
}

export function usePumpUnitsForm(initialText: string): PumpUnitsForm {
  const { reservoirU } = useSupplies();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPumpUnitsFormSchema(reservoirU)),
    defaultValues: { insulinU: initialText },
  });
  const { field, fieldState } = useController({ control, name: 'insulinU' });

  function stepUnits(direction: 1 | -1): void {
    const steppedU = (parseDecimal(field.value) ?? 0) + direction;
    field.onChange(formatInsulinAmount(Math.min(reservoirU, Math.max(0, steppedU))));
  }

  return {
    fieldProps: {
      unit: 'units',
      value: field.value,
      error: fieldState.error?.message,
      onChangeText: field.onChange,
      onStep: stepUnits,
    },
    isDirty: field.value !== initialText,
    submitForm: (onValid) => {
      // On a small phone the keyboard leaves no room for the error below the field.
      Keyboard.dismiss();
      void handleSubmit(({ insulinU }) => onValid(insulinU))();
    },
  };
}
