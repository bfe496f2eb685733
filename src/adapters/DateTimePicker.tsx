import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/deviceServices';

function createOptionalDate(at: number | undefined): Date | undefined {
  return at === undefined ? undefined : new Date(at);
}

function IosSpinner(props: DateTimePickerProps): ReactNode {
  const { mode, value, maximumValue, onChange, isDark, textColor } = props;
  return (
    <NativeDateTimePicker
      display="spinner"
      mode={mode}
      value={new Date(value)}
      maximumDate={createOptionalDate(maximumValue)}
      themeVariant={isDark ? 'dark' : 'light'}
      textColor={textColor}
      onValueChange={(_event, date) => onChange(startOfMinute(date).getTime())}
    />
  );
}

/**
 * Opens the dialogs once, on mount. The library's component reopens its dialog whenever a callback
 * prop changes, which discards the selection in progress.
 * The time dialog has no maximum, so the form must still validate the result against maximumValue.
 */
function AndroidDialogs(props: DateTimePickerProps): ReactNode {
  const { mode, value, maximumValue, onChange, onClose } = props;
  const closePicker = useEffectEvent(() => onClose());
  const selectDate = useEffectEvent((date: Date) => {
    onChange(startOfMinute(date).getTime());
    onClose();
  });
  const getInitialProps = useEffectEvent(() => ({ mode, value, maximumValue }));

  useEffect(() => {
    const initialProps = getInitialProps();
    let openDialogMode: 'date' | 'time' | null = null;

    function openDialog(dialogMode: 'date' | 'time', date: Date): void {
      // The dismissal on unmount also reports a result, which must not reach the callbacks.
      function handleResult(selectedDate: Date | null): void {
        if (openDialogMode === null) return;
        openDialogMode = null;
        if (selectedDate === null) closePicker();
        else if (dialogMode === 'date') openDialog('time', selectedDate);
        else selectDate(selectedDate);
      }

      openDialogMode = dialogMode;
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: date,
        maximumDate: createOptionalDate(initialProps.maximumValue),
        onValueChange: (_event, selectedDate) => handleResult(selectedDate),
        onDismiss: () => handleResult(null),
        onError: () => handleResult(null),
      });
    }

    openDialog(initialProps.mode === 'datetime' ? 'date' : 'time', new Date(initialProps.value));
    return () => {
      const dialogMode = openDialogMode;
      openDialogMode = null;
      if (dialogMode !== null) void DateTimePickerAndroid.dismiss(dialogMode);
    };
  }, []);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosSpinner : AndroidDialogs;
