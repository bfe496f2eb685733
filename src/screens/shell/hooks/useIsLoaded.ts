import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { FONT_ASSETS } from '../../../theme/fonts';

/** Returns true once the stored data is loaded and the fonts have loaded or failed. */
export function useIsLoaded(): boolean {
  const { loaded } = useRuntime();
  const [isRuntimeLoaded, setIsRuntimeLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void loaded.then(() => setIsRuntimeLoaded(true));
  }, [loaded]);

  return isRuntimeLoaded && (areFontsLoaded || fontError !== null);
}
