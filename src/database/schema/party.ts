import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Palette } from '../../domain/party/party';

export const partyConfig = sqliteTable('party_config', {
  id: integer('id').primaryKey(),
  palette: text('palette', { mode: 'json' }).$type<Palette>().notNull(),
  intensity: integer('intensity').notNull(),
  strobeHz: integer('strobe_hz').notNull(),
  shakeToggle: integer('shake_toggle', { mode: 'boolean' }).notNull(),
});
