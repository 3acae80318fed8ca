import type { Playlist } from './playlist';
import { containsAllWords, createSearchText } from './search';
import { compareKeys, createSortKey } from './sort';
import { createSortedList, type SortedList } from './sortedList';
import { normalizeText } from './text';

export const getPlaylistSortKey = ({ name }: Playlist): string =>
  createSortKey(normalizeText(name));
const getSearchText = ({ name }: Playlist): string => createSearchText(normalizeText(name));

/** Sorts and searches `playlists` by name. */
export function createPlaylistIndex(
  playlists: readonly Playlist[],
): SortedList<Playlist, Playlist> {
  return createSortedList(playlists, {
    compare: (first, second) =>
      compareKeys(getPlaylistSortKey(first), getPlaylistSortKey(second)) ||
      first.createdAt - second.createdAt ||
      compareKeys(first.id, second.id),
    getResult: (playlist) => playlist,
    createFilter: (words) => (playlist) => containsAllWords(getSearchText(playlist), words),
  });
}
