import type { NumberRange } from './math';
import type { TrackSort } from './track';

export const THEME_NAMES = [
  'neonCyan',
  'midnightPurple',
  'sunsetBlaze',
  'monochrome',
  'oceanBlue',
] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const DECK_STYLES = ['ring', 'vinyl', 'wood', 'cd', 'cassette'] as const;
export type DeckStyle = (typeof DECK_STYLES)[number];

export const LANGUAGES = ['en', 'es', 'pt-BR', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

export const SAFETY_CEILING_RANGE: NumberRange = { min: 100, max: 200, step: 5 };
export const HEARING_LIMIT_RANGE: NumberRange = { min: 60, max: 100, step: 1 };

export interface Settings {
  theme: ThemeName;
  deckStyle: DeckStyle;
  /** The highest boost on any route, in percent. */
  safetyCeiling: number;
  hearingProtection: boolean;
  /** The highest level on earphones while `hearingProtection` is on, in percent. */
  hearingLimit: number;
  warningAccepted: boolean;
  onboardingCompleted: boolean;
  eqEnabled: boolean;
  boostOtherApps: boolean;
  trackSort: TrackSort;
  language: LanguageSetting;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'neonCyan',
  deckStyle: 'ring',
  safetyCeiling: 150,
  hearingProtection: false,
  hearingLimit: 85,
  warningAccepted: false,
  onboardingCompleted: false,
  eqEnabled: true,
  boostOtherApps: false,
  trackSort: 'title',
  language: 'system',
};
