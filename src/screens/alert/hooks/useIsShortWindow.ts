import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_PX = 700;

/** Returns true when the window is short, or its text is so large that it behaves as if it were. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT_PX;
}
