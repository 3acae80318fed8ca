import { createSearchText } from './search';
import { createArtistSortKey, createSortKey } from './sort';
import { normalizeText } from './text';
import type { AudioFile, Track } from '../track';

/** The fields that a scan never overwrites. A rebuilt media store resets its own `addedAt`. */
type RetainedFields = Pick<Track, 'id'> &
  Partial<Pick<Track, 'addedAt' | 'isFavorite' | 'lrcPath'>>;

/** Returns the available track for `file`. The second argument is a new id or the stored track. */
export function createTrack(
  file: AudioFile,
  { id, addedAt = file.addedAt, isFavorite = false, lrcPath = null }: RetainedFields,
): Track {
  const title = normalizeText(file.title);
  const artist = file.artist && normalizeText(file.artist);
  const album = file.album && normalizeText(file.album);
  return {
    id,
    searchText: createSearchText([title, artist, album].join(' ')),
    titleSortKey: createSortKey(title),
    artistSortKey: artist && createArtistSortKey(artist),
    albumSortKey: album && createSortKey(album),
    isAvailable: true,
    isFavorite,
    lrcPath,
    ...file,
    addedAt,
  };
}
