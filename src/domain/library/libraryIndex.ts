import type { Album } from './album';
import { type AlbumIndex, createAlbumIndex } from './albumIndex';
import { TRACK_COMPARATORS } from './sort';
import { createSortedList, type SortedList } from './sortedList';
import { createTrackSearchIndex } from './trackSearchIndex';
import type { Track, TrackId, TrackSort } from '../track';

/**
 * Each query returns the same object until its result changes, so a selector can call it. Lists
 * and albums hold available tracks only, and an empty `query` matches everything.
 */
export interface LibraryQueries {
  /** Also returns unavailable tracks. */
  getTrack(trackId: TrackId): Track | undefined;
  searchTracks(query: string): readonly TrackId[];
  searchFavorites(query: string): readonly TrackId[];
  searchAlbums(query: string): readonly Album[];
  getAlbum(albumId: string): Album | undefined;
  /** Returns undefined for a track that is unavailable or has no album tag. */
  getTrackAlbum(trackId: TrackId): Album | undefined;
}

/** All tracks in memory, with the sorted lists that the screens show. */
interface LibraryIndex {
  queries: LibraryQueries;
  getAllTracks(): Track[];
  setSort(sort: TrackSort): void;
  /** Replaces a track whose tags and availability are unchanged. */
  setUserFields(track: Track): void;
  /** Adds or replaces tracks. The lists and the albums follow at `refreshLists`. */
  setTracks(tracks: readonly Track[]): void;
  deleteTracks(trackIds: readonly TrackId[]): void;
  refreshLists(): void;
}

const isListed = (track: Track | undefined): track is Track => track?.isAvailable === true;
const isListedFavorite = (track?: Track): track is Track => isListed(track) && track.isFavorite;

export function createLibraryIndex(
  storedTracks: readonly Track[],
  initialSort: TrackSort,
): LibraryIndex {
  const tracksById = new Map<TrackId, Track>();
  for (const track of storedTracks) tracksById.set(track.id, track);
  const getTrack = (trackId: TrackId): Track | undefined => tracksById.get(trackId);

  const searchIndex = createTrackSearchIndex(getTrack);
  searchIndex.updateTracks([...tracksById.keys()]);
  const trackList = createTrackList(storedTracks.filter(isListed));
  const favoriteList = createTrackList(storedTracks.filter(isListedFavorite));
  /** For each track changed since `refreshLists`, the version that it had then. */
  const outdatedTracks = new Map<TrackId, Track | undefined>();
  /** Created on first use, because the first screen needs no albums. */
  let albumIndex: AlbumIndex | undefined;

  const getAlbumIndex = (): AlbumIndex => (albumIndex ??= createAlbumIndex(trackList.getItems()));

  function createTrackList(tracks: Track[]): SortedList<Track, TrackId> {
    return createSortedList(tracks, {
      compare: TRACK_COMPARATORS[initialSort],
      getResult: (track) => track.id,
      createFilter: searchIndex.createFilter,
    });
  }

  function getTrackAlbum(trackId: TrackId): Album | undefined {
    const track = outdatedTracks.get(trackId) ?? getTrack(trackId);
    return track && getAlbumIndex().findAlbum(track);
  }

  function refreshLists(): void {
    const trackIds = [...outdatedTracks.keys()];
    const removedTracks = [...outdatedTracks.values()].filter(isListed);
    const addedTracks = trackIds.map(getTrack).filter(isListed);
    outdatedTracks.clear();
    searchIndex.updateTracks(trackIds);
    trackList.replaceItems(removedTracks, addedTracks);
    replaceFavorites(removedTracks, addedTracks);
    albumIndex?.replaceTracks(removedTracks, addedTracks);
  }

  function replaceFavorites(removedTracks: (Track | undefined)[], addedTracks: Track[]): void {
    favoriteList.replaceItems(
      removedTracks.filter(isListedFavorite),
      addedTracks.filter(isListedFavorite),
    );
  }

  function markOutdated(trackId: TrackId): void {
    if (!outdatedTracks.has(trackId)) outdatedTracks.set(trackId, getTrack(trackId));
  }

  return {
    queries: {
      getTrack,
      searchTracks: trackList.searchItems,
      searchFavorites: favoriteList.searchItems,
      searchAlbums: (query) => getAlbumIndex().searchAlbums(query),
      getAlbum: (albumId) => getTrackAlbum(Number(albumId)),
      getTrackAlbum,
    },
    getAllTracks: () => [...tracksById.values()],
    setSort(sort) {
      trackList.setComparator(TRACK_COMPARATORS[sort]);
      favoriteList.setComparator(TRACK_COMPARATORS[sort]);
    },
    setUserFields(track) {
      if (!outdatedTracks.has(track.id)) replaceFavorites([getTrack(track.id)], [track]);
      tracksById.set(track.id, track);
    },
    setTracks(tracks) {
      for (const track of tracks) {
        markOutdated(track.id);
        tracksById.set(track.id, track);
      }
    },
    deleteTracks(trackIds) {
      for (const trackId of trackIds) {
        markOutdated(trackId);
        tracksById.delete(trackId);
      }
      refreshLists();
    },
    refreshLists,
  };
}
