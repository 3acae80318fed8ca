import { eq, sql } from 'drizzle-orm';

import { prepareBulkDelete, prepareBulkUpsert } from './bulkStatements';
import type { Database } from './database';
import { playlistItems, playlists } from './schema/library';
import { diffItems, type Playlist, type PlaylistItem } from '../domain/playlist';

export interface PlaylistRepo {
  loadPlaylists(): Playlist[];
  /** Atomically writes `playlist` and those of its items that differ from `storedItems`. */
  savePlaylist(playlist: Playlist, storedItems: readonly PlaylistItem[]): void;
  deletePlaylists(playlistIds: readonly string[]): void;
}

export function createPlaylistRepo(database: Database): PlaylistRepo {
  const upsertPlaylists = prepareBulkUpsert(database, playlists, playlists.id);
  const upsertItems = prepareBulkUpsert(database, playlistItems, playlistItems.id);
  const deleteItems = prepareBulkDelete(database, playlistItems, playlistItems.id);

  const { id, trackId, position } = playlistItems;
  const itemJson = sql`json_object('id', ${id}, 'trackId', ${trackId}, 'position', ${position})`;
  const selectItems = database
    .select({ json: sql<string>`json_group_array(${itemJson} order by ${position})` })
    .from(playlistItems)
    .where(eq(playlistItems.playlistId, sql.placeholder('playlistId')))
    .prepare();

  function loadItems(playlistId: string): PlaylistItem[] {
    return JSON.parse(selectItems.get({ playlistId })?.json ?? '[]');
  }

  return {
    loadPlaylists() {
      const rows = database.select().from(playlists).all();
      return rows.map((row) => ({ ...row, items: loadItems(row.id) }));
    },
    savePlaylist({ items, ...row }, storedItems) {
      const { changedItems, removedItemIds } = diffItems(storedItems, items);
      database.transaction(() => {
        upsertPlaylists([row]);
        deleteItems(removedItemIds);
        upsertItems(changedItems.map((item) => ({ playlistId: row.id, ...item })));
      });
    },
    deletePlaylists: prepareBulkDelete(database, playlists, playlists.id),
  };
}
