import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens.colors;
export type ThemePreference = 'system' | ColorScheme;
export type ColorRole = keyof typeof tokens.colors.light;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorRole, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: tokens.colors.light },
  dark: { colorScheme: 'dark', colors: tokens.colors.dark },
};

/** Pairs of colours that keep a contrast of at least 4.5 in both schemes. */
export const TONES = {
  accent: { foreground: 'onPrimary', background: 'primary' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  neutral: { foreground: 'textMuted', background: 'border' },
  overlay: { foreground: 'onScrim', background: 'scrimTranslucent' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;
export type Tone = keyof typeof TONES;

export const CARD_SHADOW = { boxShadow: tokens.cardShadow };
export const SCREEN_MARGIN = 20;
