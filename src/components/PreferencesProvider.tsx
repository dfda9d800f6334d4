import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { useLanguage } from '../hooks/useLanguage';
import { selectThemePreference, useAppSelector } from '../store';
import { ThemeProvider } from '../styles';

/** Applies the preferred language and theme, which default to the device's. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const language = useLanguage();
  const themePreference = useAppSelector(selectThemePreference);
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
