export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radius = { chartBar: 3, tile: 10, card: 12, sheet: 24, full: 999 };

export const borderWidths = { thin: 1, thick: 2 };

export const opacities = {
  pressed: 0.7,
  disabled: 0.45,
  backdrop: 0.5,
  skeleton: 0.45,
  /** iOS delivers no touches to a view whose opacity is 0.01 or less. */
  invisibleInput: 0.02,
};

export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.05)',
  floating: '0 4px 16px rgba(16, 24, 40, 0.18)',
};

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 24, xl: 32, illustration: 88 };

export const sizes = {
  touchTarget: 44,
  header: 56,
  button: { small: 44, medium: 48, large: 56 },
  field: 52,
  multilineField: 104,
  searchField: 48,
  chip: 36,
  badge: 24,
  counter: 18,
  row: 64,
  rowPaddingVertical: 11,
  segment: 46,
  fieldGap: 6,
  /** Width below which a row moves its trailing action to a second line. */
  rowContentMinWidth: 200,
  tile: 40,
  avatar: { medium: 40, header: 44, large: 56, hero: 104 },
  actionTile: { height: 48, minWidth: 50 },
  dateFieldMinWidth: 156,
  countCardMinWidth: 130,
  stepperInput: 30,
  progressBar: 4,
  chartBar: 12,
  progressRing: { diameter: 76, strokeWidth: 8 },
  tabPill: { width: 56, height: 30 },
  timelineMarker: 32,
  sheetHandle: { width: 40, height: 4 },
  /** Height of the handle plus the strip of backdrop that stays visible above a sheet. */
  sheetTopOffset: 64,
  illustration: { width: 216, circle: 170, satellite: 52 },
  signature: { height: 172, strokeWidth: 3 },
  documentPreview: 200,
  qrCode: 232,
  viewfinder: { minHeight: 260, frame: 216, corner: 44, strokeWidth: 4 },
  logo: 72,
  skeletonLine: 12,
  /** Clears a footer button or the tab bar. */
  toastBottomOffset: 88,
  /** Window width, divided by the font scale, below which rows stack their contents. */
  compactLayoutWidth: 340,
};
