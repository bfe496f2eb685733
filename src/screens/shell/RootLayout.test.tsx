import { screen, userEvent } from '@testing-library/react-native';

import { seedFamily } from '../../../dev/demo/seedFamily';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

test('opens Welcome on a fresh install', async () => {
  const app = await renderApp({ family: null });

  expect(app.getPathname()).toBe('/welcome');
});

test('opens Night on a relaunch during a night', async () => {
  const firstLaunch = await renderApp();
  await firstLaunch.startNight();
  firstLaunch.closeApp();

  const app = await renderApp({ services: firstLaunch.services, family: null });

  expect(app.getPathname()).toBe('/night');
});

test('leads from an unknown link to the checklist', async () => {
  const app = await renderApp({ initialUrl: '/no-such-screen' });

  await userEvent.press(screen.getByRole('button', { name: 'Open Emberwatch' }));
  await advanceTime(0);

  expect(app.getPathname()).toBe('/');
});

test('reports unreadable settings', async () => {
  const services = createFakeServices();
  await seedFamily(services);
  services.storage.items.set('settings', '{"version":1,"da');

  await renderApp({ services, family: null });

  expect(screen.getByText(/The standard settings are in use/)).toBeOnTheScreen();
});
