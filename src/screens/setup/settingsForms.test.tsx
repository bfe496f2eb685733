import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { createReadingSeries } from '../../../dev/testing/readingSeries';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';

const NEW_URL = 'https://new.example.org/readings';

describe('Glucose source', () => {
  test('switches a running night to the saved source', async () => {
    const app = await renderApp();
    await app.startNight();
    act(() => router.navigate('/source'));
    await advanceTime(0);
    const readings = createReadingSeries([150, 150]);
    app.services.glucoseSource.fetchReadings = async ({ url }) =>
      url === NEW_URL ? { ok: true, readings } : { ok: false, failure: 'unreachable' };
    await fillField('Source address', NEW_URL);
    await pressButton('Test connection');

    await pressButton('Save');

    expect(app.runtime.stores.monitor.getState().readings).toEqual(readings);
  });

  test('offers no Save button after a failed test', async () => {
    const app = await renderApp({ initialUrl: '/source' });
    app.services.glucoseSource.failure = 'timeout';
    await fillField('Source address', NEW_URL);

    await pressButton('Test connection');

    expect(screen.getByText('The source took too long')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Save/ })).toBeNull();
  });

  test('keeps the kind of a Nightscout site when only the token changes', async () => {
    const source = { kind: 'nightscout', url: 'https://example.org/maya' };
    const app = await renderApp({ initialUrl: '/source', family: { source } });
    await fillField('Read token', 'new-token');
    await pressButton('Test connection');

    await pressButton('Save');

    expect(app.runtime.stores.settings.getState()).toMatchObject({
      source,
      sourceToken: 'new-token',
    });
  });
});

describe('Person and pump', () => {
  test('saves the edited details', async () => {
    const { runtime } = await renderApp({ initialUrl: '/person' });
    await fillField('Their name', 'Leo');
    await fillField('Sensor change every', '14');

    await pressButton('Save');

    expect(runtime.stores.settings.getState().profile.personName).toBe('Leo');
    expect(runtime.stores.supplies.getState().supplies.sensorDays).toBe(14);
  });

  test('refuses a reservoir below minInsulinU', async () => {
    await renderApp({ initialUrl: '/person', family: { settings: { minInsulinU: 40 } } });
    await fillField('Pump reservoir size', '30');

    await pressButton('Save');

    expect(screen.getByText(/below your bedtime minimum of 40 U/)).toBeOnTheScreen();
  });

  test('keeps the input when the save fails', async () => {
    const app = await renderApp({ initialUrl: '/person' });
    await fillField('Their name', 'Leo');
    app.services.storage.writeFailure = 'reject';

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Leo');
  });

  test('discards edits after confirmation', async () => {
    const app = await renderApp({ initialUrl: '/person' });
    await fillField('Their name', 'Leo');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(app.getPathname()).toBe('/');
    expect(app.runtime.stores.settings.getState().profile.personName).toBe('Maya');
  });
});

test('dismisses the keyboard when a sheet opens over a form', async () => {
  await renderApp({ initialUrl: '/person' });
  await fillField('Their name', 'Leo');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Back');

  expect(dismissKeyboard).toHaveBeenCalled();
});
