import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryStore } from './libraryStore';
import type { StoreContext } from '../storeContext';
import { createTaskStack } from './taskStack';
import { getThumbnailPath, type Track, type TrackId } from '../../domain/track';

// More requests wait than a screen shows thumbnails, so a discarded one has scrolled out of view.
const THUMBNAIL_LIMITS = { maxRunningCount: 3, maxWaitingCount: 128 };

interface ArtworkState {
  /** Returns null until `loadArtwork` has found artwork for the track. */
  getArtworkUri(trackId: TrackId): string | null;
  /** Resolves to the thumbnail's URI, or to null when there is none. Never rejects. */
  loadArtwork(trackId: TrackId): Promise<string | null>;
  /** Requests for this track start first and are never discarded, until another track is set. */
  setPriorityTrack(trackId: TrackId): void;
}

export type ArtworkStore = StoreApi<ArtworkState>;

/** The thumbnail files are the persistent cache. An empty file records a track without artwork. */
export function createArtworkStore(
  { services: { fileStore, mediaLibrary }, runWrite }: StoreContext,
  { library }: { library: LibraryStore },
): ArtworkStore {
  const { getTrack } = library.getState();
  const { runTask } = createTaskStack(THUMBNAIL_LIMITS);
  const urisByTrackId = new Map<TrackId, string | null>();
  const requestsByPath = new Map<string, Promise<unknown>>();
  let priorityTrackId: TrackId | undefined;

  const store: ArtworkStore = createStore((_set, get) => ({
    getArtworkUri: (trackId) => urisByTrackId.get(trackId) ?? null,
    async loadArtwork(trackId) {
      const track = getTrack(trackId);
      if (track && !urisByTrackId.has(trackId)) await requestThumbnail(track);
      return get().getArtworkUri(trackId);
    },
    setPriorityTrack(trackId) {
      priorityTrackId = trackId;
    },
  }));

  function getThumbnailUri(track: Track): string {
    return fileStore.getDocumentUri(getThumbnailPath(track));
  }

  function isThumbnailCurrent(track: Track): boolean {
    const currentTrack = getTrack(track.id);
    return currentTrack !== undefined && getThumbnailPath(currentTrack) === getThumbnailPath(track);
  }

  function requestThumbnail(track: Track): Promise<unknown> {
    const path = getThumbnailPath(track);
    const request =
      requestsByPath.get(path) ??
      loadThumbnail(track)
        // An unreadable file or full storage leaves the placeholder, and the next request retries.
        .catch(() => null)
        .finally(() => requestsByPath.delete(path));
    requestsByPath.set(path, request);
    return request;
  }

  async function loadThumbnail(track: Track): Promise<void> {
    const hasPriority = (): boolean => track.id === priorityTrackId;
    const sizeBytes =
      fileStore.getSize(getThumbnailUri(track)) ??
      (await runTask(() => writeThumbnail(track), hasPriority));
    if (!isThumbnailCurrent(track)) {
      fileStore.deleteFile(getThumbnailUri(track));
      await store.getState().loadArtwork(track.id);
    } else if (sizeBytes !== null) {
      setArtworkUri(track.id, sizeBytes > 0 ? getThumbnailUri(track) : null);
    }
  }

  /** Resolves to the size of the written file in bytes, or to null when none is written. */
  async function writeThumbnail(track: Track): Promise<number | null> {
    if (!track.isAvailable) return null;
    const outputUri = getThumbnailUri(track);
    const result = await mediaLibrary.saveThumbnail(track.uri, outputUri);
    if (result === 'noArtwork') fileStore.writeBytes(outputUri, new Uint8Array());
    return fileStore.getSize(outputUri);
  }

  function setArtworkUri(trackId: TrackId, uri: string | null): void {
    const isChanged = uri !== store.getState().getArtworkUri(trackId);
    urisByTrackId.set(trackId, uri);
    if (isChanged) store.setState({});
  }

  function discardThumbnail(previousTrack: Track): void {
    runWrite(() => fileStore.deleteFile(getThumbnailUri(previousTrack)));
    if (!urisByTrackId.has(previousTrack.id)) return;
    setArtworkUri(previousTrack.id, null);
    urisByTrackId.delete(previousTrack.id);
    // The changed file may have gained artwork, and a row that shows the placeholder does not retry.
    void store.getState().loadArtwork(previousTrack.id);
  }

  library.subscribe(({ replacedTracks }, previous) => {
    if (replacedTracks === previous.replacedTracks) return;
    replacedTracks.filter((track) => !isThumbnailCurrent(track)).forEach(discardThumbnail);
  });
  return store;
}
