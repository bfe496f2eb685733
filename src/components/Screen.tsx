import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { useOverlayStore } from './overlayStore';

const MIN_EDGE_PADDING_PX = 16;
/** Clears the raised centre button of the tab bar. */
const TAB_FOOTER_PADDING_PX = 20;

interface ScreenFrameProps {
  /** Pinned to the bottom, above the keyboard. Holds the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Fades scrolling content out above the footer, which also hints that there is more. */
function BottomFade(): ReactElement {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        height: 16,
        pointerEvents: 'none',
      }}
    />
  );
}

/** Safe areas, keyboard avoidance and the footer, for a screen that supplies its own list. */
export function ScreenFrame({ footer, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = isInTabs ? 0 : Math.max(insets.bottom, MIN_EDGE_PADDING_PX);
  const [contentBottomY, setContentBottomY] = useState(0);

  useFocusEffect(useCallback(() => useOverlayStore.setState({ contentBottomY }), [contentBottomY]));

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottomPadding }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={8} style={{ flex: 1 }}>
        <View
          className="flex-1"
          style={{ paddingTop: insets.top }}
          onLayout={(event) => setContentBottomY(event.nativeEvent.layout.height)}
        >
          {children}
          {footer !== undefined && <BottomFade />}
        </View>
        {footer !== undefined && (
          <View
            className="gap-2.5 px-5 pt-2.5"
            style={{ paddingBottom: isInTabs ? TAB_FOOTER_PADDING_PX : 0 }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps, Pick<ScrollViewProps, 'refreshControl'> {
  scrollViewRef?: Ref<ScrollView>;
}

/** A scrolling screen. Its children are stacked with the standard margins and gaps. */
export function Screen({
  footer,
  refreshControl,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerClassName="grow gap-3.5 px-5 pb-6 pt-3"
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
