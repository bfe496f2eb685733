import * as Brightness from 'expo-brightness';
import * as KeepAwake from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createScreenService } from './screenService';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let device;
let screen;

beforeEach(() => {
  jest.resetAllMocks();
  device = { brightness: 0.7, isTagHeld: false, hasWindowFlag: false };
  Brightness.getBrightnessAsync.mockImplementation(async () => device.brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (value) => (device.brightness = value));
  // Mirrors the native modules, which set the flag only when no tag is held.
  KeepAwake.activateKeepAwakeAsync.mockImplementation(async () => {
    if (!device.isTagHeld) Object.assign(device, { isTagHeld: true, hasWindowFlag: true });
  });
  KeepAwake.deactivateKeepAwake.mockImplementation(async () => {
    Object.assign(device, { isTagHeld: false, hasWindowFlag: false });
  });
  screen = createScreenService();
});

test('never sets the brightness below 0.01', async () => {
  await screen.setBrightness(0);

  expect(device.brightness).toBe(0.01);
});

test('sets the brightness when it cannot be read', async () => {
  Brightness.getBrightnessAsync.mockRejectedValue(new Error('Brightness unavailable'));

  await screen.setBrightness(1);

  expect(device.brightness).toBe(1);
});

test('sets the keep-awake flag again after a recreated activity loses it', async () => {
  await screen.activateKeepAwake();
  device.hasWindowFlag = false;

  await screen.activateKeepAwake();

  expect(device.hasWindowFlag).toBe(true);
});

test('leaves keep-awake off when deactivation follows a pending activation', async () => {
  await Promise.all([screen.activateKeepAwake(), screen.deactivateKeepAwake()]);

  expect(device.hasWindowFlag).toBe(false);
});

if (Platform.OS === 'android') {
  test('restores the brightness by removing the window override', async () => {
    await screen.setBrightness(0.01);

    await screen.restoreBrightness();

    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'ios') {
  test('restores the brightness from before the first change', async () => {
    await screen.setBrightness(0.01);
    await screen.setBrightness(1);

    await screen.restoreBrightness();

    expect(device.brightness).toBe(0.7);
  });

  test('leaves the brightness alone when it was never changed', async () => {
    await screen.restoreBrightness();

    expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
  });

  test('saves the brightness again after a restore', async () => {
    await screen.setBrightness(0.01);
    await screen.restoreBrightness();
    device.brightness = 0.4;
    await screen.setBrightness(0.01);

    await screen.restoreBrightness();

    expect(device.brightness).toBe(0.4);
  });

  test('keeps the saved brightness when a change overlaps a restore', async () => {
    await screen.setBrightness(0.01);
    await Promise.all([screen.restoreBrightness(), screen.setBrightness(1)]);

    await screen.restoreBrightness();

    expect(device.brightness).toBe(0.7);
  });
}
