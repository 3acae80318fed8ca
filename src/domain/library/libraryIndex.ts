import type { Album } from './album';
import { type AlbumIndex, createAlbumIndex } from './albumIndex';
import { TRACK_COMPARATORS } from './sort';
import { createSortedList, type SortedList } from './sortedList';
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
  /** Adds or replaces tracks. The track list and the albums follow at `refreshLists`. */
  setTracks(tracks: readonly Track[]): void;
  deleteTracks(trackIds: readonly TrackId[]): void;
  refreshLists(): void;
}

const isListed = (track: Track | undefined): track is Track => track?.isAvailable === true;
const isListedFavorite = (track?: Track): track is Track => isListed(track) && track.isFavorite;

function createTrackList(tracks: Track[], sort: TrackSort): SortedList<Track, TrackId> {
  return createSortedList(tracks, {
    compare: TRACK_COMPARATORS[sort],
    getSearchText: (track) => track.searchText,
    getResult: (track) => track.id,
  });
}

export function createLibraryIndex(
  storedTracks: readonly Track[],
  initialSort: TrackSort,
): LibraryIndex {
  const tracksById = new Map<TrackId, Track>();
  for (const track of storedTracks) tracksById.set(track.id, track);
  const trackList = createTrackList(storedTracks.filter(isListed), initialSort);
  const favoriteList = createTrackList(storedTracks.filter(isListedFavorite), initialSort);
  /** For each track changed since `refreshLists`, the version that it had then. */
  const outdatedTracks = new Map<TrackId, Track | undefined>();
  /** Created on first use, because the first screen needs no albums. */
  let albumIndex: AlbumIndex | undefined;

  const getTrack = (trackId: TrackId): Track | undefined => tracksById.get(trackId);
  const getAlbumIndex = (): AlbumIndex => (albumIndex ??= createAlbumIndex(trackList.getItems()));

  function getTrackAlbum(trackId: TrackId): Album | undefined {
    const track = outdatedTracks.get(trackId) ?? getTrack(trackId);
    return track && getAlbumIndex().findAlbum(track);
  }

  function replaceTracks(trackIds: readonly TrackId[], tracks: readonly Track[]): void {
    const previousFavorites = trackIds.map(getTrack).filter(isListedFavorite);
    favoriteList.replaceItems(previousFavorites, tracks.filter(isListedFavorite));
    for (const track of tracks) tracksById.set(track.id, track);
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
    setUserFields: (track) => replaceTracks([track.id], [track]),
    setTracks(tracks) {
      const trackIds = tracks.map((track) => track.id);
      trackIds.forEach(markOutdated);
      replaceTracks(trackIds, tracks);
    },
    deleteTracks(trackIds) {
      trackIds.forEach(markOutdated);
      replaceTracks(trackIds, []);
      for (const trackId of trackIds) tracksById.delete(trackId);
    },
    refreshLists() {
      const removedTracks = [...outdatedTracks.values()].filter(isListed);
      const addedTracks = [...outdatedTracks.keys()].map(getTrack).filter(isListed);
      outdatedTracks.clear();
      trackList.replaceItems(removedTracks, addedTracks);
      albumIndex?.replaceTracks(removedTracks, addedTracks);
    },
  };
}
