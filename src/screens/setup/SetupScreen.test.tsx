import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createReading } from '../../../dev/testing/factories';
import { createReadingSeries } from '../../../dev/testing/readingSeries';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { MINUTE_MS } from '../../domain/time/durations';

const SOURCE_URL = 'https://cgm.example.org/readings';

async function openPersonStep() {
  const app = await renderApp({ family: null });
  await pressButton('Get started');
  return app;
}

async function openSourceStep() {
  const app = await openPersonStep();
  await fillField('Their name', 'Maya');
  await pressButton('Continue');
  return app;
}

async function testSource(url = SOURCE_URL, token = 'secret-token') {
  await fillField('Source address', url);
  await fillField('Read token', token);
  await pressButton('Test connection');
}

describe('Welcome', () => {
  test('leads a second carer to Household', async () => {
    const app = await renderApp({ family: null });

    await pressButton('I’m the second carer');

    expect(app.getPathname()).toBe('/household');
  });
});

describe('person step', () => {
  test('requires a name', async () => {
    await openPersonStep();

    await pressButton('Continue');

    expect(screen.getByText('Enter a name or nickname.')).toBeOnTheScreen();
  });

  test('asks before discarding typed input', async () => {
    await openPersonStep();
    await fillField('Their name', 'Maya');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('keeps the input of both steps after going back', async () => {
    await openSourceStep();
    await fillField('Source address', SOURCE_URL);

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByLabelText('Source address')).toHaveDisplayValue(SOURCE_URL);
  });
});

describe('source step', () => {
  test('shows the latest reading of a valid source, then opens Night', async () => {
    const app = await openSourceStep();
    app.services.glucoseSource.readings = createReadingSeries([120, 122, 124]);

    await testSource();
    expect(screen.getByText('124')).toBeOnTheScreen();
    await pressButton('Start watching');

    expect(app.getPathname()).toBe('/night');
  });

  test('shows "Token refused" and does not proceed when the source refuses the token', async () => {
    const app = await openSourceStep();
    app.services.glucoseSource.failure = 'tokenRefused';

    await testSource();

    expect(screen.getByText('Token refused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Start watching/ })).toBeNull();
    expect(app.getPathname()).toBe('/setup');
  });

  test('sends no request to an address that is not HTTPS', async () => {
    const app = await openSourceStep();

    await testSource('http://cgm.example.org');

    expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
    expect(app.services.glucoseSource.requestCount).toBe(0);
  });

  test.each([
    ['Connected, but no readings yet', []],
    ['Connected, but the reading is old', [-11]],
    ['Readings are dated in the future', [60, 0]],
  ])('warns "%s" for rows at minutes %j', async (warning, offsetsMin) => {
    const app = await openSourceStep();
    app.services.glucoseSource.readings = offsetsMin.map((offsetMin) =>
      createReading({ at: Date.now() + offsetMin * MINUTE_MS }),
    );

    await testSource();

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('requires a new test after the address is edited', async () => {
    await openSourceStep();
    await testSource();

    await fillField('Source address', 'https://other.example.org');

    expect(screen.getByRole('button', { name: 'Test connection' })).toBeOnTheScreen();
  });

  test('ignores a response that arrives after the address is edited', async () => {
    const app = await openSourceStep();
    const result = { ok: true, source: { kind: 'standard', url: SOURCE_URL }, readings: [] };
    app.services.glucoseSource.detectSource = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, result));
    await testSource();

    await fillField('Source address', 'https://other.example.org');
    await advanceTime(1000);

    expect(screen.getByText('Not tested yet')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  test('saves the details and the unit', async () => {
    const { runtime } = await openPersonStep();
    await fillField('Their name', 'Maya');
    await fillField('Pump reservoir size', '300');
    await pressButton('Continue');
    fireEvent.press(screen.getByRole('radio', { name: 'mmol/L' }));
    await testSource();

    await pressButton('Start watching');

    expect(runtime.stores.supplies.getState().supplies.reservoirU).toBe(300);
    expect(runtime.stores.settings.getState()).toMatchObject({
      profile: { role: 'primary', personName: 'Maya' },
      settings: { unit: 'mmol' },
    });
  });

  test('stores the token of a pasted link only in secure storage', async () => {
    const { services } = await openSourceStep();
    await testSource(`${SOURCE_URL}?token=link-token`, '');

    await pressButton('Start watching');

    expect([...services.secureStorage.items.values()]).toContain('link-token');
    expect([...services.storage.items.values()].join()).not.toContain('link-token');
  });

  test('reports a failed save and finishes on the next attempt', async () => {
    const app = await openSourceStep();
    await testSource();
    app.services.secureStorage.writeFailure = 'reject';

    await pressButton('Start watching');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    app.services.secureStorage.writeFailure = 'none';
    await pressButton('Start watching');

    expect(app.getPathname()).toBe('/night');
  });

  test('makes a second carer a primary carer', async () => {
    const services = createFakeServices();
    const firstLaunch = await renderApp({ services, family: null });
    await act(() => firstLaunch.runtime.stores.settings.getState().saveProfile({ role: 'second' }));
    firstLaunch.closeApp();
    services.glucoseSource.readings = createReadingSeries([118]);
    const app = await renderApp({ services, family: null, initialUrl: '/setup' });

    await fillField('Their name', 'Maya');
    await pressButton('Continue');
    await testSource();
    await pressButton('Start watching');

    expect(app.runtime.stores.settings.getState().profile.role).toBe('primary');
  });

  test('redirects a primary carer to the checklist', async () => {
    const app = await renderApp({ initialUrl: '/setup' });

    expect(app.getPathname()).toBe('/');
  });
});
