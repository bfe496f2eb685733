import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeHouseholdBackend } from '../../../dev/fakes/fakeHouseholdClient';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { renderHouseholdApp } from '../../../dev/testing/renderHouseholdApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

async function submitJoinForm(code: string, label = 'Alex’s phone') {
  await fillField('Invite code', code);
  await fillField('Name this phone', label);
  await pressButton('Join household');
}

function renderWithOtherPhone(overrides = {}) {
  const backend = createFakeHouseholdBackend();
  backend.addPhone(overrides);
  return renderHouseholdApp({ backend, isMember: true });
}

test('explains that a build without a backend has no households', async () => {
  await renderApp({ initialUrl: '/household' });
  expect(screen.getByText('Households aren’t available')).toBeOnTheScreen();
});

describe('primary carer without a household', () => {
  test('shows the invite code after creating one', async () => {
    await renderHouseholdApp();
    await pressButton('Create a household');
    await fillField('Name this phone', 'Alex’s phone');
    await pressButton('Create household');
    expect(screen.getByLabelText('Invite code K 7 M 4 R X')).toBeOnTheScreen();
  });

  test('is asked before a typed name is discarded', async () => {
    await renderHouseholdApp();
    await pressButton('Create a household');
    await fillField('Name this phone', 'Alex');
    await pressButton('Close');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('returns to the choice after discarding a typed code', async () => {
    await renderHouseholdApp();
    await pressButton('Join with a code');
    await fillField('Invite code', 'K7M');
    await pressButton('Back');
    await pressButton('Discard changes');
    expect(screen.getByRole('button', { name: 'Create a household' })).toBeOnTheScreen();
  });

  test('joins with a code typed in lower case with spaces and a hyphen', async () => {
    await renderHouseholdApp();
    await pressButton('Join with a code');
    await submitJoinForm(' k7m-4rx ');
    expect(screen.getByLabelText('Invite code K 7 M 4 R X')).toBeOnTheScreen();
  });
});

describe('second carer from Welcome', () => {
  test('is not offered creation', async () => {
    await renderHouseholdApp({ role: null });
    expect(screen.queryByRole('button', { name: 'Create a household' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Join household' })).toBeOnTheScreen();
  });

  test('gets the second role and the checklist after joining', async () => {
    const { runtime, getPathname } = await renderHouseholdApp({ role: null });
    await submitJoinForm('K7M4RX');
    expect(runtime.stores.settings.getState().profile).toEqual({ role: 'second' });
    expect(getPathname()).toBe('/');
  });

  test.each([
    ['K7M', 'Alex’s phone', 'The code has 6 letters and numbers.'],
    ['K7M4RX', '  ', 'Enter a name for this phone.'],
    ['K7M4RX', 'a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('with code %j and label %j sees %j', async (code, label, expectedMessage) => {
    await renderHouseholdApp({ role: null });
    await submitJoinForm(code, label);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['codeNotFound', 'Code not found'],
    ['householdFull', 'This household is full'],
    ['rateLimited', 'Too many tries'],
    ['unavailable', 'Can’t reach your household'],
  ] as const)('after %s sees %j and keeps the input', async (failure, expectedTitle) => {
    const { backend } = await renderHouseholdApp({ role: null });
    backend.setFault(failure);
    await submitJoinForm('K7M4RX');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4RX');
  });

  test('is asked before typed text is discarded', async () => {
    await renderHouseholdApp({ role: null });
    await fillField('Invite code', 'K7M');
    await pressButton('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('sees a failed save', async () => {
    const { services } = await renderHouseholdApp({ role: null });
    services.storage.writeFailure = 'reject';
    await submitJoinForm('K7M4RX');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    const { backend } = await renderHouseholdApp({ role: null });
    backend.setFault('hang');
    await fillField('Invite code', 'K7M4RX');
    await fillField('Name this phone', 'Alex’s phone');
    fireEvent.press(screen.getByRole('button', { name: 'Join household' }));
    await pressButton('Join household');
    expect(backend.calls).toEqual(['joinHousehold']);
  });
});

describe('member', () => {
  test('sees the battery, charging state and age of another phone', async () => {
    const lastSeen = Date.now() - 3 * MINUTE_MS;
    await renderWithOtherPhone({ charging: false, battery: 0.41, lastSeen });
    expect(screen.getByRole('button', { name: /^Sam’s phone/ })).toHaveTextContent(
      /Unplugged · seen 3 min ago.*41%/,
    );
  });

  test('sees a phone appear after it joins', async () => {
    const { backend } = await renderHouseholdApp({ isMember: true });
    backend.addPhone();
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('Sam’s phone is on standby')).toBeOnTheScreen();
  });

  test('shares the code', async () => {
    const { services } = await renderHouseholdApp({ isMember: true });
    await pressButton('Share the invite code');
    expect(services.phone.getState().sharedText).toContain('K7M4RX');
  });

  test('keeps the last-known list with its age while offline', async () => {
    const { backend } = await renderWithOtherPhone();
    backend.setFault('unavailable');
    await advanceTime(6 * MINUTE_MS);
    expect(screen.getByText('Can’t reach your household')).toBeOnTheScreen();
    expect(screen.getByText('Charging · last seen 6 min ago')).toBeOnTheScreen();
  });

  test('renames this phone', async () => {
    const { backend } = await renderHouseholdApp({ isMember: true });
    await pressButton(/^Alex’s phone/);
    await fillField('Name this phone', ' Bedside  phone ');
    await pressButton('Save');
    expect(backend.getLabels()).toEqual(['Bedside phone']);
  });

  test('keeps a typed name after declining to discard it', async () => {
    await renderHouseholdApp({ isMember: true });
    await pressButton(/^Alex’s phone/);
    await fillField('Name this phone', 'Bedside');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name this phone')).toHaveDisplayValue('Bedside');
  });

  test('removes another phone', async () => {
    const { backend } = await renderWithOtherPhone();
    await pressButton(/^Sam’s phone/);
    await pressButton('Remove from household');
    expect(backend.getLabels()).toEqual(['Alex’s phone']);
    expect(screen.getByText('Waiting for another phone')).toBeOnTheScreen();
  });

  test('sees a failed removal', async () => {
    const { backend } = await renderWithOtherPhone();
    backend.setFault('unavailable', ['removeMember']);
    await pressButton(/^Sam’s phone/);
    await pressButton('Remove from household');
    expect(screen.getByText('Can’t reach your household')).toBeOnTheScreen();
  });

  test('is told after being removed', async () => {
    const { backend } = await renderWithOtherPhone();
    backend.removeCurrentPhone();
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('This phone was removed')).toBeOnTheScreen();
  });

  test.each([
    ['Leave', ['Sam’s phone']],
    ['Stay', ['Sam’s phone', 'Alex’s phone']],
  ])('answers %j to the leave confirmation', async (answer, expectedLabels) => {
    const { backend } = await renderWithOtherPhone();
    await pressButton('Leave household');
    await pressButton(answer);
    expect(backend.getLabels()).toEqual(expectedLabels);
  });
});
