import { radii, shadows, sizes, spacing, typography } from './tokens';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  border: '#E1E7EF',
  borderStrong: '#7C8BA1',
  foreground: '#1D283A',
  foregroundSecondary: '#344256',
  foregroundTertiary: '#5C6B7F',
  highlight: '#FDE9A8',
  scrim: '#0F172A80',
  /** Chart bars, focus borders and the unread dot. */
  accentGraphic: '#2463EB',
  /** Text and icons on the `accent` and `danger` fills. */
  onFill: '#FFFFFF',
  /** Pages and QR codes, which stay white in dark mode. */
  paper: '#FFFFFF',
  /** Controls that float over a page or the camera preview. */
  overlay: '#0F172ACC',
  cameraBackground: '#000000',
  cameraFrame: '#60A5FA',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#11141D',
  surface: '#171C26',
  surfaceMuted: '#2A2F3C',
  surfaceRaised: '#3A4252',
  border: '#2F3541',
  borderStrong: '#748094',
  foreground: '#E7EBEF',
  foregroundSecondary: '#CBD5E1',
  foregroundTertiary: '#95A1B2',
  highlight: '#5A4410',
  scrim: '#000000A6',
  accentGraphic: '#3C83F6',
};

const lightTones = {
  neutral: {
    tint: lightColors.surfaceMuted,
    onTint: lightColors.foregroundSecondary,
  },
  accent: { fill: '#2463EB', tint: '#E8F0FE', onTint: '#1D4FD7' },
  info: { tint: '#DFF3F9', onTint: '#0B6480' },
  success: { fill: '#1B9D4A', tint: '#E2F6E9', onTint: '#146C36' },
  warning: { fill: '#F59E0B', tint: '#FEF3D7', onTint: '#8A4B08' },
  danger: { fill: '#DC2828', tint: '#FDE9E9', onTint: '#B91C1C' },
};

const darkTones: typeof lightTones = {
  neutral: {
    tint: darkColors.surfaceMuted,
    onTint: darkColors.foregroundSecondary,
  },
  accent: { fill: '#2463EB', tint: '#182A4D', onTint: '#7DB4FB' },
  info: { tint: '#10303C', onTint: '#67D6F0' },
  success: { fill: '#2EB860', tint: '#14301F', onTint: '#5FD68B' },
  warning: { fill: '#F6A823', tint: '#382A10', onTint: '#F8C062' },
  danger: { fill: '#D02F2F', tint: '#3D1A1E', onTint: '#FB9494' },
};

function createTheme(
  isDark: boolean,
  colors: typeof lightColors,
  tones: typeof lightTones,
) {
  const textColors = {
    primary: colors.foreground,
    secondary: colors.foregroundSecondary,
    tertiary: colors.foregroundTertiary,
    onFill: colors.onFill,
    onPaper: lightTones.accent.onTint,
    neutral: tones.neutral.onTint,
    accent: tones.accent.onTint,
    info: tones.info.onTint,
    success: tones.success.onTint,
    warning: tones.warning.onTint,
    danger: tones.danger.onTint,
  };
  return {
    isDark,
    colors,
    tones,
    textColors,
    spacing,
    radii,
    sizes,
    typography,
    shadows,
  };
}

export const lightTheme = createTheme(false, lightColors, lightTones);
export const darkTheme = createTheme(true, darkColors, darkTones);

export type Theme = typeof lightTheme;
export type Tone = keyof Theme['tones'];
export type TextColor = keyof Theme['textColors'];
/** The tones whose fill has a contrast of at least 4.5:1 with white text. */
export type SolidTone = Extract<Tone, 'accent' | 'danger'>;
