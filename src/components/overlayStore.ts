import { create } from 'zustand';

interface OverlayState {
  openSheetCount: number;
  /** The y coordinate of the focused screen's footer or tab bar. Toasts appear above it. */
  contentBottomY: number;
}

/** Layout state shared between the screens and the overlays that the root layout draws over them. */
export const useOverlayStore = create<OverlayState>(() => ({
  openSheetCount: 0,
  contentBottomY: 0,
}));
