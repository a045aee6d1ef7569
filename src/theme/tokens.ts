export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Padding and gaps inside a list row. */
  row: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radii = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 52,
  appBar: 56,
} as const;

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const typography = {
  display: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: fontWeights.bold,
    letterSpacing: -0.6,
  },
  title: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: fontWeights.bold,
    letterSpacing: -0.4,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: fontWeights.bold,
    letterSpacing: -0.3,
  },
  body: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: fontWeights.regular,
    letterSpacing: -0.15,
  },
  label: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: fontWeights.regular,
    letterSpacing: -0.1,
  },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.regular },
  /** Tab, toolbar and chart axis labels. */
  micro: { fontSize: 11, lineHeight: 14, fontWeight: fontWeights.regular },
} as const;

/** Values for `maxFontSizeMultiplier`. */
export const maxFontScales = {
  content: 2,
  bar: 1.3,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  listItem: '0 2px 4px rgba(0, 0, 0, 0.04)',
  segment: '0 1px 3px rgba(0, 0, 0, 0.14)',
  formCard: '0 4px 12px rgba(0, 0, 0, 0.07)',
  dragged: '0 8px 24px rgba(0, 0, 0, 0.18)',
} as const;

export const PRESSED_OPACITY = 0.65;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fontWeights;
