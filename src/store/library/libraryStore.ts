import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CopyIds, transferUserFields } from '../../domain/library/copiedFiles';
import { createTrack } from '../../domain/library/createTrack';
import { createLibraryIndex, type LibraryQueries } from '../../domain/library/libraryIndex';
import type { FileChange } from '../../domain/library/scanDiff';
import type { Track, TrackId } from '../../domain/track';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';

/**
 * The actions that a scan calls. A failed write throws and changes nothing, so a playlist can never
 * refer to a track that is not stored.
 */
interface ScanActions {
  getAllTracks(): Track[];
  saveFiles(changes: readonly FileChange[]): void;
  markUnavailable(trackIds: readonly TrackId[]): void;
  /** Merges the results of the two actions above into the lists and the albums. */
  refreshLists(): void;
  /** Moves the favorite, lyrics, playlist items and queue entries of each track to its copy. */
  mergeIntoCopies(copyIds: CopyIds): void;
  deleteTracks(trackIds: readonly TrackId[]): void;
}

interface LibraryState extends LibraryQueries, ScanActions {
  /** The argument of the latest `mergeIntoCopies` call. */
  copyIds: CopyIds;
  /** The tracks of the latest deletion. */
  deletedTrackIds: readonly TrackId[];
  /** The previous versions of the tracks that a scan last changed or deleted. */
  replacedTracks: readonly Track[];
  toggleFavorite(trackId: TrackId): void;
  /** Returns whether the change was stored. */
  setLrcPath(trackId: TrackId, lrcPath: string | null): boolean;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(
  { services: { fileStore }, repo, runWrite }: StoreContext,
  { settings }: { settings: SettingsStore },
): LibraryStore {
  // The index is mutable because copying 50,000 tracks for each change would not fit in a frame.
  const index = createLibraryIndex(repo.tracks.loadTracks(), settings.getState().trackSort);
  const { getTrack } = index.queries;
  /** The tracks with an edit that is not written yet. The next edit writes them too. */
  const unsavedTrackIds = new Set<TrackId>();
  let lastTrackId = repo.tracks.loadLastTrackId();

  const store: LibraryStore = createStore((set) => ({
    ...index.queries,
    copyIds: new Map(),
    deletedTrackIds: [],
    replacedTracks: [],
    toggleFavorite: (trackId) => editTrack(trackId, { isFavorite: !getTrack(trackId)?.isFavorite }),
    setLrcPath: (trackId, lrcPath) => editTrack(trackId, { lrcPath }),
    getAllTracks: index.getAllTracks,
    saveFiles: (changes) => saveScannedTracks(changes.map(applyFileChange)),
    markUnavailable: (trackIds) =>
      saveScannedTracks(getTracks(trackIds).map((track) => ({ ...track, isAvailable: false }))),
    refreshLists() {
      index.refreshLists();
      notifySubscribers();
    },
    mergeIntoCopies(copyIds) {
      for (const idPair of copyIds) {
        const [original, copy] = idPair.map(getTrack);
        if (original && copy) saveScannedTracks(transferUserFields(original, copy));
      }
      set({ copyIds });
    },
    deleteTracks(trackIds) {
      const tracks = getTracks(trackIds);
      runScanWrite(() => repo.tracks.deleteTracks(trackIds));
      index.deleteTracks(trackIds);
      set({ deletedTrackIds: trackIds, replacedTracks: tracks });
      runWrite(() => tracks.forEach(deleteLrcFile));
    },
  }));

  function notifySubscribers(): void {
    store.setState({});
  }

  function getTracks(trackIds: readonly TrackId[]): Track[] {
    return trackIds.map(getTrack).filter((track) => track !== undefined);
  }

  function editTrack(
    trackId: TrackId,
    edit: Partial<Pick<Track, 'isFavorite' | 'lrcPath'>>,
  ): boolean {
    const track = getTrack(trackId);
    if (!track) return false;
    index.setUserFields({ ...track, ...edit });
    notifySubscribers();
    unsavedTrackIds.add(trackId);
    const isSaved = runWrite(() => repo.tracks.saveTracks(getTracks([...unsavedTrackIds])));
    if (isSaved) unsavedTrackIds.clear();
    return isSaved;
  }

  function applyFileChange({ trackId, file }: FileChange): Track {
    const storedTrack = trackId === null ? undefined : getTrack(trackId);
    return createTrack(file, storedTrack ?? { id: ++lastTrackId });
  }

  function runScanWrite(write: () => void): void {
    if (!runWrite(write)) throw new Error('Writing the scan result failed.');
  }

  function saveScannedTracks(tracks: readonly Track[]): void {
    if (tracks.length === 0) return;
    const replacedTracks = getTracks(tracks.map((track) => track.id));
    runScanWrite(() => repo.tracks.saveTracks(tracks));
    index.setTracks(tracks);
    store.setState({ replacedTracks });
  }

  function deleteLrcFile({ lrcPath }: Track): void {
    if (lrcPath !== null) fileStore.deleteFile(fileStore.getDocumentUri(lrcPath));
  }

  settings.subscribe(({ trackSort }, previous) => {
    if (trackSort === previous.trackSort) return;
    index.setSort(trackSort);
    notifySubscribers();
  });
  return store;
}
