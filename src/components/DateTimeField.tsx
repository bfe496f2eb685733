import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useIsRinging } from '../hooks/useIsRinging';
import { useRuntime } from '../hooks/useRuntime';
import type { DateTimePickerProps } from '../services/deviceServices';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon } from './Icon';

interface DateTimeFieldProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'maximumValue' | 'onChange'
> {
  label: string;
  /** `value`, formatted for display. */
  valueText: string;
  hint?: string;
  error?: string;
  isInitiallyOpen?: boolean;
}

/** Shows a date or time, and opens the phone's picker when pressed. */
export function DateTimeField({
  label,
  valueText,
  hint,
  error,
  isInitiallyOpen = false,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useRuntime().services;
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  // Android's picker is a native dialog, which would cover the alert overlay.
  const isRinging = useIsRinging();

  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className={`min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-surface px-4 py-2 active:opacity-70 ${error === undefined ? 'border-border' : 'border-fail'}`}
      >
        <Icon icon={CalendarClock} color="textSecondary" />
        <AppText isTabular className="flex-1">
          {valueText}
        </AppText>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="textSecondary" />
      </Pressable>
      {isOpen && !isRinging && (
        <DateTimePicker
          {...pickerProps}
          isDark={isDark}
          textColor={colors.text}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
