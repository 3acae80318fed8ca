import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryStore } from './libraryStore';
import { createPlaylistWriter } from './playlistWriter';
import { redirectToCopies } from '../../domain/library/copiedFiles';
import {
  appendItems,
  type Playlist,
  type PlaylistItem,
  reinsertItem,
  repositionItem,
} from '../../domain/library/playlist';
import { createPlaylistIndex } from '../../domain/library/playlistIndex';
import { type NameError, validateName } from '../../domain/name';
import type { TrackId } from '../../domain/track';
import type { StoreContext } from '../storeContext';

type CreatePlaylistResult =
  { status: 'created'; playlistId: string } | { status: 'invalid'; error: NameError };

interface PlaylistState {
  /** Sorted by name. */
  playlists: readonly Playlist[];
  getPlaylist(playlistId: string): Playlist | undefined;
  /** Returns the same array until a playlist changes, so a selector can call it. */
  searchPlaylists(query: string): readonly Playlist[];
  createPlaylist(name: string, trackIds?: readonly TrackId[]): CreatePlaylistResult;
  renamePlaylist(playlistId: string, name: string): NameError | null;
  deletePlaylist(playlistId: string): void;
  addTracks(playlistId: string, trackIds: readonly TrackId[]): void;
  moveItem(playlistId: string, fromIndex: number, toIndex: number): void;
  /** Returns the removed item, which `restoreItem` takes to undo the removal. */
  removeItem(playlistId: string, itemId: string): PlaylistItem | undefined;
  restoreItem(playlistId: string, item: PlaylistItem): void;
}

export type PlaylistStore = StoreApi<PlaylistState>;

export function createPlaylistStore(
  context: StoreContext,
  { library }: { library: LibraryStore },
): PlaylistStore {
  const { services, repo } = context;
  const index = createPlaylistIndex(repo.playlists.loadPlaylists());
  const { savePlaylists } = createPlaylistWriter(context, index.getItems());
  const { getTrack } = library.getState();
  const isInLibrary = (trackId: TrackId): boolean => getTrack(trackId) !== undefined;

  const store: PlaylistStore = createStore(() => ({
    playlists: index.getItems(),
    getPlaylist,
    searchPlaylists: index.searchItems,
    createPlaylist(name, trackIds = []) {
      const error = validateName(name);
      if (error) return { status: 'invalid', error };
      const id = services.generateUuid();
      const createdAt = Date.now();
      const items = appendTracks([], trackIds);
      replacePlaylists([], [{ id, name: name.trim(), items, createdAt, updatedAt: createdAt }]);
      return { status: 'created', playlistId: id };
    },
    renamePlaylist(playlistId, name) {
      const error = validateName(name);
      const playlist = getPlaylist(playlistId);
      if (playlist && !error) updatePlaylist(playlist, { name: name.trim() });
      return error;
    },
    deletePlaylist(playlistId) {
      const playlist = getPlaylist(playlistId);
      if (playlist) replacePlaylists([playlist], []);
    },
    addTracks: (playlistId, trackIds) =>
      editItems(playlistId, (items) => appendTracks(items, trackIds)),
    moveItem: (playlistId, fromIndex, toIndex) =>
      editItems(playlistId, (items) => repositionItem(items, fromIndex, toIndex)),
    removeItem(playlistId, itemId) {
      const removedItem = getPlaylist(playlistId)?.items.find(({ id }) => id === itemId);
      if (removedItem) editItems(playlistId, (items) => items.filter(({ id }) => id !== itemId));
      return removedItem;
    },
    restoreItem(playlistId, item) {
      if (isInLibrary(item.trackId)) editItems(playlistId, (items) => reinsertItem(items, item));
    },
  }));

  function getPlaylist(playlistId: string): Playlist | undefined {
    return index.getItems().find(({ id }) => id === playlistId);
  }

  function appendTracks(items: Playlist['items'], trackIds: readonly TrackId[]): PlaylistItem[] {
    return appendItems(items, trackIds.filter(isInLibrary), services.generateUuid());
  }

  function replacePlaylists(removedPlaylists: Playlist[], addedPlaylists: Playlist[]): void {
    index.replaceItems(removedPlaylists, addedPlaylists);
    publishPlaylists();
  }

  function publishPlaylists(): void {
    store.setState({ playlists: index.getItems() });
    savePlaylists(index.getItems());
  }

  function updatePlaylist(playlist: Playlist, changes: Partial<Playlist>): void {
    replacePlaylists([playlist], [{ ...playlist, ...changes, updatedAt: Date.now() }]);
  }

  function editItems(
    playlistId: string,
    edit: (items: Playlist['items']) => Playlist['items'],
  ): void {
    const playlist = getPlaylist(playlistId);
    if (!playlist) return;
    const items = edit(playlist.items);
    if (items !== playlist.items) updatePlaylist(playlist, { items });
  }

  /** Applies a library change, which leaves `updatedAt` as it is. */
  function editAllPlaylists(edit: (items: Playlist['items']) => Playlist['items']): void {
    for (const playlist of index.getItems()) {
      const items = edit(playlist.items);
      if (items !== playlist.items) index.replaceItems([playlist], [{ ...playlist, items }]);
    }
    publishPlaylists();
  }

  function removeDeletedTracks(items: Playlist['items']): Playlist['items'] {
    const hasTrack = (item: PlaylistItem): boolean => isInLibrary(item.trackId);
    return items.every(hasTrack) ? items : items.filter(hasTrack);
  }

  library.subscribe(({ copyIds, deletedTrackIds }, previous) => {
    if (copyIds !== previous.copyIds) editAllPlaylists((items) => redirectToCopies(items, copyIds));
    if (deletedTrackIds !== previous.deletedTrackIds) editAllPlaylists(removeDeletedTracks);
  });
  return store;
}
