import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { startOfMinute } from 'date-fns/startOfMinute';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import type { DateTimePickerProps } from '../../src/services/deviceServices';

const TIME_COLUMNS = [
  { name: 'hour', pattern: 'HH', addSteps: addHours },
  { name: 'minute', pattern: 'mm', addSteps: addMinutes },
];
const DATE_TIME_COLUMNS = [
  { name: 'day', pattern: 'EEE d MMM', addSteps: addDays },
  ...TIME_COLUMNS,
];

/** Replaces the native picker, which renders nothing in a browser or under Jest. */
export function PreviewDateTimePicker({
  mode,
  value,
  maximumValue = Infinity,
  onChange,
}: DateTimePickerProps): ReactElement {
  function selectDate(date: Date): void {
    onChange(startOfMinute(Math.min(date.getTime(), maximumValue)).getTime());
  }

  return (
    <View style={{ flexDirection: 'row', justifyContent: 'center', gap: 20 }}>
      {(mode === 'time' ? TIME_COLUMNS : DATE_TIME_COLUMNS).map(({ name, pattern, addSteps }) => (
        <View key={name} style={{ alignItems: 'center' }}>
          <IconButton
            icon={ChevronUp}
            color="textSecondary"
            accessibilityLabel={`Next ${name}`}
            onPress={() => selectDate(addSteps(value, 1))}
          />
          <AppText variant="heading" isTabular>
            {format(value, pattern)}
          </AppText>
          <IconButton
            icon={ChevronDown}
            color="textSecondary"
            accessibilityLabel={`Previous ${name}`}
            onPress={() => selectDate(addSteps(value, -1))}
          />
        </View>
      ))}
    </View>
  );
}
