export { fixedColors, type ColorName, type Tone } from './colors';
export { borderWidths, iconSizes, opacities, radius, shadows, sizes, spacing } from './metrics';
export { themes, type ColorScheme, type Theme } from './theme';
export { createThemedStyles, ThemeProvider, useTheme } from './ThemeProvider';
export {
  fontFamilies,
  maxFontScales,
  typography,
  type FontWeight,
  type TextVariant,
} from './typography';
export { useIsCompactLayout } from './useIsCompactLayout';
