import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DECK_STYLES, LANGUAGES, THEME_NAMES } from '../../domain/settings';
import { TRACK_SORTS } from '../../domain/track';

export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  theme: text('theme', { enum: THEME_NAMES }).notNull(),
  deckStyle: text('deck_style', { enum: DECK_STYLES }).notNull(),
  safetyCeiling: integer('safety_ceiling').notNull(),
  hearingProtection: integer('hearing_protection', { mode: 'boolean' }).notNull(),
  hearingLimit: integer('hearing_limit').notNull(),
  warningAccepted: integer('warning_accepted', { mode: 'boolean' }).notNull(),
  onboardingCompleted: integer('onboarding_completed', { mode: 'boolean' }).notNull(),
  eqEnabled: integer('eq_enabled', { mode: 'boolean' }).notNull(),
  boostOtherApps: integer('boost_other_apps', { mode: 'boolean' }).notNull(),
  trackSort: text('track_sort', { enum: TRACK_SORTS }).notNull(),
  language: text('language', { enum: ['system', ...LANGUAGES] }).notNull(),
});
