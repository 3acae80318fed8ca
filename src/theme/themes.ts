import type { ThemeName } from '../domain/settings';

/** The glow at the top of each page: two colors that fade into the theme's background. */
interface PageGlow {
  colors: readonly [string, string];
  /** The positions of the two colors and of the background, in 0..1. */
  stops: readonly [number, number, number];
  isDiagonal: boolean;
}

export interface Theme {
  background: string;
  sheetBackground: string;
  accent: string;
  accentLight: string;
  accentSecondary: string;
  glow: PageGlow | null;
}

export const THEMES: Record<ThemeName, Theme> = {
  neonCyan: {
    background: '#040709',
    sheetBackground: '#0b1417',
    accent: '#22e3f0',
    accentLight: '#7ff3fa',
    accentSecondary: '#3b82f6',
    glow: { colors: ['#0b6f7a', '#07343b'], stops: [0, 0.11, 0.4], isDiagonal: true },
  },
  midnightPurple: {
    background: '#04020a',
    sheetBackground: '#130d24',
    accent: '#b477f9',
    accentLight: '#d0a9fc',
    accentSecondary: '#ec4899',
    glow: { colors: ['#4c1d95', '#1e1b4b'], stops: [0, 0.09, 0.4], isDiagonal: false },
  },
  sunsetBlaze: {
    background: '#070404',
    sheetBackground: '#190d0b',
    accent: '#ff7a33',
    accentLight: '#ffab7a',
    accentSecondary: '#f43f5e',
    glow: { colors: ['#7f1d1d', '#450a0a'], stops: [0, 0.09, 0.32], isDiagonal: false },
  },
  monochrome: {
    background: '#000000',
    sheetBackground: '#121212',
    accent: '#ffffff',
    accentLight: '#d4d4d4',
    accentSecondary: '#737373',
    glow: null,
  },
  oceanBlue: {
    background: '#03061a',
    sheetBackground: '#0a1430',
    accent: '#4d9fff',
    accentLight: '#93c5fd',
    accentSecondary: '#00b4d8',
    glow: { colors: ['#0a58a8', '#022f6b'], stops: [0, 0.09, 0.32], isDiagonal: false },
  },
};
