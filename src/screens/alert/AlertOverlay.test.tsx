import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { pressAndroidBackButton, renderNight } from '../../../dev/testing/renderNight';
import { fillField, pressButton } from '../../../dev/testing/screenActions';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';
import { THEME_COLORS } from '../../theme/colors';

const LOW = { valuesMgdl: [65] };

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Returns whether the flash is lit in each half of the next two seconds. */
async function sampleFlash(title) {
  const samples = [];
  for (let index = 0; index < 4; index += 1) {
    samples.push(getHeading(title).props.style.some(isFlashTextStyle));
    await advanceTime(SECOND_MS / 2);
  }
  return samples;
}

function isFlashTextStyle(style) {
  return style?.color === THEME_COLORS.alertFlash.text;
}

describe('firing', () => {
  test('110, 100, 90, 82 fires a predicted low that flashes without sound for rampSec', async () => {
    const { services } = await renderNight({ valuesMgdl: [110, 100, 90, 82] });

    expect(await sampleFlash('Predicted low')).toEqual([true, false, true, false]);
    await advanceTime(57 * SECOND_MS);
    expect(services.phone.getState()).toMatchObject({ brightness: 1, toneVolume: null });
    await advanceTime(SECOND_MS);
    expect(services.phone.getState().toneVolume).toBe(0.1);
  });

  test('20 min without a reading fires a Stale data alert', async () => {
    await renderNight();
    await advanceTime(20 * MINUTE_MS - SECOND_MS);
    expect(screen.queryByText('Stale data')).toBeNull();
    await advanceTime(SECOND_MS);
    expect(getHeading('Stale data')).toBeOnTheScreen();
  });

  test('a stale alert gives the last value in the past tense only', async () => {
    await renderNight({ family: { settings: { staleMin: 10 } } });
    await advanceTime(10 * MINUTE_MS);
    expect(screen.getByText(/^It was 118 mg\/dL then/)).toBeOnTheScreen();
    expect(screen.queryByText('118')).toBeNull();
  });

  test.each([
    [65, 'Low', '65'],
    [39, 'Urgent low', 'LOW'],
    [280, 'High', '280'],
  ])('a reading of %i shows %j with the value %j', async (mgdl, title, value) => {
    await renderNight({ valuesMgdl: [mgdl] });
    expect(getHeading(title)).toBeOnTheScreen();
    expect(screen.getByText(value)).toBeOnTheScreen();
  });

  test('counts down to the sound', async () => {
    await renderNight(LOW);
    await advanceTime(37 * SECOND_MS);
    expect(screen.getByText('Sound starts in 23 s')).toBeOnTheScreen();
  });

  test('says when the tone cannot play', async () => {
    const { services } = await renderNight(LOW);
    services.audio.playTone = () => Promise.reject(new Error('playback rejected'));
    await advanceTime(65 * SECOND_MS);
    expect(screen.getByText('The alarm may not be audible')).toBeOnTheScreen();
  });

  test('announces the reason and the reading', async () => {
    await renderNight(LOW);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Low. Glucose is 65 mg/dL.',
    );
  });

  test('dismisses the keyboard', async () => {
    const { sendReading } = await renderNight();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await sendReading(65);
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('the back button has no effect on the alert or the screen beneath it', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const { sendReading, getPathname } = await renderNight();
    await pressButton('Log treatment');
    await sendReading(65);
    await pressAndroidBackButton();
    expect(getHeading('Low')).toBeOnTheScreen();
    expect(getPathname()).toBe('/treatment');
    expect(exitApp).not.toHaveBeenCalled();
  });
});

describe('flash', () => {
  test('runs for an urgent low, which has no silent stage', async () => {
    await renderNight({ valuesMgdl: [50] });
    expect(await sampleFlash('Urgent low')).toEqual([true, false, true, false]);
  });

  test('ends after rampSec', async () => {
    await renderNight(LOW);
    await advanceTime(MINUTE_MS);
    expect(await sampleFlash('Low')).toEqual([false, false, false, false]);
  });

  test('is steady when flashOn is false', async () => {
    await renderNight({ ...LOW, family: { settings: { flashOn: false } } });
    expect(await sampleFlash('Low')).toEqual([true, true, true, true]);
  });

  test('is steady with reduced motion', async () => {
    const { sendReading } = await renderNight();
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    await sendReading(65);
    expect(await sampleFlash('Low')).toEqual([true, true, true, true]);
  });
});

