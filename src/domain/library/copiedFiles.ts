import { getBaseName } from './path';
import type { Track, TrackId } from '../track';

/** For each track whose file was copied and then deleted, the id of the copy's track. */
export type CopyIds = ReadonlyMap<TrackId, TrackId>;

/** The media store can list a copied file before it has read the file's duration and tags. */
const UNKNOWN_DURATION_MS = 0;

// The tags distinguish files such as a song and its instrumental, which can share name and duration.
function getContentKey({ path, durationMs, title, artist, album }: Track): string {
  return JSON.stringify([getBaseName(path), durationMs, title, artist, album]);
}

/**
 * Decides about `missingTracks`, whose files no longer exist. A track is not deleted yet while a
 * file of unknown duration has its file name, because that file may be its copy.
 */
export function planDeletion(
  missingTracks: readonly Track[],
  allTracks: readonly Track[],
): { deletedIds: Set<TrackId>; copyIds: CopyIds } {
  const missingIds = new Set(missingTracks.map(({ id }) => id));
  const missingDurationsMs = new Set(missingTracks.map(({ durationMs }) => durationMs));
  const unreadFileNames = new Set<string>();
  const idsByContentKey = new Map<string, TrackId>();
  for (const track of allTracks) {
    const { id, path, durationMs } = track;
    if (missingIds.has(id)) continue;
    if (durationMs === UNKNOWN_DURATION_MS) unreadFileNames.add(getBaseName(path));
    else if (missingDurationsMs.has(durationMs)) idsByContentKey.set(getContentKey(track), id);
  }

  const deletedTracks = missingTracks.filter(({ path }) => !unreadFileNames.has(getBaseName(path)));
  const copyIds = new Map<TrackId, TrackId>();
  for (const track of deletedTracks) {
    const copyId = idsByContentKey.get(getContentKey(track));
    if (copyId !== undefined) copyIds.set(track.id, copyId);
  }
  return { deletedIds: new Set(deletedTracks.map(({ id }) => id)), copyIds };
}

/** Returns the tracks to store so that `copy` has the favorite and the lyrics of `original`. */
export function transferUserFields(original: Track, copy: Track): Track[] {
  const isFavorite = copy.isFavorite || original.isFavorite;
  const lrcPath = copy.lrcPath ?? original.lrcPath;
  if (lrcPath === copy.lrcPath) return isFavorite ? [{ ...copy, isFavorite }] : [];
  // Deleting `original` would otherwise delete the lyrics file.
  return [
    { ...copy, isFavorite, lrcPath },
    { ...original, lrcPath: null },
  ];
}

/** Points playlist items or queue entries at the copies. Returns `items` when none is affected. */
export function redirectToCopies<Item extends { trackId: TrackId }>(
  items: readonly Item[],
  copyIds: CopyIds,
): readonly Item[] {
  if (!items.some(({ trackId }) => copyIds.has(trackId))) return items;
  return items.map((item) => ({ ...item, trackId: copyIds.get(item.trackId) ?? item.trackId }));
}
