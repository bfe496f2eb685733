import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEMO_FEED_ID, DEMO_SOURCE_ORIGIN } from '../source/demoCredentials';
import { PREVIEW_CONFIG_KEY } from './previewKeys';

export interface PreviewConfig {
  sourceOrigin: string;
  feedId: string;
  /** Null simulates a build without a backend. */
  backendUrl: string | null;
}

const DEFAULT_CONFIG: PreviewConfig = {
  sourceOrigin: DEMO_SOURCE_ORIGIN,
  feedId: DEMO_FEED_ID,
  backendUrl: 'http://127.0.0.1:8083',
};

/** Returns the addresses of `npm run dev`, unless an end-to-end test has stored its own. */
export async function loadPreviewConfig(): Promise<PreviewConfig> {
  const text = await AsyncStorage.getItem(PREVIEW_CONFIG_KEY);
  return text === null ? DEFAULT_CONFIG : (JSON.parse(text) as PreviewConfig);
}
