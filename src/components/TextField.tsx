import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from './Field';
import { Icon } from './Icon';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A unit or a button at the trailing edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClassName = isFocused ? 'border-textSecondary' : 'border-border';

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={`flex-row items-center gap-2.5 rounded-control border bg-surface px-4 ${error === undefined ? idleBorderClassName : 'border-fail'}`}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <ThemedTextInput
          aria-label={label}
          className="min-h-[50px] min-w-0 flex-1"
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
