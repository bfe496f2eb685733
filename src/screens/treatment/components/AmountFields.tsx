import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { type Choice, ChoiceGroup } from '../../../components/ChoiceGroup';
import { NumberField } from '../../../components/NumberField';
import { TREATMENT_TYPE_ICONS } from '../../../components/treatments/treatmentIcons';
import { formatTreatmentAmount } from '../../../domain/treatments/formatTreatment';
import {
  treatmentSchema,
  type TreatmentType,
  type TreatmentUnit,
} from '../../../domain/treatments/treatment';
import { getUnitForType, parseAmount, stepAmount } from '../../../domain/treatments/treatmentForm';
import { TREATMENT_TYPE_LABELS } from '../../../domain/treatments/treatmentLabels';
import type { TreatmentForm } from '../hooks/useTreatmentForm';

const TYPE_CHOICES = treatmentSchema.shape.type.options.map((type) => ({
  value: type,
  label: TREATMENT_TYPE_LABELS[type],
  icon: TREATMENT_TYPE_ICONS[type],
}));

const UNIT_CHOICES: Choice<TreatmentUnit>[] = [
  { value: 'U', label: 'Insulin (U)' },
  { value: 'g', label: 'Carbs (g)' },
  { value: 'other', label: 'No unit' },
];

const UNIT_NAMES: Record<TreatmentUnit, string> = {
  g: 'grams of carbs',
  U: 'units of insulin',
  other: 'amount',
};

/** Insulin has no presets, because the app never suggests a dose. */
const PRESET_AMOUNTS_G: Partial<Record<TreatmentType, number[]>> = {
  fastCarbs: [5, 10, 15, 20],
  mealCarbs: [15, 30, 45, 60],
};

/** The type, the unit and the amount, which depend on each other. */
export function AmountFields({ form }: { form: TreatmentForm }): ReactElement {
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: amount, fieldState } = useController({ control, name: 'amount' });
  const presetChoices = PRESET_AMOUNTS_G[type.value]?.map((value) => ({
    value,
    label: formatTreatmentAmount({ amount: value, unit: 'g' }),
  }));

  /** Clears the amount, so that 15 g cannot become 15 U. */
  function changeUnit(nextUnit: TreatmentUnit): void {
    if (nextUnit === unit.value) return;
    unit.onChange(nextUnit);
    form.setValue('amount', '', { shouldDirty: true });
    form.clearErrors('amount');
  }

  function changeType(nextType: TreatmentType): void {
    type.onChange(nextType);
    changeUnit(getUnitForType(nextType, unit.value));
  }

  return (
    <>
      <ChoiceGroup
        accessibilityLabel="Type"
        layout="grid"
        choices={TYPE_CHOICES}
        value={type.value}
        onChange={changeType}
      />
      {type.value === 'other' && (
        <ChoiceGroup
          accessibilityLabel="Unit"
          choices={UNIT_CHOICES}
          value={unit.value}
          onChange={changeUnit}
        />
      )}
      <NumberField
        label="Amount"
        unit={UNIT_NAMES[unit.value]}
        value={amount.value}
        error={fieldState.error?.message}
        onChangeText={amount.onChange}
        onStep={(direction) => amount.onChange(stepAmount(amount.value, unit.value, direction))}
      />
      {presetChoices && (
        <ChoiceGroup
          accessibilityLabel="Quick amounts"
          choices={presetChoices}
          value={parseAmount(amount.value)}
          onChange={(value) => amount.onChange(String(value))}
        />
      )}
    </>
  );
}
