import type { TextStyle } from 'react-native';

/** A status or record category. Each has a foreground that is legible on its own background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'patrol' | 'neutral';

type ToneColors = Record<Tone, { foreground: string; background: string }>;

const lightColors = {
  primary: '#1C6CA9',
  primaryDark: '#0F4A73',
  onPrimary: '#FFFFFF',
  /** The "on shift" dot and the scanner frame, drawn on `primary` or on the camera picture. */
  activeIndicator: '#86EFAC',
  destructive: '#B91C1C',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  pressed: '#F1F3F5',
  text: '#111827',
  textSecondary: '#5B6470',
  border: '#DCDCDC',
  accentBorder: '#ACD3F1',
  tabPill: '#ACD3F1',
  onTabPill: '#0F4A73',
  toast: '#142230',
  onToast: '#EEF3F8',
  skeleton: '#E9ECEF',
  scrim: 'rgba(11, 21, 32, 0.55)',
  shadow: 'rgba(15, 40, 64, 0.12)',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#0B1520',
  surface: '#142230',
  pressed: '#1C2D3E',
  text: '#EEF3F8',
  textSecondary: '#9FB0C0',
  border: '#26384A',
  accentBorder: '#26384A',
  tabPill: '#1F4E75',
  onTabPill: '#D6EAFA',
  toast: '#26384A',
  skeleton: '#26384A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

const lightTones: ToneColors = {
  accent: { foreground: '#1C6CA9', background: '#E8F4FD' },
  success: { foreground: '#166534', background: '#DCFCE7' },
  warning: { foreground: '#92400E', background: '#FEF3C7' },
  danger: { foreground: '#B91C1C', background: '#FEE2E2' },
  patrol: { foreground: '#5B21B6', background: '#EDE9FE' },
  neutral: { foreground: '#5B6470', background: '#F1F3F5' },
};

const darkTones: ToneColors = {
  accent: { foreground: '#7DBDF0', background: '#173650' },
  success: { foreground: '#86EFAC', background: '#12351F' },
  warning: { foreground: '#FCD34D', background: '#3D2C0B' },
  danger: { foreground: '#FCA5A5', background: '#451A1A' },
  patrol: { foreground: '#C4B5FD', background: '#2E2259' },
  neutral: { foreground: '#9FB0C0', background: '#1C2D3E' },
};

// One family per weight, named as its file. Adding `fontWeight` makes Android drop the font.
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const LETTER_SPACING_EM = -0.011;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number) {
  const letterSpacing = fontSize * LETTER_SPACING_EM;
  return { fontFamily, fontSize, lineHeight, letterSpacing } satisfies TextStyle;
}

const typography = {
  caption: createTextStyle(fonts.regular, 12, 16),
  captionStrong: createTextStyle(fonts.semiBold, 12, 16),
  footnote: createTextStyle(fonts.regular, 13, 18),
  footnoteStrong: createTextStyle(fonts.semiBold, 13, 18),
  secondary: createTextStyle(fonts.regular, 14, 20),
  label: createTextStyle(fonts.medium, 14, 20),
  labelStrong: createTextStyle(fonts.semiBold, 14, 20),
  action: createTextStyle(fonts.semiBold, 15, 20),
  body: createTextStyle(fonts.regular, 16, 22),
  bodyMedium: createTextStyle(fonts.medium, 16, 22),
  bodyStrong: createTextStyle(fonts.semiBold, 16, 21),
  button: createTextStyle(fonts.semiBold, 17, 22),
  header: createTextStyle(fonts.semiBold, 18, 24),
  subtitle: createTextStyle(fonts.semiBold, 20, 26),
  title: createTextStyle(fonts.bold, 24, 31),
  figure: createTextStyle(fonts.bold, 28, 34),
  timer: createTextStyle(fonts.bold, 40, 48),
};

export type TextVariant = keyof typeof typography;

const metrics = {
  fonts,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radii: { sm: 8, tile: 10, md: 12, lg: 20, full: 999 },
  sizes: { touchTarget: 48, control: 56, header: 60, row: 66, tile: 40 },
};

export const lightTheme = { ...metrics, isDark: false, colors: lightColors, tones: lightTones };

export type Theme = typeof lightTheme;

export const darkTheme: Theme = { ...metrics, isDark: true, colors: darkColors, tones: darkTones };

/** The colour of a text or an icon. */
export type ForegroundTone = Tone | 'default' | 'secondary' | 'onPrimary';

export function getForegroundColor(theme: Theme, tone: ForegroundTone): string {
  switch (tone) {
    case 'default':
      return theme.colors.text;
    case 'secondary':
      return theme.colors.textSecondary;
    case 'onPrimary':
      return theme.colors.onPrimary;
    default:
      return theme.tones[tone].foreground;
  }
}
