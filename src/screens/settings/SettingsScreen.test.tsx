import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';

async function editSetting(title: string, text: string) {
  await pressButton(new RegExp(`^${title}\\b`));
  await fillField(`${title} value`, text);
  await pressButton('Save');
}

const renderSettings = (options = {}) => renderApp({ initialUrl: '/settings', ...options });

test('shows a saved threshold in its row', async () => {
  await renderSettings();

  await editSetting('High', '220');

  expect(screen.getByText('220 mg/dL')).toBeOnTheScreen();
});

test('shows the allowed range in mmol/L for an invalid threshold', async () => {
  await renderSettings({ family: { settings: { unit: 'mmol' } } });

  await editSetting('Urgent low', '4,2');

  expect(
    screen.getByText('Enter 2.2 to 3.8 mmol/L. It must stay below Low (3.9).'),
  ).toBeOnTheScreen();
});

test('keeps the typed value when the save fails', async () => {
  const { services } = await renderSettings();
  services.storage.writeFailure = 'reject';

  await editSetting('High', '220');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('220')).toBeOnTheScreen();
});

describe('closing an editor with a typed value', () => {
  async function closeDirtyEditor() {
    await renderSettings();
    await pressButton(/^High\b/);
    await fillField('High value', '220');
    await pressButton('Close');
  }

  test('keeps the value after "Keep editing"', async () => {
    await closeDirtyEditor();

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('220')).toBeOnTheScreen();
  });

  test('discards the value after "Leave"', async () => {
    await closeDirtyEditor();

    await pressButton('Discard changes');

    expect(screen.getByText('250 mg/dL')).toBeOnTheScreen();
  });
});

test('displays the thresholds in the selected unit', async () => {
  await renderSettings();

  await userEvent.press(screen.getByRole('radio', { name: 'mmol/L' }));
  await advanceTime(0);

  expect(screen.getByText('13.9 mmol/L')).toBeOnTheScreen();
});

test('stores a toggled switch', async () => {
  const { runtime } = await renderSettings();

  await userEvent.press(screen.getByRole('switch', { name: /^Smart snooze/ }));
  await advanceTime(0);

  expect(runtime.stores.settings.getState().settings.smartSnooze).toBe(false);
});

test('saves a quiet hours start from the time picker', async () => {
  await renderSettings();
  await pressButton(/^Quiet hours/);
  await pressButton('From: 22:00');
  await pressButton('Next hour');

  await pressButton('Save');

  expect(screen.getByText('23:00 to 07:00')).toBeOnTheScreen();
});

test('turns quiet hours off', async () => {
  await renderSettings();
  await pressButton(/^Quiet hours/);

  await pressButton('Turn off');

  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('applies a raised low threshold to the running night', async () => {
  const app = await renderSettings();
  await app.startNight();
  act(() => router.navigate('/settings'));

  await editSetting('Low', '120');

  expect(app.services.phone.getState().brightness).toBe(1);
});

test('plays the ramp for "Try an alert"', async () => {
  const { services } = await renderSettings();

  await pressButton(/^Try an alert/);
  await advanceTime(91_000);

  expect(services.phone.getState().toneVolume).toBeCloseTo(0.55, 1);
});
