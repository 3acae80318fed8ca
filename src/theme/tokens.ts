/** Colors that are the same in every theme. */
export const colors = {
  text: '#ffffff',
  textMuted: '#a9b4bd',
  textOnAccent: '#000000',
  /** Marks levels above 100% and safety warnings. */
  warning: '#fbbf24',
  danger: '#f87171',
  card: '#ffffff0d',
  outline: '#ffffff17',
  /** Icon tiles and pressed rows. */
  tile: '#ffffff12',
  /** The unfilled part of sliders and progress bars. */
  track: '#ffffff24',
  /** Sheet handles and switches that are off. */
  inactive: '#ffffff38',
  scrim: '#000000b3',
  black: '#000000',
  white: '#ffffff',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { artwork: 12, tile: 20, card: 24, hero: 32, sheet: 36, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  largeButton: 56,
  header: 64,
  trackRow: 72,
  tabBar: 68,
  miniPlayer: 64,
  /** Sheets and single-column content do not grow beyond this width in landscape. */
  maxContentWidth: 560,
} as const;

export const durationsMs = {
  press: 90,
  transition: 250,
  trackChange: 350,
  doubleTap: 400,
} as const;

export const DISABLED_OPACITY = 0.4;
export const DIMMED_TEXT_OPACITY = 0.85;

/** Appends an alpha channel to a #rrggbb color. */
export function applyAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return color + alphaByte.toString(16).padStart(2, '0');
}
