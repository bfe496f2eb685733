import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { createSystemService } from './systemService';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const system = createSystemService();

beforeEach(() => jest.clearAllMocks());

test.each(Platform.OS === 'ios' ? ['app', 'sound', 'batteryOptimization'] : ['app'])(
  'opens the app settings for page %s',
  async (page) => {
    await system.openSettings(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

if (Platform.OS === 'android') {
  test.each([
    ['sound', 'android.settings.SOUND_SETTINGS'],
    ['batteryOptimization', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
  ])('opens page %s with intent %s', async (page, expectedIntent) => {
    await system.openSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedIntent);
  });
}

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await system.shareText('K7M2QX');

  expect(share).toHaveBeenCalledWith({ message: 'K7M2QX' });
});
