import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { AUDIO_FORMATS } from '../../domain/track';

export const tracks = sqliteTable('tracks', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  // Not unique: while a scan applies renumbered ids, two rows can hold the same one.
  mediaStoreId: text('media_store_id').notNull(),
  uri: text('uri').notNull(),
  path: text('path').notNull().unique(),
  title: text('title').notNull(),
  artist: text('artist'),
  album: text('album'),
  albumArtist: text('album_artist'),
  discNumber: integer('disc_number').notNull(),
  trackNumber: integer('track_number'),
  durationMs: integer('duration_ms').notNull(),
  format: text('format', { enum: AUDIO_FORMATS }).notNull(),
  addedAt: integer('added_at').notNull(),
  modifiedAt: integer('modified_at').notNull(),
  searchText: text('search_text').notNull(),
  titleSortKey: text('title_sort_key').notNull(),
  artistSortKey: text('artist_sort_key'),
  albumSortKey: text('album_sort_key'),
  lrcPath: text('lrc_path'),
  isFavorite: integer('is_favorite', { mode: 'boolean' }).notNull(),
  isAvailable: integer('is_available', { mode: 'boolean' }).notNull(),
});

export const playlists = sqliteTable('playlists', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const playlistItems = sqliteTable(
  'playlist_items',
  {
    id: text('id').primaryKey(),
    playlistId: text('playlist_id')
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    trackId: integer('track_id')
      .notNull()
      .references(() => tracks.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
  },
  (table) => [
    index('playlist_items_playlist_id').on(table.playlistId),
    index('playlist_items_track_id').on(table.trackId),
  ],
);
