import { useRef, type RefCallback, type RefObject } from 'react';
import { AccessibilityInfo, type ScrollView, type View } from 'react-native';

import type { CheckKey, CheckRow } from '../../../domain/checklist/checkRow';

/** Keeps the header band of the row's card, or part of the previous row, in view. */
const SCROLL_MARGIN_PX = 36;

export type RegisterRow = (key: CheckKey) => RefCallback<View>;

interface RowScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the view that wraps the whole scrolling content. */
  contentRef: RefObject<View | null>;
  registerRow: RegisterRow;
  scrollToRow: (row: CheckRow) => void;
}

export function useRowScroll(): RowScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowViewsRef = useRef(new Map<CheckKey, View | null>());

  async function scrollToOffset(offsetY: number): Promise<void> {
    const isReducedMotion = await AccessibilityInfo.isReduceMotionEnabled();
    scrollViewRef.current?.scrollTo({ y: offsetY, animated: !isReducedMotion });
  }

  return {
    scrollViewRef,
    contentRef,
    registerRow: (key) => (view) => void rowViewsRef.current.set(key, view),
    scrollToRow: ({ key, title, detail }) => {
      AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
      if (contentRef.current === null) return;
      rowViewsRef.current.get(key)?.measureLayout(contentRef.current, (_x, y) => {
        void scrollToOffset(Math.max(0, y - SCROLL_MARGIN_PX));
      });
    },
  };
}
