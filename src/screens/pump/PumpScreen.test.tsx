import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { PreviewDateTimePicker } from '../../../dev/preview/PreviewDateTimePicker';
import { createSeedDose } from '../../../dev/testing/createSeedDose';
import { createTreatment } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { SAVE_FAILED_MESSAGE } from '../../components/toast';
import { HOUR_MS } from '../../domain/time/durations';

/** The default family has a 50 U reading from 2 h ago, a 1-day-old pump and a 3-day-old sensor. */
function openPumpScreen(family = {}) {
  return renderApp({ initialUrl: '/pump', family });
}

function expectCount(text) {
  expect(screen.getByLabelText(new RegExp(`^Left now: ${text}\\.`))).toBeOnTheScreen();
}

describe('the calculation', () => {
  test.each([
    [4, '46 U. Enough. 26 U above your 20 U minimum'],
    [30, '20 U. Enough. Exactly your 20 U minimum'],
    [30.05, '19.95 U. Not enough. 0.05 U short of your 20 U minimum'],
    [65, '−15 U. Check doses. More is logged than the pump held'],
  ])('after a dose of %d U shows %s', async (amount, expectedText) => {
    await openPumpScreen({ treatments: [createSeedDose(amount)] });

    expect(screen.getByLabelText(`Left now: ${expectedText}`)).toBeOnTheScreen();
  });

  test('does not say Enough when the reading is over 12 h old', async () => {
    await openPumpScreen({ pumpReading: { insulinU: 50, ageMin: 12 * 60 + 1 } });

    expect(screen.getByLabelText(/^Left now: 50 U\. Check the pump/)).toBeOnTheScreen();
  });

  test('opens the editor of a pressed dose', async () => {
    await openPumpScreen({ treatments: [createSeedDose(4, 60), createSeedDose(2.5)] });

    await pressButton(/leaves 43\.5 U/);

    expect(screen).toHavePathnameWithParams('/treatment?id=seeded-1');
  });

  test('opens one editor for a double tap on a dose', async () => {
    const { getPathname } = await openPumpScreen({ treatments: [createSeedDose(4)] });
    const doseRow = screen.getByRole('button', { name: /leaves 46 U/ });
    act(() => {
      fireEvent.press(doseRow);
      fireEvent.press(doseRow);
    });

    await pressButton('Close');

    expect(getPathname()).toBe('/pump');
  });

  test('updates when a dose is deleted', async () => {
    const { runtime } = await openPumpScreen({ treatments: [createSeedDose(4)] });

    await act(() => runtime.stores.treatments.getState().deleteTreatment('seeded-0'));

    expectCount('50 U');
  });

  test('explains a dose that is back-dated to before the reading', async () => {
    const { runtime } = await openPumpScreen();
    const dose = createTreatment({ givenAt: Date.now() - 3 * HOUR_MS, createdAt: Date.now() });

    await act(() => runtime.stores.treatments.getState().addTreatment(dose));

    expect(screen.getByText(/before the pump reading, so not counted/)).toBeOnTheScreen();
  });

  test('sums the oldest of five doses into one line', async () => {
    await openPumpScreen({ treatments: [60, 50, 40, 30, 20].map((age) => createSeedDose(1, age)) });

    expect(screen.getByRole('button', { name: '2 earlier doses' })).toHaveTextContent(/−2 U/);
  });

  test('expands the subtotal of earlier doses', async () => {
    await openPumpScreen({ treatments: [60, 50, 40, 30, 20].map((age) => createSeedDose(1, age)) });

    await pressButton('2 earlier doses');

    expect(screen.getAllByText('Correction insulin')).toHaveLength(5);
  });
});

describe('Update from pump', () => {
  test('starts the count from a number typed with a comma', async () => {
    await openPumpScreen({ pumpReading: null });
    await pressButton('Update from pump');
    await fillField('Units in the pump', '41,5');

    await pressButton('Save reading');

    expectCount('41.5 U');
  });

  test('refuses more than the reservoir holds', async () => {
    await openPumpScreen();
    await pressButton('Update from pump');
    await fillField('Units in the pump', '415');

    await pressButton('Save reading');

    expect(screen.getByText(/The reservoir holds 200 U/)).toBeOnTheScreen();
  });

  test('dismisses the keyboard, which could cover the error', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openPumpScreen();
    await pressButton('Update from pump');
    dismissKeyboard.mockClear();

    await pressButton('Save reading');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('shows a failed save and keeps the input', async () => {
    const { services } = await openPumpScreen();
    await pressButton('Update from pump');
    await fillField('Units in the pump', '41');
    services.storage.writeFailure = 'reject';

    await pressButton('Save reading');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Units in the pump')).toHaveDisplayValue('41');
  });

  test('is undone whole after a double tap on Save', async () => {
    await openPumpScreen();
    await pressButton('Update from pump');
    await fillField('Units in the pump', '41');
    fireEvent.press(screen.getByRole('button', { name: 'Save reading' }));
    await pressButton('Save reading');

    await pressButton('Undo');

    expectCount('50 U');
  });
});

describe('a pump change', () => {
  test('defaults to a full reservoir', async () => {
    await openPumpScreen();
    await pressButton('Pump changed now');

    await pressButton('Save pump change');

    expectCount('200 U');
  });

  test('keeps the count when only the site changed', async () => {
    await openPumpScreen();
    await pressButton('Pump changed now');

    await pressButton('Site only, same insulin');

    expect(screen.getByText('3 days')).toBeOnTheScreen();
    expectCount('50 U');
  });
});

describe('change dates', () => {
  test.each([
    [228, /12 h.*left.*Due tomorrow/],
    [245, /5 h.*overdue.*Was due today/],
    [null, /No change date yet/],
  ])('a sensor aged %p h shows %p', async (sensorAgeHours, expectedText) => {
    await openPumpScreen({ sensorAgeHours });

    expect(screen.getByRole('button', { name: 'Sensor' })).toHaveTextContent(expectedText);
  });

  test('Changed now restarts the sensor interval', async () => {
    await openPumpScreen();

    await pressButton('Sensor changed now');

    expect(screen.getByText('10 days')).toBeOnTheScreen();
  });

  test('Undo restores the sensor date after a double tap on Changed now', async () => {
    await openPumpScreen();
    await pressButton('Sensor changed now');
    await pressButton('Sensor changed now');

    await pressButton('Undo');

    expect(screen.getByText('7 days')).toBeOnTheScreen();
  });

  test('an edited date moves the due date', async () => {
    await openPumpScreen();
    await pressButton(/Last sensor change/);
    await pressButton('Previous day');

    await pressButton('Save date');

    expect(screen.getByText('6 days')).toBeOnTheScreen();
  });

  test('a future time is refused with a message', async () => {
    await openPumpScreen();
    await pressButton(/Last sensor change/);
    // Android's time dialog can return a value above maximumValue.
    fireEvent(screen.UNSAFE_getByType(PreviewDateTimePicker), 'change', Date.now() + HOUR_MS);

    await pressButton('Save date');

    expect(screen.getByText(/^That time is still to come/)).toBeOnTheScreen();
    expect(screen.queryByText(SAVE_FAILED_MESSAGE)).toBeNull();
  });
});

test('asks before closing a sheet with typed units', async () => {
  await openPumpScreen();
  await pressButton('Update from pump');
  await fillField('Units in the pump', '41');

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
