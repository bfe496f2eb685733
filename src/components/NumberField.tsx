import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { ThemedTextInput } from './ThemedTextInput';

const STEP_BUTTON_CLASS_NAME = 'h-14 w-14 rounded-tile bg-tint';

interface NumberFieldProps {
  /** The accessible name of the input, such as "Amount". */
  label: string;
  unit: string;
  /** The text as typed. */
  value: string;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
}

/** A large decimal input between minus and plus buttons. */
export function NumberField({
  label,
  unit,
  onStep,
  hint,
  error,
  ...inputProps
}: NumberFieldProps): ReactElement {
  return (
    <Field hint={hint} error={error}>
      <View
        className={`flex-row items-center gap-2 rounded-card border bg-surface px-4 py-2.5 ${error === undefined ? 'border-border' : 'border-fail'}`}
      >
        <IconButton
          icon={Minus}
          color="accent"
          accessibilityLabel={`Decrease ${label.toLowerCase()}`}
          onPress={() => onStep(-1)}
          className={STEP_BUTTON_CLASS_NAME}
        />
        <View className="flex-1">
          <ThemedTextInput
            aria-label={label}
            accessibilityHint={unit}
            variant={inputProps.value.length > 4 ? 'title' : 'hero'}
            inputMode="decimal"
            placeholder="0"
            selectTextOnFocus
            className="min-h-16"
            style={{ textAlign: 'center', fontVariant: ['tabular-nums'] }}
            {...inputProps}
          />
          <AppText weight="semibold" color="textSecondary" className="-mt-1 text-center">
            {unit}
          </AppText>
        </View>
        <IconButton
          icon={Plus}
          color="accent"
          accessibilityLabel={`Increase ${label.toLowerCase()}`}
          onPress={() => onStep(1)}
          className={STEP_BUTTON_CLASS_NAME}
        />
      </View>
    </Field>
  );
}
