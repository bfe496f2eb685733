import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '../../../components/BrandMark';

/** Continues the native splash screen until the fonts and the stored data are loaded. */
export function LaunchScreen(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Emberwatch"
      className="flex-1 items-center justify-center bg-heroEnd"
    >
      <StatusBar style="light" />
      <BrandMark size={120} />
    </View>
  );
}
