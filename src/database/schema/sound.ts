import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EqualizerValues } from '../../domain/sound/equalizer';
import { OUTPUT_ROUTES } from '../../domain/sound/output';

/** User presets only. The built-in presets are constants. */
export const eqPresets = sqliteTable('eq_presets', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  gainsDb: text('gains_db', { mode: 'json' }).$type<readonly number[]>().notNull(),
  bass: integer('bass').notNull(),
  virtualizer: integer('virtualizer').notNull(),
});

export const outputProfiles = sqliteTable('output_profiles', {
  route: text('route', { enum: OUTPUT_ROUTES }).primaryKey(),
  boostPercent: integer('boost_percent').notNull(),
  eqPresetId: text('eq_preset_id'),
  customValues: text('custom_values', { mode: 'json' }).$type<EqualizerValues>().notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
});

export const bluetoothSpeakers = sqliteTable('bluetooth_speakers', {
  name: text('name').primaryKey(),
});
