/** Colors that are identical in both color schemes. */
export const fixedColors = {
  logoBackground: '#17639F',
  logoBrim: '#FFFFFF',
  accent: '#FFC233',
  signatureBackground: '#FFFFFF',
  signatureInk: '#0E3F66',
  counterBackground: '#B42318',
  onCounter: '#FFFFFF',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#D5E6F5',
  summaryTrack: '#3E6585',
  switchTrack: '#7C8798',
  switchThumb: '#FFFFFF',
  viewfinderBackground: '#10161F',
};

export const lightColors = {
  ...fixedColors,
  primary: '#17639F',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7F2FB',
  primaryBorder: '#BBD9F2',
  summaryBackground: '#0E3F66',
  background: '#F6F8FB',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#101828',
  textSecondary: '#556070',
  success: '#15703C',
  successTint: '#DFF5E6',
  warning: '#8A5200',
  warningTint: '#FDF0D2',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE6E3',
  neutral: '#475264',
  neutralTint: '#EDF0F4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primary: '#7DB9EA',
  onPrimary: '#06233B',
  primaryTint: '#152C41',
  primaryBorder: '#24496B',
  summaryBackground: '#123A5C',
  background: '#0C121A',
  surface: '#161E29',
  border: '#273241',
  text: '#EEF2F7',
  textSecondary: '#A3AFBF',
  success: '#6FD597',
  successTint: '#12301F',
  warning: '#F5C15C',
  warningTint: '#372A0C',
  danger: '#FF9A8F',
  onDanger: '#3D1A17',
  dangerTint: '#3D1A17',
  neutral: '#B4BECC',
  neutralTint: '#222C3A',
};

/** A status color. Each tone is a color name and has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
