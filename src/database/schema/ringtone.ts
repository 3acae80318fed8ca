import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const ringtoneClips = sqliteTable('ringtone_clips', {
  id: text('id').primaryKey(),
  // Not a foreign key: a clip outlives its track, and track ids are never reused.
  sourceTrackId: integer('source_track_id').notNull(),
  name: text('name').notNull(),
  startMs: integer('start_ms').notNull(),
  endMs: integer('end_ms').notNull(),
  fadeIn: integer('fade_in', { mode: 'boolean' }).notNull(),
  outputUri: text('output_uri').notNull(),
  createdAt: integer('created_at').notNull(),
});
