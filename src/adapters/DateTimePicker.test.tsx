import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const NOW = Date.parse('2027-01-11T21:00:30Z');
const SELECTED_DATE = new Date('2027-01-10T19:40:30.500Z');
const SELECTED_MINUTE = Date.parse('2027-01-10T19:40:00Z');

const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(overrides) {
  const props = { mode: 'datetime', value: NOW, maximumValue: NOW, onChange, onClose };
  return <DateTimePicker isDark textColor="#D23F33" {...props} {...overrides} />;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  const getSpinnerProps = () => NativeDateTimePicker.mock.lastCall[0];

  test('renders an inline spinner with the theme and the maximum', () => {
    render(createPicker());

    expect(getSpinnerProps()).toMatchObject({
      display: 'spinner',
      mode: 'datetime',
      maximumDate: new Date(NOW),
      themeVariant: 'dark',
      textColor: '#D23F33',
    });
  });

  test('reports a selection without seconds', () => {
    render(createPicker());

    getSpinnerProps().onValueChange({}, SELECTED_DATE);

    expect(onChange.mock.calls).toEqual([[SELECTED_MINUTE]]);
  });
}

if (Platform.OS === 'android') {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the date dialog first in datetime mode', () => {
    render(createPicker());

    expect(getDialog()).toMatchObject({ mode: 'date', maximumDate: new Date(NOW) });
  });

  test('opens the time dialog on the selected date', () => {
    render(createPicker());

    getDialog().onValueChange({}, SELECTED_DATE);

    expect(getDialog()).toMatchObject({ mode: 'time', value: SELECTED_DATE });
  });

  test('reports the selected time without seconds, then closes', () => {
    render(createPicker({ mode: 'time' }));

    getDialog().onValueChange({}, SELECTED_DATE);

    expect(onChange.mock.calls).toEqual([[SELECTED_MINUTE]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when the time dialog is cancelled', () => {
    render(createPicker());
    getDialog().onValueChange({}, SELECTED_DATE);

    getDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when props change', () => {
    const { rerender } = render(createPicker());

    rerender(createPicker({ value: NOW + 1000, maximumValue: NOW + 1000, onChange: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports to the onChange of the latest render', () => {
    const latestOnChange = jest.fn();
    const { rerender } = render(createPicker({ mode: 'time' }));
    rerender(createPicker({ mode: 'time', onChange: latestOnChange }));

    getDialog().onValueChange({}, SELECTED_DATE);

    expect(latestOnChange).toHaveBeenCalledWith(SELECTED_MINUTE);
  });

  test('dismisses the open dialog on unmount', () => {
    const { unmount } = render(createPicker());
    getDialog().onValueChange({}, SELECTED_DATE);

    unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
  });

  test('ignores a dialog result that arrives after unmount', () => {
    render(createPicker()).unmount();

    getDialog().onDismiss();

    expect(onClose).not.toHaveBeenCalled();
  });
}
