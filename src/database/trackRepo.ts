import { getTableColumns, getTableName, sql } from 'drizzle-orm';

import { prepareBulkDelete, prepareBulkUpsert } from './bulkStatements';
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

const COLUMNS = getTableColumns(tracks);
// A row is read as one JSON array, because converting each value on its own dominates launch time.
const ROW_JSON = sql`json_array(${sql.join(Object.values(COLUMNS), sql`, `)})`;
// The cast restores the key type that Object.fromEntries discards.
const INDEXES = Object.fromEntries(
  Object.keys(COLUMNS).map((key, index) => [key, index]),
) as Record<keyof typeof COLUMNS, number>;

function parseTrack(rowJson: string): Track {
  const values = JSON.parse(rowJson);
  return {
    id: values[INDEXES.id],
    mediaStoreId: values[INDEXES.mediaStoreId],
    uri: values[INDEXES.uri],
    path: values[INDEXES.path],
    title: values[INDEXES.title],
    artist: values[INDEXES.artist],
    album: values[INDEXES.album],
    albumArtist: values[INDEXES.albumArtist],
    discNumber: values[INDEXES.discNumber],
    trackNumber: values[INDEXES.trackNumber],
    durationMs: values[INDEXES.durationMs],
    format: values[INDEXES.format],
    addedAt: values[INDEXES.addedAt],
    modifiedAt: values[INDEXES.modifiedAt],
    searchText: values[INDEXES.searchText],
    titleSortKey: values[INDEXES.titleSortKey],
    artistSortKey: values[INDEXES.artistSortKey],
    albumSortKey: values[INDEXES.albumSortKey],
    lrcPath: values[INDEXES.lrcPath],
    isFavorite: values[INDEXES.isFavorite] === 1,
    isAvailable: values[INDEXES.isAvailable] === 1,
  };
}

export function createTrackRepo(database: Database): TrackRepo {
  return {
    loadTracks() {
      const rows = database.values<[string]>(sql`select ${ROW_JSON} from ${tracks}`);
      return rows.map((row) => parseTrack(row[0]));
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
