/** The `test.use` options under which a main screen is captured, by screenshot name suffix. */
export const DISPLAY_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'pt-BR': { locale: 'pt-BR' },
  '320': { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
} as const;
