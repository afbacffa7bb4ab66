/** The design tokens. NativeWind, Paper, React Navigation and the sheets all read this file. */

/** Colors that are the same in both schemes. */
const fixedColors = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#EFF6FF',
  blueprint: '#1D4ED8',
  danger: '#B91C1C',
  paper: '#FFFFFF',
  scrim: '#020617',
};

const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#526077',
  link: '#1D4ED8',
  linkContainer: '#DBEAFE',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  success: '#065F46',
  successContainer: '#D1FAE5',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1120',
  surface: '#151E31',
  surfaceMuted: '#1E293B',
  surfaceRaised: '#334155',
  border: '#283548',
  inputBorder: '#475569',
  text: '#F1F5F9',
  textSecondary: '#9FB0C7',
  link: '#93C5FD',
  linkContainer: '#172B55',
  warning: '#FCD34D',
  warningContainer: '#3B2A0B',
  success: '#6EE7B7',
  successContainer: '#0B3328',
  error: '#FCA5A5',
  errorContainer: '#431517',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Identity colors of people and projects. `light` is also the fill of avatars and tiles. */
export const IDENTITY_COLORS = [
  { light: '#2563EB', dark: '#93C5FD' },
  { light: '#0F766E', dark: '#5EEAD4' },
  { light: '#B45309', dark: '#FDBA74' },
  { light: '#7C3AED', dark: '#C4B5FD' },
  { light: '#BE185D', dark: '#F9A8D4' },
  { light: '#475569', dark: '#CBD5E1' },
] as const;

/** Foreground and container pairs of pills, tiles and banners. */
export const TONES = {
  info: { foreground: 'link', container: 'linkContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  neutral: { foreground: 'textSecondary', container: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorToken; container: ColorToken }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  amount: { fontSize: 40, lineHeight: 48, fontFamily: FONT_FAMILIES.bold, letterSpacing: -1 },
  display: { fontSize: 30, lineHeight: 36, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.4 },
  heading: {
    fontSize: 16,
    lineHeight: 22,
    fontFamily: FONT_FAMILIES.semibold,
    letterSpacing: -0.1,
  },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular, letterSpacing: -0.1 },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SHADOWS = {
  raised: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 8px 20px rgba(15, 23, 42, 0.22)',
} as const;

/** The floor in the Welcome artwork. */
export const OAK_COLORS = {
  planks: ['#C8975B', '#D3A86F', '#BE8A4E', '#CDA068', '#D9B27D'],
  joint: '#9A6B35',
} as const;
