import { type Album, groupIntoAlbums } from './album';
import { groupItems } from './collections';
import { containsAllWords } from './search';
import { compareKeys } from './sort';
import { createSortedList, type SortedList } from './sortedList';
import type { Track } from '../track';

/** The albums of a set of tracks. A change regroups only the album titles that it affects. */
export interface AlbumIndex {
  searchAlbums(query: string): readonly Album[];
  findAlbum(track: Track): Album | undefined;
  replaceTracks(removedTracks: readonly Track[], addedTracks: readonly Track[]): void;
}

type TitleKey = Track['albumSortKey'];

const getTitleKey = (track: Track): TitleKey => track.albumSortKey;

function createAlbumList(albums: readonly Album[]): SortedList<Album, Album> {
  return createSortedList(albums, {
    compare: (first, second) =>
      compareKeys(first.sortKey, second.sortKey) ||
      compareKeys(first.searchText, second.searchText) ||
      compareKeys(first.id, second.id),
    getResult: (album) => album,
    createFilter: (words) => (album) => containsAllWords(album.searchText, words),
  });
}

export function createAlbumIndex(initialTracks: readonly Track[]): AlbumIndex {
  const tracksByTitle = groupItems(initialTracks, getTitleKey);
  // Both are filled on demand, so finding one track's album does not group the whole library.
  const albumsByTitle = new Map<TitleKey, Album[]>();
  let albumList: SortedList<Album, Album> | undefined;

  function getAlbums(titleKey: TitleKey): Album[] {
    if (titleKey === null) return [];
    const albums =
      albumsByTitle.get(titleKey) ?? groupIntoAlbums(tracksByTitle.get(titleKey) ?? []);
    albumsByTitle.set(titleKey, albums);
    return albums;
  }

  return {
    searchAlbums(query) {
      albumList ??= createAlbumList([...tracksByTitle.keys()].flatMap(getAlbums));
      return albumList.searchItems(query);
    },
    findAlbum: (track) =>
      getAlbums(getTitleKey(track)).find((album) => album.trackIds.includes(track.id)),
    replaceTracks(removedTracks, addedTracks) {
      const removedIds = new Set(removedTracks.map((track) => track.id));
      const addedByTitle = groupItems(addedTracks, getTitleKey);
      const titleKeys = [...new Set([...removedTracks.map(getTitleKey), ...addedByTitle.keys()])];
      const previousAlbums = titleKeys.flatMap((titleKey) => albumsByTitle.get(titleKey) ?? []);
      for (const titleKey of titleKeys) {
        const tracks = tracksByTitle.get(titleKey)?.filter(({ id }) => !removedIds.has(id)) ?? [];
        tracksByTitle.set(titleKey, tracks.concat(addedByTitle.get(titleKey) ?? []));
        albumsByTitle.delete(titleKey);
      }
      albumList?.replaceItems(previousAlbums, titleKeys.flatMap(getAlbums));
    },
  };
}
