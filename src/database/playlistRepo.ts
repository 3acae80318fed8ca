import { eq, getTableColumns, sql } from 'drizzle-orm';

import { prepareBulkDelete, prepareBulkUpsert } from './bulkStatements';
import type { Database } from './database';
import { playlistItems, playlists } from './schema/library';
import { diffItems, type Playlist, type PlaylistItem } from '../domain/library/playlist';

export interface PlaylistRepo {
  loadPlaylists(): Playlist[];
  /** Atomically writes `playlist` and those of its items that differ from `storedItems`. */
  savePlaylist(playlist: Playlist, storedItems: readonly PlaylistItem[]): void;
  deletePlaylists(playlistIds: readonly string[]): void;
}

const { id, trackId, position } = playlistItems;
const ITEMS_JSON = sql<string>`json_group_array(
  json_object('id', ${id}, 'trackId', ${trackId}, 'position', ${position}) order by ${position}
) filter (where ${id} is not null)`;

export function createPlaylistRepo(database: Database): PlaylistRepo {
  const upsertPlaylists = prepareBulkUpsert(database, playlists, playlists.id);
  const upsertItems = prepareBulkUpsert(database, playlistItems, playlistItems.id);
  const deleteItems = prepareBulkDelete(database, playlistItems, playlistItems.id);

  return {
    loadPlaylists() {
      const columns = { ...getTableColumns(playlists), items: ITEMS_JSON };
      const rows = database
        .select(columns)
        .from(playlists)
        .leftJoin(playlistItems, eq(playlistItems.playlistId, playlists.id))
        .groupBy(playlists.id)
        .all();
      return rows.map((row): Playlist => ({ ...row, items: JSON.parse(row.items) }));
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
