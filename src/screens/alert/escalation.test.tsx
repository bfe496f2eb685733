import { screen } from '@testing-library/react-native';

import { createFakeHouseholdBackend } from '../../../dev/fakes/fakeHouseholdClient';
import { advanceTime } from '../../../dev/testing/renderApp';
import { renderNight } from '../../../dev/testing/renderNight';
import { pressButton } from '../../../dev/testing/screenActions';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

async function renderWithSecondPhone({ valuesMgdl = [65], secondPhone = {} } = {}) {
  const backend = createFakeHouseholdBackend();
  backend.addPhone(secondPhone);
  return { ...(await renderNight({ valuesMgdl, backend })), backend };
}

test('an alert that is unacknowledged for 5 min pushes the other phone', async () => {
  const { backend } = await renderWithSecondPhone();
  await advanceTime(5 * MINUTE_MS - SECOND_MS);
  expect(backend.escalationIds).toHaveLength(0);

  await advanceTime(SECOND_MS);

  expect(backend.escalationIds).toHaveLength(1);
  expect(screen.getByText('Sent to Sam’s phone')).toBeOnTheScreen();
});

test('says that the push may not ring when no phone is on standby', async () => {
  await renderWithSecondPhone({ secondPhone: { monitoringState: 'off' } });
  await advanceTime(5 * MINUTE_MS);
  expect(screen.getByText('Sent, but it may not ring')).toBeOnTheScreen();
});

test.each([
  ['hang', 'Alerting your household…'],
  ['unavailable', 'Couldn’t alert your household'],
])('with the backend fault %j shows %j and keeps sounding', async (fault, expectedText) => {
  const { backend, services } = await renderWithSecondPhone();
  backend.setFault(fault, ['sendEscalation']);
  await advanceTime(5 * MINUTE_MS + SECOND_MS);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(services.phone.getState().toneVolume).toBe(1);
});

test('says that there is nobody to alert without a household', async () => {
  await renderNight({ valuesMgdl: [65] });
  await advanceTime(5 * MINUTE_MS);
  expect(screen.getByText('No other phone to alert')).toBeOnTheScreen();
});

test('shows a push from another phone until it is acknowledged', async () => {
  const { backend } = await renderWithSecondPhone({ valuesMgdl: [118] });
  backend.sendPush();
  await advanceTime(15 * SECOND_MS);
  expect(screen.getByRole('heading', { name: 'An alert needs you' })).toBeOnTheScreen();

  await pressButton('I’m up');
  expect(screen.queryByText('An alert needs you')).toBeNull();
});