describe('snooze', () => {
  test('stops the sound, and the banner shows 15 min remaining', async () => {
    const { services } = await renderNight(LOW);
    await advanceTime(2 * MINUTE_MS);
    expect(services.phone.getState().toneVolume).toBe(1);

    await pressButton('Snooze 15 min');

    expect(services.phone.getState().toneVolume).toBeNull();
    expect(screen.getByText('Low snoozed · 15 min remaining')).toBeOnTheScreen();
  });

  test('dims the screen again', async () => {
    const { services } = await renderNight(LOW);
    await pressButton('Snooze 15 min');
    expect(services.phone.getState().brightness).toBe(0.01);
  });

  test('is overridden at once by a reading of 50', async () => {
    const { services, sendReading } = await renderNight(LOW);
    await pressButton('Snooze 15 min');
    await advanceTime(5 * MINUTE_MS);

    await sendReading(50);

    expect(getHeading('Urgent low')).toBeOnTheScreen();
    expect(services.phone.getState().toneVolume).toBe(0.1);
  });

  test('counts down from the chosen length', async () => {
    await renderNight(LOW);
    await pressButton('Snooze for…');
    await pressButton('Snooze for 30 min');
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Low snoozed · 29 min remaining')).toBeOnTheScreen();
  });

  test('offers at most 15 min for an urgent low', async () => {
    await renderNight({ valuesMgdl: [50] });
    await pressButton('Snooze for…');
    const lengths = screen.getAllByText(/^\d+ min$/).map(({ children }) => children.join(''));
    expect(lengths).toEqual(['5 min', '10 min', '15 min']);
  });

  test('is described as smart when a low is rising after carbs', async () => {
    const treatments = [{ type: 'fastCarbs', amount: 15, unit: 'g', ageMin: 9 }];
    await renderNight({ valuesMgdl: [56, 58, 68], family: { treatments } });
    expect(screen.getByText('Smart snooze · 15 min remaining')).toBeOnTheScreen();
  });

  test('leads from a tab back to Night', async () => {
    const { sendReading, getPathname } = await renderNight();
    await pressButton('Checklist');
    await sendReading(65);
    await pressButton('Snooze 15 min');
    expect(getPathname()).toBe('/night');
  });

  test('keeps a half-typed form', async () => {
    const { sendReading } = await renderNight();
    await pressButton('Log treatment');
    await fillField('Note', 'Apple ju');
    await sendReading(65);
    await pressButton('Snooze 15 min');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Apple ju');
  });

  test('stays on a tab whose sheet is open', async () => {
    const { sendReading, getPathname } = await renderNight();
    act(() => router.navigate('/pump'));
    await pressButton('Update from pump');
    await sendReading(65);
    await pressButton('Snooze 15 min');
    expect(getPathname()).toBe('/pump');
  });
});

describe('tap guard', () => {
  const queryTapGuard = () => screen.queryByTestId('tap-guard', { includeHiddenElements: true });

  test('covers a new alert for under a second', async () => {
    await renderNight(LOW);
    expect(queryTapGuard()).not.toBeNull();
    await advanceTime(SECOND_MS);
    expect(queryTapGuard()).toBeNull();
  });

  test('covers Night for under a second after a snooze', async () => {
    await renderNight(LOW);
    await advanceTime(SECOND_MS);
    await pressButton('Snooze 15 min');
    expect(queryTapGuard()).not.toBeNull();
    await advanceTime(SECOND_MS);
    expect(queryTapGuard()).toBeNull();
  });
});

test('the preview is marked as not real until it is stopped', async () => {
  const { runtime } = await renderApp();
  act(() => runtime.monitor.startPreview());
  expect(screen.getByText('Not a real alert')).toBeOnTheScreen();
  await pressButton('Stop test');
  expect(screen.queryByText('Not a real alert')).toBeNull();
});
