import { Portal } from '@rn-primitives/portal';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { useIsRinging } from '../hooks/useIsRinging';
import { AppText } from './AppText';
import { Button } from './Button';
import { DISCARD_TEXTS } from './discardTexts';
import { IconButton } from './IconButton';
import { useOverlayStore } from './overlayStore';
import { hideToast } from './toast';

const ANIMATION_DURATION_MS = 220;
const MIN_BOTTOM_PADDING_PX = 16;

interface SheetExit {
  setIsDirty: (isDirty: boolean) => void;
  /** Non-null while the sheet asks whether to discard its input. Replaces the footer. */
  discardPrompt: ReactElement | null;
}

const SheetExitContext = createContext<SheetExit>({
  setIsDirty: () => undefined,
  discardPrompt: null,
});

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
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted, and would be covered.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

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

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps): ReactElement {
  useAnnouncement(DISCARD_TEXTS.title);
  return (
    <>
      <AppText role="heading" variant="large" weight="bold" className="text-center">
        {DISCARD_TEXTS.title}
      </AppText>
      <Button label={DISCARD_TEXTS.confirmLabel} onPress={onDiscard} />
      <Button label={DISCARD_TEXTS.cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
}

function SheetLayer({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING_PX);
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardPrompt = isConfirmingDiscard ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
  ) : null;

  function requestClose(): void {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  // A sheet that opens beneath the alert overlay must not take the back button from it.
  useBackButton(requestClose, !useIsRinging());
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
        onAccessibilityEscape={requestClose}
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset, so that part of the padding goes behind it.
          keyboardVerticalOffset={MIN_BOTTOM_PADDING_PX - bottomPadding}
          style={{ flex: 1 }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={{ flexGrow: 1, minHeight: insets.top + 8 }}
          />
          <View
            className="-mx-px shrink rounded-t-[28px] border border-b-0 border-border bg-background"
            style={{ paddingBottom: bottomPadding }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2.5 pt-3">
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} accessibilityLabel="Close" onPress={requestClose} />
            </View>
            <SheetExitContext value={{ setIsDirty, discardPrompt }}>{children}</SheetExitContext>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

interface SheetBodyProps {
  /** Pinned below the scrolling content, above the keyboard. */
  footer: ReactNode;
  /** Makes the sheet ask before it closes. */
  isDirty?: boolean;
  children: ReactNode;
}

export function SheetBody({ footer, isDirty = false, children }: SheetBodyProps): ReactElement {
  const { setIsDirty, discardPrompt } = use(SheetExitContext);
  useEffect(() => setIsDirty(isDirty), [setIsDirty, isDirty]);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-3.5 px-5 pb-3 pt-1"
      >
        {children}
      </ScrollView>
      <View className="gap-2.5 px-5 pt-2">{discardPrompt ?? footer}</View>
    </>
  );
}
