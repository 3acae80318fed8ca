import { type Album, groupIntoAlbums } from './album';
import { groupItems } from './collections';
import { containsAllWords } from './search';
import { compareKeys } from './sort';
import { createSortedList } from './sortedList';
import type { Track } from '../track';

/** The albums of a set of tracks. A change regroups only the album titles that it affects. */
export interface AlbumIndex {
  searchAlbums(query: string): readonly Album[];
  findAlbum(track: Track): Album | undefined;
  replaceTracks(removedTracks: readonly Track[], addedTracks: readonly Track[]): void;
}

interface TitleGroup {
  tracks: readonly Track[];
  albums: readonly Album[];
}

const EMPTY_GROUP: TitleGroup = { tracks: [], albums: [] };

function compareAlbums(first: Album, second: Album): number {
  return (
    compareKeys(first.sortKey, second.sortKey) ||
    compareKeys(first.searchText, second.searchText) ||
    compareKeys(first.id, second.id)
  );
}

function getTitleKey(track: Track): string | null {
  return track.albumSortKey;
}

export function createAlbumIndex(initialTracks: readonly Track[]): AlbumIndex {
  const groupsByTitle = new Map<string | null, TitleGroup>();
  const albumList = createSortedList<Album, Album>([], {
    compare: compareAlbums,
    getResult: (album) => album,
    createFilter: (words) => (album) => containsAllWords(album.searchText, words),
  });

  function getGroup(titleKey: string | null): TitleGroup {
    return groupsByTitle.get(titleKey) ?? EMPTY_GROUP;
  }

  function replaceTracks(removedTracks: readonly Track[], addedTracks: readonly Track[]): void {
    const removedIds = new Set(removedTracks.map((track) => track.id));
    const addedByTitle = groupItems(addedTracks, getTitleKey);
    const affectedKeys = new Set([...removedTracks.map(getTitleKey), ...addedByTitle.keys()]);
    const titleKeys = [...affectedKeys].filter((titleKey) => titleKey !== null);
    const getAffectedAlbums = (): Album[] => titleKeys.flatMap((key) => getGroup(key).albums);

    const previousAlbums = getAffectedAlbums();
    for (const titleKey of titleKeys) {
      const retainedTracks = getGroup(titleKey).tracks.filter(({ id }) => !removedIds.has(id));
      const tracks = retainedTracks.concat(addedByTitle.get(titleKey) ?? []);
      groupsByTitle.set(titleKey, { tracks, albums: groupIntoAlbums(tracks) });
    }
    albumList.replaceItems(previousAlbums, getAffectedAlbums());
  }

  replaceTracks([], initialTracks);
  return {
    searchAlbums: albumList.searchItems,
    findAlbum: (track) =>
      getGroup(getTitleKey(track)).albums.find((album) => album.trackIds.includes(track.id)),
    replaceTracks,
  };
}
