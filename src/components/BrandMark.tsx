import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK } from '../theme/brandMark';
import { useTheme } from '../theme/ThemeProvider';

/** The app's mark, for use on BrandGradient. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox}>
        <Path d={BRAND_MARK.crescentPath} fill={colors.onHero} />
        <Path d={BRAND_MARK.dropPath} fill={colors.highlight} />
      </Svg>
    </View>
  );
}
