import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, TYPOGRAPHY, type TextVariant } from '../theme/typography';

export interface ThemedTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A borderless TextInput with the theme's font, colours and keyboard appearance. */
export function ThemedTextInput({
  variant = 'body',
  style,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { weight, fontSize, maxScale } = TYPOGRAPHY[variant];

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      selectionColor={`${colors.accent}66`}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontFamily: FONT_FAMILIES[weight], fontSize, color: colors.text },
        { padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
        style,
      ]}
      {...inputProps}
    />
  );
}
