import { memo, use, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppRoot } from '../../src/AppRoot';
import { ControlPanel } from '../panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { startPreview } from './startPreview';

const MIN_PANEL_WINDOW_WIDTH = 820;

const previewPromise = startPreview();

// A re-render of ExpoRoot resets the route, and each window resize would cause one.
const MemoizedAppRoot = memo(AppRoot);

/** Shows the app alone at phone width, and in a frame beside the control panel otherwise. */
export function PreviewRoot(): ReactElement {
  const preview = use(previewPromise);
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;

  return (
    <View style={isWide ? styles.wideWindow : styles.narrowWindow}>
      <PhoneFrame preview={preview} isVisible={isWide}>
        <MemoizedAppRoot runtime={preview.runtime} />
      </PhoneFrame>
      {isWide && <ControlPanel preview={preview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  narrowWindow: { flex: 1 },
  wideWindow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#262124',
  },
});
