import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './AppText';
import { useOverlayStore } from './overlayStore';
import type { ToastProps } from './toast';

function renderToast({
  isVisible,
  text1: message,
  props: { onUndo },
}: ToastConfigParams<ToastProps>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <View className="mx-5 min-h-12 flex-row items-center self-stretch rounded-control bg-toastFill">
      <AppText color="toastText" isTabular className="flex-1 px-4 py-3">
        {message}
      </AppText>
      {onUndo && (
        <Pressable
          role="button"
          onPress={onUndo}
          className="justify-center self-stretch px-4 active:opacity-60"
        >
          <AppText weight="bold" color="highlight">
            Undo
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: renderToast };

/** Shows toasts above the focused screen's footer, so that Undo never covers the main action. */
export function ToastHost(): ReactElement {
  const contentBottomY = useOverlayStore((state) => state.contentBottomY);
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ height: contentBottomY }}
    >
      <Toast
        config={TOAST_CONFIG}
        type="notice"
        position="bottom"
        bottomOffset={20}
        avoidKeyboard={false}
      />
    </View>
  );
}
