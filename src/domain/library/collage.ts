import type { Track, TrackId } from '../track';

/** For each number of distinct covers, the cover in each tile. Equal covers are never adjacent. */
const TILE_PATTERNS = [[], [0], [0, 1, 1, 0], [0, 1, 2, 0]];
const FULL_PATTERN = [0, 1, 2, 3];

/** Returns the track for each of four tiles, or one track when `tracks` are all from one album. */
export function selectCollageTracks(tracks: readonly Track[]): TrackId[] {
  const trackIdsByAlbum = new Map<string | TrackId, TrackId>();
  for (const { id, albumSortKey } of tracks) {
    const albumKey = albumSortKey ?? id;
    if (!trackIdsByAlbum.has(albumKey)) trackIdsByAlbum.set(albumKey, id);
  }
  const trackIds = [...trackIdsByAlbum.values()];
  const pattern = TILE_PATTERNS[trackIds.length] ?? FULL_PATTERN;
  return pattern.flatMap((index) => trackIds[index] ?? []);
}
