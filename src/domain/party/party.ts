import type { NumberRange } from '../math';

export const INTENSITY_RANGE: NumberRange = { min: 10, max: 100, step: 5 };
const MIN_PALETTE_SIZE = 2;
const MAX_PALETTE_SIZE = 6;

/** The colors that a palette can hold, each with the message key of its name. */
export const SWATCH_NAMES = {
  '#ff453a': 'red',
  '#ff8a2b': 'orange',
  '#fbbf24': 'gold',
  '#bef23c': 'lime',
  '#30d158': 'green',
  '#6ef7c4': 'mint',
  '#22e3f0': 'cyan',
  '#3b82f6': 'blue',
  '#a855f7': 'purple',
  '#f03ce6': 'magenta',
  '#ff4f87': 'pink',
  '#ffffff': 'white',
} as const;

export type SwatchColor = keyof typeof SWATCH_NAMES;
// Object.keys widens the key type to string.
export const SWATCH_COLORS = Object.keys(SWATCH_NAMES) as SwatchColor[];

/** Two to six distinct colors. */
export type Palette = readonly SwatchColor[];

/** The stored party settings. Whether the strobe is on is deliberately not one of them. */
export interface PartyConfig {
  palette: Palette;
  /** The brightness of the edge glow and the strobe, in percent. */
  intensity: number;
  strobeHz: number;
  shakeToggle: boolean;
}

export const DEFAULT_PARTY_CONFIG: PartyConfig = {
  palette: ['#22e3f0', '#a855f7', '#ff4f87', '#fbbf24'],
  intensity: 70,
  strobeHz: 2,
  shakeToggle: false,
};

export function canAddColor(palette: Palette): boolean {
  return palette.length < MAX_PALETTE_SIZE;
}

export function canRemoveColor(palette: Palette): boolean {
  return palette.length > MIN_PALETTE_SIZE;
}

export function isValidPalette(palette: Palette): boolean {
  const { size } = new Set(palette);
  return size === palette.length && size >= MIN_PALETTE_SIZE && size <= MAX_PALETTE_SIZE;
}
