import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { THEME_COLORS, type ThemeColors, type ThemeName } from './colors';

interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

const ThemeNameContext = createContext<ThemeName>('light');

export function useTheme(): Theme {
  const name = use(ThemeNameContext);
  return { name, isDark: name !== 'light' && name !== 'alertFlash', colors: THEME_COLORS[name] };
}

interface ThemeProviderProps {
  name: ThemeName;
  children: ReactNode;
}

/** Fills its parent, and supplies the theme to useTheme and to colour classes such as bg-surface. */
export function ThemeProvider({ name, children }: ThemeProviderProps): ReactElement {
  const colorVariables = useMemo(() => {
    const entries = Object.entries(THEME_COLORS[name]);
    return vars(Object.fromEntries(entries.map(([token, color]) => [`--${token}`, color])));
  }, [name]);

  return (
    <ThemeNameContext value={name}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ThemeNameContext>
  );
}
