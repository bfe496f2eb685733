import { PortalHost } from '@rn-primitives/portal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOverlayStore } from '../../components/overlayStore';
import { ToastHost } from '../../components/ToastHost';
import { useIsRinging } from '../../hooks/useIsRinging';
import { AlertOverlay } from '../alert/AlertOverlay';
import { LaunchScreen } from './components/LaunchScreen';
import { RootStack } from './components/RootStack';
import { StorageProblemsSheet } from './components/StorageProblemsSheet';
import { ThemedRoot } from './components/ThemedRoot';
import { useIsLoaded } from './hooks/useIsLoaded';

/** Stacks screens, sheets, toasts and the alert. A covered layer stays mounted and keeps its input. */
function AppLayers(): ReactElement {
  const isRinging = useIsRinging();
  const isSheetOpen = useOverlayStore((state) => state.openSheetCount > 0);

  return (
    <>
      <View className="flex-1 overflow-hidden" aria-hidden={isRinging} collapsable={false}>
        <View className="flex-1" aria-hidden={isSheetOpen} collapsable={false}>
          <RootStack />
        </View>
        <StorageProblemsSheet />
        <PortalHost />
        <ToastHost />
      </View>
      <AlertOverlay />
    </>
  );
}

export function RootLayout(): ReactElement {
  const isLoaded = useIsLoaded();
  return <ThemedRoot>{isLoaded ? <AppLayers /> : <LaunchScreen />}</ThemedRoot>;
}
