import { useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  muted: '#E9EDF3',
  border: '#DFE4EC',
  text: '#0E1A2B',
  textSecondary: '#526078',
  homeHeader: '#0B1F3A',
  onPrimary: '#FFFFFF',
  raised: '#FFFFFF',
  switchTrack: '#7A879C',
  scrim: 'rgba(9, 15, 25, 0.5)',
  primary: '#1553D6',
  primaryTint: '#E6EEFF',
  danger: '#BE2424',
  dangerTint: '#FDEBEB',
  warning: '#8F5400',
  warningTint: '#FFF1D1',
  success: '#127245',
  successTint: '#E0F4E9',
  review: '#6338C4',
  reviewTint: '#EFE9FE',
  neutral: '#526078',
  neutralTint: '#E9EDF3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** Home's header is dark in both themes, so its content always uses these. */
export const DARK_COLORS: Colors = {
  background: '#090F19',
  surface: '#141E2D',
  muted: '#1E2B3F',
  border: '#27364C',
  text: '#EAF0F8',
  textSecondary: '#9CABC1',
  homeHeader: '#0E1B30',
  onPrimary: '#071630',
  raised: '#33455F',
  switchTrack: '#5F6F88',
  scrim: 'rgba(0, 0, 0, 0.65)',
  primary: '#82ACFF',
  primaryTint: '#172B50',
  danger: '#FF9089',
  dangerTint: '#3D1A1E',
  warning: '#F6C45C',
  warningTint: '#382B0E',
  success: '#62D69C',
  successTint: '#103123',
  review: '#BFA5FF',
  reviewTint: '#2A2050',
  neutral: '#9CABC1',
  neutralTint: '#1E2B3F',
};

/** A tone is a text color, `colors[tone]`, with its background, `colors[`${tone}Tint`]`. */
export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'review' | 'neutral';

/** The colors of airfield signs, the same in both themes. */
export const SIGN_COLORS = { red: '#C8102E', yellow: '#FFC928', black: '#12151A', white: '#FFFFFF' };

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { sign: 6, control: 12, card: 16, sheet: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;

/** Android ignores `fontWeight` on a loaded font, so each weight is its own family. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12.5, lineHeight: 16 },
  sign: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.3 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
