import * as Battery from 'expo-battery';
import { Platform } from 'react-native';

import { createBatteryService } from './batteryService';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
  isBatteryOptimizationEnabledAsync: jest.fn(),
  addBatteryStateListener: jest.fn(),
  addBatteryLevelListener: jest.fn(),
}));

const battery = createBatteryService();

test.each([
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', true],
  ['UNPLUGGED', false],
  ['UNKNOWN', null],
])('maps state %s to charging %s', async (stateName, expectedCharging) => {
  const batteryState = Battery.BatteryState[stateName];
  Battery.getPowerStateAsync.mockResolvedValue({ batteryLevel: 0.8, batteryState });

  expect(await battery.getStatus()).toEqual({ level: 0.8, charging: expectedCharging });
});

test('maps level -1 to null', async () => {
  Battery.getPowerStateAsync.mockResolvedValue({ batteryLevel: -1, batteryState: 0 });

  expect((await battery.getStatus()).level).toBeNull();
});

test.each([
  [true, { android: false, ios: null }],
  [false, { android: true, ios: null }],
])('maps optimization enabled %s to exemption %j', async (isEnabled, expectedByPlatform) => {
  Battery.isBatteryOptimizationEnabledAsync.mockResolvedValue(isEnabled);

  expect(await battery.isExemptFromOptimization()).toBe(expectedByPlatform[Platform.OS]);
});

test.each(['addBatteryStateListener', 'addBatteryLevelListener'])(
  'holds a subscription from %s until unsubscribed',
  (methodName) => {
    const remove = jest.fn();
    const listener = jest.fn();
    Battery.addBatteryStateListener.mockReturnValue({ remove: jest.fn() });
    Battery.addBatteryLevelListener.mockReturnValue({ remove: jest.fn() });
    Battery[methodName].mockReturnValue({ remove });

    battery.subscribe(listener)();

    expect(Battery[methodName]).toHaveBeenLastCalledWith(listener);
    expect(remove).toHaveBeenCalledTimes(1);
  },
);
