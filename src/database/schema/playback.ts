import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { REPEAT_MODES } from '../../domain/playback';
import type { QueueEntry } from '../../domain/queue';

/** Separate from playback_state so that saving the position does not rewrite the queue. */
export const playbackQueue = sqliteTable('playback_queue', {
  id: integer('id').primaryKey(),
  entries: text('entries', { mode: 'json' }).$type<readonly QueueEntry[]>().notNull(),
  shuffledEntries: text('shuffled_entries', { mode: 'json' }).$type<readonly QueueEntry[]>(),
  nextEntryId: integer('next_entry_id').notNull(),
});

export const playbackState = sqliteTable('playback_state', {
  id: integer('id').primaryKey(),
  currentEntryId: integer('current_entry_id'),
  positionMs: integer('position_ms').notNull(),
  repeat: text('repeat', { enum: REPEAT_MODES }).notNull(),
});
