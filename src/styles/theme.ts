import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Value of the `theme` prop of `NavigationContainer`. */
  navigationTheme: NavigationTheme;
}

function createTheme(colorScheme: ColorScheme, colors: Colors, base: NavigationTheme): Theme {
  return {
    colorScheme,
    colors,
    navigationTheme: {
      ...base,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.counterBackground,
      },
    },
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors, DefaultTheme),
  dark: createTheme('dark', darkColors, DarkTheme),
};
