import Droplets from 'lucide-react-native/icons/droplets';
import Radio from 'lucide-react-native/icons/radio';
import Syringe from 'lucide-react-native/icons/syringe';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import type { PersonForm } from '../hooks/usePersonForm';

const NUMBER_FIELDS = [
  {
    name: 'reservoirU',
    label: 'Pump reservoir size',
    hint: 'How much insulin the pump holds when it is full.',
    icon: Syringe,
    unit: 'units',
    inputMode: 'decimal',
  },
  {
    name: 'pumpDays',
    label: 'Pump or site change every',
    hint: undefined,
    icon: Droplets,
    unit: 'days',
    inputMode: 'numeric',
  },
  {
    name: 'sensorDays',
    label: 'Sensor change every',
    hint: 'The checklist tells you the night before a change is due.',
    icon: Radio,
    unit: 'days',
    inputMode: 'numeric',
  },
] as const;

export function PersonFieldGroup({ form }: { form: PersonForm }): ReactElement {
  return (
    <View className="gap-4">
      <Controller
        control={form.control}
        name="personName"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Their name"
            hint="A nickname is fine. It stays on this phone."
            placeholder="First name"
            icon={UserRound}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
      {NUMBER_FIELDS.map(({ name, unit, ...inputProps }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              {...inputProps}
              ref={field.ref}
              accessibilityHint={unit}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              selectTextOnFocus
              trailing={<AppText color="textSecondary">{unit}</AppText>}
            />
          )}
        />
      ))}
    </View>
  );
}
