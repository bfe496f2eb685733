import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { BrandGradient } from '../../../components/BrandGradient';
import { BrandMark } from '../../../components/BrandMark';

const RING_DIAMETERS_PX = [220, 340, 470];
const MAX_COMPACT_WINDOW_HEIGHT_PX = 700;

/** Fills the height that the rest of the screen leaves, and extends under the status bar. */
export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT_PX;
  return (
    <View className="grow overflow-hidden rounded-b-[40px]">
      <BrandGradient style={{ flexGrow: 1, paddingTop: insets.top }}>
        <View className="grow items-center justify-center py-4">
          {RING_DIAMETERS_PX.map((diameter) => (
            <View
              key={diameter}
              className="absolute rounded-full bg-onHero opacity-5"
              style={{ width: diameter, height: diameter }}
            />
          ))}
          <BrandMark size={isCompact ? 64 : 120} />
          <AppText variant="heading" weight="extrabold" color="onHero">
            Emberwatch
          </AppText>
        </View>
      </BrandGradient>
    </View>
  );
}
