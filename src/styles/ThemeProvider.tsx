import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, type ColorSchemeName } from 'react-native';
import { themes, type Theme } from './theme';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  /** Accepts the result of `useColorScheme`; any value other than `dark` selects the light theme. */
  colorScheme: ColorSchemeName | null | undefined;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  const theme = colorScheme === 'dark' ? themes.dark : themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that selects the style sheet that `createStyles` built for the active theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
