import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Preview } from './startPreview';

/** The dimming overlay's opacity at brightness 0. It leaves the night screen legible on a monitor. */
const MAX_OVERLAY_OPACITY = 0.3;
const BEZEL_WIDTH = 10;

interface PhoneFrameProps {
  preview: Preview;
  /** When false the app fills the window. The tree is the same, so a resize keeps its state. */
  isVisible: boolean;
  children: ReactNode;
}

/** Draws a 390 x 844 phone, dimmed to the brightness that the app has set. */
export function PhoneFrame({ preview, isVisible, children }: PhoneFrameProps): ReactElement {
  const brightness = useStore(preview.phone, (state) => state.brightness ?? 1);
  return (
    <View style={isVisible ? styles.frame : styles.window}>
      {children}
      {isVisible && (
        <View
          style={[styles.dimmingOverlay, { opacity: (1 - brightness) * MAX_OVERLAY_OPACITY }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  frame: {
    width: 390 + 2 * BEZEL_WIDTH,
    height: '100%',
    maxHeight: 844 + 2 * BEZEL_WIDTH,
    borderWidth: BEZEL_WIDTH,
    borderRadius: 32,
    borderColor: '#4A4246',
    overflow: 'hidden',
  },
  dimmingOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: '#000000',
    pointerEvents: 'none',
  },
});
