import type { LibraryStore } from './libraryStore';
import { splitIntoBatches } from '../domain/library/collections';
import { isOnVolume } from '../domain/library/path';
import { createScanDiff } from '../domain/library/scanDiff';
import type { Track, TrackId } from '../domain/track';
import type { MediaLibrary } from '../services/mediaLibrary';

/** The number of rows that are compared and written without yielding to the event loop. */
const BATCH_SIZE = 250;

export interface ScanProgress {
  scannedCount: number;
  totalCount: number;
}

interface ScanOptions {
  mediaLibrary: MediaLibrary;
  library: LibraryStore;
  /** Once it is aborted, the scan writes nothing more and rejects. */
  signal: AbortSignal;
  onProgress(progress: ScanProgress): void;
}

/** Brings the library up to date with the media store. Deletion is last, after a full listing. */
export async function scanLibrary(options: ScanOptions): Promise<void> {
  const { mediaLibrary, library, signal } = options;
  const { markUnavailable, deleteTracks, refreshLists } = library.getState();
  try {
    const unlistedTracks = await importAssets(options);
    const deletedIds = await findDeletedTrackIds(mediaLibrary, unlistedTracks);
    const unavailableIds = unlistedTracks
      .filter((track) => track.isAvailable && !deletedIds.has(track.id))
      .map((track) => track.id);
    await processInBatches(unavailableIds, signal, markUnavailable);
    throwIfAborted(signal);
    // One call, because the queue and each playlist are filtered and saved after a deletion.
    if (deletedIds.size > 0) deleteTracks([...deletedIds]);
  } finally {
    refreshLists();
  }
}

/** Stores new, changed and moved files. Returns the tracks that the media store does not list. */
async function importAssets(options: ScanOptions): Promise<Track[]> {
  const { mediaLibrary, library, signal, onProgress } = options;
  const { getAllTracks, saveFiles, refreshLists } = library.getState();
  const reader = mediaLibrary.createAssetReader();
  const diff = createScanDiff(getAllTracks());
  let scannedCount = 0;
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await reader.readNextPage();
    await processInBatches(page.assets, signal, (assets) => {
      saveFiles(diff.compareAssets(assets));
      scannedCount += assets.length;
      onProgress({ scannedCount, totalCount: Math.max(page.totalCount, scannedCount) });
    });
    refreshLists();
    await yieldAfterRows(page.assets.length);
    hasNextPage = page.hasNextPage;
  }
  const { changes, unlistedTracks } = diff.completeListing();
  await processInBatches(changes, signal, saveFiles);
  return unlistedTracks;
}

/** A file counts as deleted when it is absent from a mounted volume that the app may read. */
async function findDeletedTrackIds(
  mediaLibrary: MediaLibrary,
  unlistedTracks: readonly Track[],
): Promise<Set<TrackId>> {
  async function filterMountedPaths(paths: string[]): Promise<string[]> {
    const volumePaths = await mediaLibrary.getMountedVolumePaths();
    return paths.filter((path) => isOnVolume(path, volumePaths));
  }

  const mountedPaths = await filterMountedPaths(unlistedTracks.map((track) => track.path));
  const missingPaths = await mediaLibrary.findMissingPaths(mountedPaths);
  // The volume or the permission can be lost while the files are checked.
  const deletedPaths = new Set(await filterMountedPaths(missingPaths));
  const permission = await mediaLibrary.getPermission();
  if (permission !== 'granted') throw new Error(`Permission became ${permission} during the scan.`);
  return new Set(unlistedTracks.filter(({ path }) => deletedPaths.has(path)).map(({ id }) => id));
}

async function processInBatches<Row>(
  rows: readonly Row[],
  signal: AbortSignal,
  processBatch: (batch: Row[]) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    throwIfAborted(signal);
    processBatch(batch);
    await yieldAfterRows(batch.length);
  }
}

/** Lets input and rendering run. Less than a batch of work does not justify a frame's delay. */
async function yieldAfterRows(rowCount: number): Promise<void> {
  if (rowCount >= BATCH_SIZE) await new Promise((resolve) => setTimeout(resolve, 0));
}

/** React Native's AbortSignal has no throwIfAborted method. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The scan was aborted.');
}
