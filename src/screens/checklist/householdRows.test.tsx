import { screen } from '@testing-library/react-native';

import { createFakeHouseholdBackend } from '../../../dev/fakes/fakeHouseholdClient';
import { advanceTime } from '../../../dev/testing/renderApp';
import { getRowSummary, renderChecklist } from '../../../dev/testing/renderChecklist';
import { pressButton } from '../../../dev/testing/screenActions';
import { MINUTE_MS } from '../../domain/time/durations';

function createBackend(phoneOverrides = {}) {
  const backend = createFakeHouseholdBackend();
  return { backend, memberId: backend.addPhone(phoneOverrides) };
}

describe('first carer', () => {
  test('the charging row fails and names a second phone that is unplugged', async () => {
    const { backend } = createBackend({ charging: false, battery: 0.41 });

    await renderChecklist({ backend });

    expect(getRowSummary('All phones charging')).toBe('Fix. Plug in Sam’s phone (41%)');
  });

  test('Check again passes the charging row after the second phone is plugged in', async () => {
    const { backend, memberId } = createBackend({ charging: false });
    await renderChecklist({ backend });

    backend.updatePhone(memberId, { charging: true });
    await pressButton('Check again: All phones charging');

    expect(getRowSummary('All phones charging')).toMatch(/^OK/);
  });

  test('the second carer row passes within a minute of standby starting', async () => {
    const { backend, memberId } = createBackend({ monitoringState: 'off' });
    await renderChecklist({ backend });

    backend.updatePhone(memberId, { monitoringState: 'standby' });
    await advanceTime(MINUTE_MS);

    expect(getRowSummary('Second carer')).toBe('OK. Sam’s phone will ring if you don’t answer');
  });

  test('Open household is offered for a phone that has not been seen', async () => {
    const { backend } = createBackend({ lastSeen: Date.now() - 30 * MINUTE_MS });
    const { getPathname } = await renderChecklist({ backend });

    await pressButton('Open household: All phones charging');

    expect(getPathname()).toBe('/household');
  });

  test('a notice appears when this phone has been removed', async () => {
    const { backend } = createBackend();
    await renderChecklist({ backend });

    backend.removeCurrentPhone();
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('This phone was removed from the household')).toBeOnTheScreen();
  });

  test('a hanging backend leaves only the charging row unchecked', async () => {
    await renderChecklist({ ...createBackend(), backendFault: 'hang' });

    expect(screen.getAllByText('Checking…')).toHaveLength(1);
    expect(getRowSummary('All phones charging')).toBe('Not checked yet. Checking…');
  });

  test('a failing backend makes the charging row warn', async () => {
    await renderChecklist({ ...createBackend(), backendFault: 'unavailable' });

    expect(getRowSummary('All phones charging')).toBe('Note. Can’t reach your household');
  });

  test.each([
    ['hang', 'Start night · still checking'],
    ['unavailable', 'Start night'],
  ])('the night starts with a backend fault of %s', async (backendFault, buttonName) => {
    const { getPathname } = await renderChecklist({ ...createBackend(), backendFault });

    await pressButton(buttonName);

    expect(getPathname()).toBe('/night');
  });
});

describe('second carer', () => {
  test('sees no insulin, supply or glucose row', async () => {
    await renderChecklist({ ...createBackend(), isSecondCarer: true });

    expect(getRowSummary('Volume')).toMatch(/^OK/);
    expect(screen.queryByText(/Insulin for tonight|Sensor|Readings arriving/)).toBeNull();
  });

  test('Start standby opens Standby', async () => {
    const { getPathname } = await renderChecklist({ ...createBackend(), isSecondCarer: true });

    await pressButton('Start standby');

    expect(getPathname()).toBe('/standby');
  });

  test('does not see "All clear" without a household', async () => {
    await renderChecklist({ isSecondCarer: true });

    expect(screen.getByText('1 to note')).toBeOnTheScreen();
  });

  test('is led to join a household before standby', async () => {
    const { getPathname } = await renderChecklist({ isSecondCarer: true });

    await pressButton('Join a household');

    expect(getPathname()).toBe('/household');
  });
});
