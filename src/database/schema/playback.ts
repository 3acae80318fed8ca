import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { REPEAT_MODES } from '../../domain/player/playback';
import { queueEntriesColumn } from '../queueEntriesColumn';

/** Separate from playback_state so that saving the position does not rewrite the queue. */
export const playbackQueue = sqliteTable('playback_queue', {
  id: integer('id').primaryKey(),
  entries: queueEntriesColumn('entries').notNull(),
  shuffledEntries: queueEntriesColumn('shuffled_entries'),
  nextEntryId: integer('next_entry_id').notNull(),
});

export const playbackState = sqliteTable('playback_state', {
  id: integer('id').primaryKey(),
  currentEntryId: integer('current_entry_id'),
  positionMs: integer('position_ms').notNull(),
  repeat: text('repeat', { enum: REPEAT_MODES }).notNull(),
});
