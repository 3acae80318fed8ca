import type { Playlist } from '../../domain/library/playlist';
import type { StoreContext } from '../storeContext';

interface PlaylistWriter {
  /** Makes the database hold exactly `playlists`. */
  savePlaylists(playlists: readonly Playlist[]): void;
}

/**
 * Writes the difference from the last stored state rather than single edits, so the first write
 * that succeeds after a failure also stores the edits that failed.
 */
export function createPlaylistWriter(
  { repo, runWrite }: StoreContext,
  loadedPlaylists: readonly Playlist[],
): PlaylistWriter {
  const storedPlaylists = new Map(loadedPlaylists.map((playlist) => [playlist.id, playlist]));

  function writeDifference(playlists: readonly Playlist[]): void {
    const playlistIds = new Set(playlists.map(({ id }) => id));
    const deletedIds = [...storedPlaylists.keys()].filter((id) => !playlistIds.has(id));
    repo.playlists.deletePlaylists(deletedIds);
    for (const id of deletedIds) storedPlaylists.delete(id);

    for (const playlist of playlists) {
      const storedPlaylist = storedPlaylists.get(playlist.id);
      if (playlist === storedPlaylist) continue;
      repo.playlists.savePlaylist(playlist, storedPlaylist?.items ?? []);
      storedPlaylists.set(playlist.id, playlist);
    }
  }

  return { savePlaylists: (playlists) => void runWrite(() => writeDifference(playlists)) };
}
