import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#0A0912',
  surface: '#14121F',
  raised: '#1E1B2E',
  border: '#2E2747',
  text: '#F4F2FA',
  muted: '#A5A0BA',
  accent: '#C9A2FF',
  onAccent: '#1C0B38',
  success: '#4ADE9B',
  warning: '#FBC24B',
  danger: '#FF8585',
  route: '#35D0DC',
  accentFill: '#C9A2FF1F',
  successFill: '#4ADE9B1F',
  warningFill: '#FBC24B1F',
  dangerFill: '#FF85851F',
  mutedFill: '#A5A0BA1F',
  tabBar: '#171424F0',
  scrim: '#000000A6',
  glow: '#4A1A8C',
  shadow: '#6528C438',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  background: '#F6F4FA',
  surface: '#FFFFFF',
  raised: '#EDE9F5',
  border: '#DDD6EC',
  text: '#191428',
  muted: '#5F5977',
  accent: '#6528C4',
  onAccent: '#FFFFFF',
  success: '#0B6E44',
  warning: '#855300',
  danger: '#B92323',
  route: '#00798A',
  accentFill: '#6528C41F',
  successFill: '#0B6E441F',
  warningFill: '#FFEFC7',
  dangerFill: '#B923231F',
  mutedFill: '#5F59771F',
  tabBar: '#FFFFFFF0',
  scrim: '#19142873',
  glow: '#D9C2FF',
  shadow: '#6528C42E',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: darkColors },
  light: { colorScheme: 'light', colors: lightColors },
};

export const HERO_GRADIENT = ['#4A1A8C', '#24104D', '#3F1038'] as const;

/** Applies inside a hero card, whose gradient is dark in both colour schemes. */
export const HERO_THEME: Theme = {
  colorScheme: 'dark',
  colors: {
    ...darkColors,
    muted: '#DCCDF5',
    border: '#C9A2FF47',
    raised: '#FFFFFF1A',
    danger: '#FFA8A8',
  },
};

/** A concho's metal, from highlight to shadow, and its stone. */
export const CONCHO_COLORS = {
  gold: { highlight: '#FCEBB0', shadow: '#BE8A17', engraving: '#87620F', stone: '#C9A2FF' },
  silver: { highlight: '#FFFFFF', shadow: '#8E93AB', engraving: '#686C83', stone: '#35D0DC' },
  bronze: { highlight: '#F5C9A4', shadow: '#9A582C', engraving: '#6F3D1C', stone: '#FF8FA3' },
};
export type ConchoMetal = keyof typeof CONCHO_COLORS;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { tile: 12, control: 15, card: 18, hero: 24, sheet: 28, pill: 999 } as const;
export const TARGET_SIZE = { minimum: 44, button: 52, rideControl: 68, tabBar: 68 } as const;
export const ICON_SIZE = { xs: 13, sm: 16, md: 20, lg: 24, xl: 48 } as const;

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  timer: { fontSize: 58, lineHeight: 66, fontWeight: '800', letterSpacing: -1, ...tabular },
  display: { fontSize: 38, lineHeight: 44, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.8 },
  hero: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.6 },
  figure: { fontSize: 25, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4, ...tabular },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  section: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const DEFAULT_MAX_FONT_SCALE = 1.6;

/** Text that is already large, or sits in a bar of fixed width, grows less than body text. */
export const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  display: 1.2,
  title: 1.25,
  hero: 1.25,
  figure: 1.25,
  tab: 1.1,
};
