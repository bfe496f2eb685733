import { Portal } from '@rn-primitives/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useOverlayStore } from './overlayStore';
import { hideToast } from './toast';

const ANIMATION_DURATION_MS = 220;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Mounted only while the sheet is open. Usually a component that renders a SheetBody. */
  children: ReactNode;
}

/**
 * A bottom sheet. It renders in the root portal host instead of a native modal window, so that
 * toasts and the alert overlay can appear above it. Portal content receives new props one commit
 * late, so a text input's state must live in a component inside `children`.
 */
export function Sheet({ isOpen, ...layerProps }: SheetProps): ReactElement | null {
  const portalName = useId();
  if (!isOpen) return null;
  return (
    <Portal name={portalName}>
      <SheetLayer key={portalName} {...layerProps} />
    </Portal>
  );
}

function addOpenSheetCount(delta: number): void {
  useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount + delta }));
}

function SheetLayer({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useAnnouncement(title);
  useEffect(() => {
    hideToast();
    addOpenSheetCount(1);
    return () => addOpenSheetCount(-1);
  }, []);

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <View className="flex-1 bg-scrim" />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ flexGrow: 1, minHeight: insets.top + 8 }}
          />
          <View
            className="-mx-px shrink rounded-t-[28px] border border-b-0 border-border bg-background"
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2.5 pt-3">
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

interface SheetBodyProps {
  /** Pinned below the scrolling content, above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function SheetBody({ footer, children }: SheetBodyProps): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-3.5 px-5 pb-3 pt-1"
      >
        {children}
      </ScrollView>
      <View className="gap-2.5 px-5 pt-2">{footer}</View>
    </>
  );
}
