import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, TYPOGRAPHY, type FontWeight, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  color?: ColorToken;
  /** Uses tabular figures, so that a changing number keeps its width. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { weight: variantWeight, maxScale, ...variantStyle } = TYPOGRAPHY[variant];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        variantStyle,
        { fontFamily: FONT_FAMILIES[weight ?? variantWeight], color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
