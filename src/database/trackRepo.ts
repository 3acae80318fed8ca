import { getTableColumns, getTableName, sql } from 'drizzle-orm';

import { buildJsonObject, prepareBulkDelete, prepareBulkUpsert } from './bulkStatements';
import type { Database } from './database';
import { tracks } from './schema/library';
import type { Track, TrackId } from '../domain/track';

export interface TrackRepo {
  loadTracks(): Track[];
  /** Returns the highest id ever stored, deleted tracks included, or 0. */
  loadLastTrackId(): TrackId;
  saveTracks(changedTracks: readonly Track[]): void;
  /** Also deletes their playlist items. */
  deleteTracks(trackIds: readonly TrackId[]): void;
}

export function createTrackRepo(database: Database): TrackRepo {
  return {
    loadTracks() {
      const json = buildJsonObject(getTableColumns(tracks));
      const rows = database.select({ json }).from(tracks).all();
      return rows.map((row): Track => JSON.parse(row.json));
    },
    loadLastTrackId() {
      const [row] = database.values<[TrackId]>(
        sql`select seq from sqlite_sequence where name = ${getTableName(tracks)}`,
      );
      return row?.[0] ?? 0;
    },
    saveTracks: prepareBulkUpsert(database, tracks, tracks.id),
    deleteTracks: prepareBulkDelete(database, tracks, tracks.id),
  };
}
