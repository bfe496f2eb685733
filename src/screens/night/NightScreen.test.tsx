import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createReading } from '../../../dev/testing/factories';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { pressAndroidBackButton, renderNight } from '../../../dev/testing/renderNight';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

const DOSE = { type: 'correctionInsulin', amount: 2.5, unit: 'U' } as const;

describe('reading', () => {
  test('shows the value, trend and age', async () => {
    await renderNight();
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('118')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Steady' })).toBeOnTheScreen();
    expect(screen.getByText('mg/dL · 2 min ago')).toBeOnTheScreen();
  });

  test.each([
    ['mgdl', '150 in 20 min'],
    ['mmol', '8.3 in 20 min'],
  ])('shows the forecast in %s', async (unit, expectedText) => {
    await renderNight({ valuesMgdl: [115, 120, 125, 130], family: { settings: { unit } } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('marks a reading over 10 min old in grey and in words', async () => {
    await renderNight();
    await advanceTime(11 * MINUTE_MS);
    expect(screen.getByText('118')).toHaveStyle({ color: '#6E6E6E' });
    expect(screen.getByText('Old reading · 11 min ago')).toBeOnTheScreen();
  });

  test('hides the forecast of a reading over 10 min old', async () => {
    await renderNight();
    await advanceTime(11 * MINUTE_MS);
    expect(screen.queryByText('118 in 20 min')).toBeNull();
  });

  test('says that it is waiting before the first reading', async () => {
    await renderNight({ valuesMgdl: [] });
    expect(screen.getByText('Waiting for the first reading')).toBeOnTheScreen();
  });

  test('describes the chart to screen readers', async () => {
    await renderNight({ valuesMgdl: [104, 131, 120, 120, 120, 120] });
    const name = 'Last two hours: lowest 104 mg/dL, highest 131 mg/dL';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('treatments', () => {
  test('shows "42 min ago" 42 min after 15 g of fast carbs are logged', async () => {
    const { sendReading } = await renderNight();
    await pressButton('Log treatment');
    await fillField('Amount', '15');
    await pressButton('Save');

    for (let elapsedMin = 0; elapsedMin < 42; elapsedMin += 6) {
      await advanceTime(6 * MINUTE_MS);
      await sendReading(118);
    }

    expect(screen.getByText('carbs 15 g · 42 min ago')).toBeOnTheScreen();
  });

  test('removes a treatment when it becomes over 8 hours old', async () => {
    await renderNight({ family: { treatments: [{ ...DOSE, ageMin: 479 }] } });
    expect(screen.getByText('insulin 2.5 U · 7 h 59 min ago')).toBeOnTheScreen();
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('No treatments in the last 8 hours')).toBeOnTheScreen();
  });

  test('shows the insulin left on the newest dose only', async () => {
    const treatments = [30, 60].map((ageMin) => ({ ...DOSE, ageMin }));
    await renderNight({ family: { treatments } });
    const row = screen.getByRole('button', { name: /left in the pump/ });
    expect(row).toHaveTextContent('insulin 2.5 U · 30 min ago45 U left in the pump');
  });

  test('opens the editor of a pressed treatment', async () => {
    await renderNight({ family: { treatments: [{ ...DOSE, ageMin: 30 }] } });
    await pressButton(/^insulin 2.5 U/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2.5');
  });
});

describe('notices', () => {
  test('leads to the checklist when it has not been run', async () => {
    const { getPathname } = await renderNight();
    await pressButton('Run it');
    expect(getPathname()).toBe('/');
  });

  test('says when the source is unreachable', async () => {
    const { services } = await renderNight();
    services.glucoseSource.failure = 'unreachable';
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Can’t reach the glucose source')).toBeOnTheScreen();
  });

  test('leads to the source form when the token is refused', async () => {
    const { services, getPathname } = await renderNight();
    services.glucoseSource.failure = 'tokenRefused';
    await advanceTime(MINUTE_MS);
    await pressButton('Fix source');
    expect(getPathname()).toBe('/source');
  });

  test('says when readings are dated in the future', async () => {
    const { services } = await renderNight();
    services.glucoseSource.readings.unshift(createReading({ at: Date.now() + HOUR_MS }));
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Some readings are dated in the future')).toBeOnTheScreen();
  });

  test('says when quiet hours delay a high alert', async () => {
    const settings = { quietStartMinuteOfDay: 21 * 60 };
    await renderNight({ valuesMgdl: [240, 260], family: { settings } });
    expect(screen.getByText('Above 250 mg/dL')).toBeOnTheScreen();
  });

  test('says when this phone is unplugged', async () => {
    const { services } = await renderNight();
    act(() => services.phone.setState({ battery: { level: 0.4, charging: false } }));
    await advanceTime(0);
    expect(screen.getByText('This phone is unplugged')).toBeOnTheScreen();
  });

  test('says when the night could not be saved', async () => {
    const { services } = await renderNight();
    services.storage.writeFailure = 'reject';
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Tonight couldn’t be saved')).toBeOnTheScreen();
  });

  test('shows a monitoring gap until it is dismissed', async () => {
    const { services } = await renderNight();
    act(() => services.phone.setState({ clockOffsetMs: 8 * MINUTE_MS }));
    await advanceTime(2 * MINUTE_MS);
    await pressButton('Dismiss: Alarms were off for 8 min');
    expect(screen.queryByText(/^Alarms were off/)).toBeNull();
  });
});

describe('ending the night', () => {
  test.each([
    ['End night', 'off'],
    ['Keep watching', 'monitoring'],
  ])('answering %j to the confirmation leaves the mode %s', async (answer, expectedMode) => {
    const { runtime } = await renderNight();
    await pressButton('End night');
    await pressButton(answer);
    expect(runtime.stores.monitor.getState().mode).toBe(expectedMode);
  });

  test('warns in the confirmation that a snoozed alert has not cleared', async () => {
    await renderNight({ valuesMgdl: [65] });
    await pressButton('Snooze 15 min');
    await pressButton('End night');
    expect(screen.getByText(/^The Low alert hasn’t cleared/)).toBeOnTheScreen();
  });

  test('the back button neither leaves Night nor closes the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const { getPathname } = await renderNight();
    await pressAndroidBackButton();
    expect(getPathname()).toBe('/night');
    expect(exitApp).not.toHaveBeenCalled();
  });
});

test('a quiet night renders only when the displayed minute changes', async () => {
  const onRender = jest.fn();
  const { startNight, services } = await renderApp({ onRender });
  // Starting at 30 s past the minute puts a poll between two changes of the minute.
  await advanceTime(30 * SECOND_MS);
  await startNight();
  await advanceTime(31 * SECOND_MS);
  onRender.mockClear();
  services.glucoseSource.requestCount = 0;

  await advanceTime(58 * SECOND_MS);
  expect(services.glucoseSource.requestCount).toBe(1);
  expect(onRender).not.toHaveBeenCalled();

  await advanceTime(SECOND_MS);
  expect(onRender).toHaveBeenCalledTimes(1);
});
