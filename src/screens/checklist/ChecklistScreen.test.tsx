import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { GRANTED_PERMISSION } from '../../../dev/fakes/fakePhone';
import { createSeedDose } from '../../../dev/testing/createSeedDose';
import { createTreatment } from '../../../dev/testing/factories';
import { advanceTime } from '../../../dev/testing/renderApp';
import { getRowSummary, renderChecklist } from '../../../dev/testing/renderChecklist';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { MINUTE_MS } from '../../domain/time/durations';

const SHORT_FAMILY = {
  pumpReading: { insulinU: 22, ageMin: 122 },
  treatments: [createSeedDose(4)],
};

describe('rows', () => {
  test('the volume row fails at 0.3 and passes on refresh after the volume is raised', async () => {
    const { services } = await renderChecklist({ phone: { volume: 0.3 } });
    expect(getRowSummary('Volume')).toBe('Fix. 30%, below your 60% minimum');

    // Changes the volume without an event, so that only the refresh can read it.
    services.volume.getVolume = () => Promise.resolve(0.7);
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime(0);

    expect(getRowSummary('Volume')).toBe('OK. 70%, above your 60% minimum');
  });

  test('the sensor row warns 9.5 days into an interval of 10 days', async () => {
    await renderChecklist({ family: { sensorAgeHours: 9.5 * 24 } });

    expect(getRowSummary('Sensor')).toBe('Note. Sensor change due tomorrow, in 12 h');
  });

  test('the insulin card shows the shortfall and the calculation', async () => {
    await renderChecklist({ family: SHORT_FAMILY });

    expect(screen.getByText('2 U short')).toBeOnTheScreen();
    expect(screen.getByText('22 U today 19:40, less 4 U logged')).toBeOnTheScreen();
  });

  test('the insulin card shows "Check the pump" when the pump reading is over 12 h old', async () => {
    await renderChecklist({ family: { pumpReading: { insulinU: 50, ageMin: 13 * 60 } } });

    expect(getRowSummary('Insulin for tonight')).toMatch(/^Check the pump/);
  });
});

describe('the warning bar', () => {
  const TWO_WARNINGS = { family: { sensorAgeHours: 9.5 * 24 }, phone: { ringerMode: 'hidden' } };

  test('names a due change before a phone warning', async () => {
    await renderChecklist(TWO_WARNINGS);

    expect(
      screen.getByLabelText('Show note 1 of 2: Sensor. Sensor change due tomorrow, in 12 h'),
    ).toBeOnTheScreen();
  });

  test('names the next warning after a press', async () => {
    await renderChecklist(TWO_WARNINGS);

    await pressButton(/^Show note 1 of 2/);

    expect(screen.getByLabelText(/^Show note 2 of 2: Not on silent/)).toBeOnTheScreen();
  });

  test('returns to the first warning when another appears', async () => {
    const { services } = await renderChecklist(TWO_WARNINGS);
    await pressButton(/^Show note 1 of 2/);

    services.phone.setState({ battery: { level: 0.82, charging: null } });
    await advanceTime(0);

    expect(screen.getByLabelText(/^Show note 1 of 3: Sensor/)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test('the charging row fails when this phone is unplugged', async () => {
    const { services } = await renderChecklist();

    services.phone.setState({ battery: { level: 0.82, charging: false } });
    await advanceTime(0);

    expect(getRowSummary('All phones charging')).toBe('Fix. Plug in this phone (82%)');
  });

  test('the insulin card follows a logged dose', async () => {
    const { runtime } = await renderChecklist();
    const dose = createTreatment({ amount: 31, givenAt: Date.now() });

    await act(() => runtime.stores.treatments.getState().addTreatment(dose));

    expect(getRowSummary('Insulin for tonight')).toMatch(/^1 U short\. 19 U left/);
  });

  test('readings are refreshed after one minute', async () => {
    const { services } = await renderChecklist();

    services.glucoseSource.failure = 'tokenRefused';
    await advanceTime(MINUTE_MS);

    expect(getRowSummary('Readings arriving')).toBe('Fix. Token refused');
  });

  test('readings are refreshed on return to the foreground', async () => {
    const { services } = await renderChecklist({ phone: { isInForeground: false } });

    services.glucoseSource.failure = 'tokenRefused';
    act(() => services.phone.setState({ isInForeground: true }));
    await advanceTime(0);

    expect(getRowSummary('Readings arriving')).toBe('Fix. Token refused');
  });
});

describe('fix actions', () => {
  test('Raise volume sets minVolume', async () => {
    await renderChecklist({ phone: { volume: 0.3 } });

    await pressButton('Raise volume: Volume');

    expect(getRowSummary('Volume')).toBe('OK. 60%, at your 60% minimum');
  });

  test('Raise volume reports a rejected change', async () => {
    const { services } = await renderChecklist({ phone: { volume: 0.3 } });
    services.volume.setVolume = () => Promise.reject(new Error('setVolume rejected'));

    await pressButton('Raise volume: Volume');

    expect(screen.getByText(/Couldn’t raise the volume/)).toBeOnTheScreen();
  });

  test('Allow requests the notification permission', async () => {
    const notificationPermission = { ...GRANTED_PERMISSION, status: 'undetermined' };
    await renderChecklist({ phone: { notificationPermission } });

    await pressButton('Allow: Notifications');

    expect(getRowSummary('Notifications')).toBe('OK. Allowed');
  });

  test.each([
    [
      'Open settings: Notifications',
      'app',
      { notificationPermission: { ...GRANTED_PERMISSION, status: 'denied' } },
    ],
    ['Sound settings: Not on silent', 'sound', { ringerMode: 'silent' }],
    [
      'Battery settings: Runs in background',
      'batteryOptimization',
      { isExemptFromOptimization: false },
    ],
  ])('"%s" opens the system settings page %s', async (buttonName, expectedPage, phone) => {
    const { services } = await renderChecklist({ phone });

    await pressButton(buttonName);

    expect(services.phone.getState().openedSettingsPage).toBe(expectedPage);
  });

  test('Update from pump replaces an unknown count', async () => {
    await renderChecklist({ family: { pumpReading: null } });

    await pressButton('Update from pump: Insulin for tonight');
    await fillField('Units in the pump', '46');
    await pressButton('Save reading');

    expect(getRowSummary('Insulin for tonight')).toMatch(/^Enough\. 46 U left/);
  });

  test('Changed now on a shortfall refills the count', async () => {
    await renderChecklist({ family: SHORT_FAMILY });

    await pressButton('Changed now: Insulin for tonight');
    await pressButton('Save pump change');

    expect(getRowSummary('Insulin for tonight')).toMatch(/^Enough\. 200 U left/);
  });

  test('Changed now on an overdue sensor restarts its interval', async () => {
    await renderChecklist({ family: { sensorAgeHours: 11 * 24 } });

    await pressButton('Changed now: Sensor');

    expect(getRowSummary('Sensor')).toBe('OK. Next change in 10 days');
  });

  test('Edit source opens the source screen', async () => {
    const { getPathname } = await renderChecklist({ sourceFailure: 'tokenRefused' });

    await pressButton('Edit source: Readings arriving');

    expect(getPathname()).toBe('/source');
  });
});
