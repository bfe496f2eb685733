import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { SystemService, SystemSettingsPage } from '../services/deviceServices';

const ANDROID_INTENT_BY_PAGE = {
  sound: 'android.settings.SOUND_SETTINGS',
  batteryOptimization: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

/** iOS has a public link only to the app's own settings page, so every page opens that one. */
function openSettings(page: SystemSettingsPage): Promise<void> {
  if (Platform.OS !== 'android' || page === 'app') return Linking.openSettings();
  return Linking.sendIntent(ANDROID_INTENT_BY_PAGE[page]);
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function createSystemService(): SystemService {
  return { openSettings, shareText };
}
