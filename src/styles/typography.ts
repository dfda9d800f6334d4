/** Each weight is a separate bundled font file, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  title: createTextStyle('bold', 28, 34, -0.5),
  subtitle: createTextStyle('bold', 22, 28, -0.4),
  sheetTitle: createTextStyle('semibold', 20, 26, -0.3),
  heading: createTextStyle('semibold', 18, 24, -0.2),
  body: createTextStyle('regular', 16, 22, -0.1),
  bodyStrong: createTextStyle('semibold', 16, 22, -0.15),
  button: createTextStyle('semibold', 15, 20, -0.1),
  secondary: createTextStyle('regular', 14, 20, -0.12),
  secondaryStrong: createTextStyle('semibold', 14, 20, -0.12),
  label: createTextStyle('medium', 14, 20, -0.12),
  caption: createTextStyle('regular', 12, 16),
  captionStrong: createTextStyle('semibold', 12, 16),
};

export type TextVariant = keyof typeof typography;

/** Font scale limits for text that is already large, and for text inside a fixed-size shape. */
export const maxFontScales = { title: 1.5, fixedSize: 1.2 };
