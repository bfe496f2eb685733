import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { APP_START_TIME, createReadingSeries } from '../../../dev/testing/readingSeries';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { enterCorrection, selectChoice } from '../../../dev/testing/treatmentActions';
import { MINUTE_MS } from '../../domain/time/durations';

function getTreatments(app: Awaited<ReturnType<typeof renderApp>>) {
  return app.runtime.stores.treatments.getState().treatments;
}

describe('logging', () => {
  test('logs 15 g of fast carbs from Night in three taps', async () => {
    const app = await renderApp();
    await app.startNight();

    await pressButton('Log treatment');
    await selectChoice('15 g');
    await pressButton('Save');

    expect(getTreatments(app)).toMatchObject([{ type: 'fastCarbs', amount: 15, unit: 'g' }]);
    expect(app.getPathname()).toBe('/night');
  });

  test('dates "Now" at the moment of saving', async () => {
    const app = await renderApp();
    await enterCorrection('2');

    await advanceTime(2 * MINUTE_MS);
    await pressButton('Save');

    expect(getTreatments(app)).toMatchObject([{ givenAt: APP_START_TIME + 2 * MINUTE_MS }]);
  });

  test('stores a picked time', async () => {
    const app = await renderApp();
    await enterCorrection('2');

    await selectChoice('Earlier…');
    await pressButton('Previous hour');
    await pressButton('Save');

    expect(getTreatments(app)).toMatchObject([{ givenAt: APP_START_TIME - 60 * MINUTE_MS }]);
  });

  test('stores one treatment for a double tap on Save', async () => {
    const app = await renderApp();
    await enterCorrection('4');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(getTreatments(app)).toHaveLength(1);
  });

  test('reports an unknown id', async () => {
    await renderApp({ initialUrl: '/treatment?id=unknown' });

    expect(screen.getByText('That treatment isn’t here')).toBeOnTheScreen();
  });
});

describe('typed input', () => {
  test('accepts a decimal comma and surrounding spaces', async () => {
    const app = await renderApp();
    await enterCorrection(' 4,5 ');

    await pressButton('Save');

    expect(getTreatments(app)).toMatchObject([{ amount: 4.5, unit: 'U' }]);
  });

  test('refuses a malformed amount with a message', async () => {
    const app = await renderApp();
    await enterCorrection('4u5');

    await pressButton('Save');

    expect(screen.getByText('Enter a number, such as 4 or 4.5.')).toBeOnTheScreen();
    expect(getTreatments(app)).toEqual([]);
  });

  test.each([
    ['the type', ['Correction insulin']],
    ['the unit of type other', ['Other', 'Insulin (U)']],
  ])('clears 15 g when %s changes to insulin', async (_field, choices) => {
    await renderApp({ initialUrl: '/treatment' });
    await selectChoice('15 g');

    for (const choice of choices) await selectChoice(choice);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });
});

describe('insulin', () => {
  test('previews the count before and after', async () => {
    await renderApp();

    await enterCorrection('1.5');

    expect(screen.getByLabelText(/^Insulin left: 50 U, 48.5 U after saving/)).toBeOnTheScreen();
  });

  test('says that a dose dated before the pump reading is not counted', async () => {
    await renderApp({ family: { pumpReading: { insulinU: 50, ageMin: 10 } } });
    await enterCorrection('4');

    await selectChoice('15 min ago');

    expect(screen.getByLabelText(/^Insulin left: 50 U\. Given before the pump/)).toBeOnTheScreen();
  });

  test.each([
    ['16', /That’s a large dose/],
    ['55', /more than the pump had left, and takes the count to −5 U/],
  ])('asks before it stores %s U', async (amountText, expectedMessage) => {
    const app = await renderApp();
    await enterCorrection(amountText);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getTreatments(app)).toEqual([]);
  });

  test('stores a large dose once it is confirmed', async () => {
    const app = await renderApp();
    await enterCorrection('16');
    await pressButton('Save');

    await pressButton('Yes, save 16 U');

    expect(getTreatments(app)).toMatchObject([{ amount: 16 }]);
  });
});

describe('unsaved input', () => {
  async function failToSave() {
    const app = await renderApp();
    await enterCorrection('4');
    app.services.storage.writeFailure = 'reject';
    await pressButton('Save');
    return app;
  }

  test('stays in the form with a message when the save fails', async () => {
    await failToSave();

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4');
  });

  test('is stored by a retry after a failed save', async () => {
    const app = await failToSave();
    app.services.storage.writeFailure = 'none';

    await pressButton('Save');

    expect(getTreatments(app)).toMatchObject([{ amount: 4 }]);
  });

  test('survives an alert and its snooze', async () => {
    const app = await renderApp();
    await app.startNight();
    await enterCorrection('1.');
    await fillField('Note', 'After piz');

    await advanceTime(MINUTE_MS / 2);
    app.services.glucoseSource.readings = createReadingSeries([64]);
    await advanceTime(MINUTE_MS);
    await pressButton('Snooze 15 min');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After piz');
  });

  test('prompts on Close', async () => {
    await renderApp();
    await enterCorrection('4');

    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('prompts on the back button', async () => {
      await renderApp();
      await enterCorrection('4');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    });
  }

  test('does not prompt when the form is untouched', async () => {
    const app = await renderApp();
    await pressButton('Log treatment');

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });
});
