import type { LibraryStore } from './libraryStore';
import type { TimeSlicer } from './timeSlicer';
import { planDeletion } from '../../domain/library/copiedFiles';
import { isOnVolume } from '../../domain/library/path';
import { createScanDiff } from '../../domain/library/scanDiff';
import type { Track } from '../../domain/track';
import type { MediaLibrary } from '../../services/mediaLibrary';

export interface ScanProgress {
  scannedCount: number;
  totalCount: number;
}

interface ScanOptions {
  mediaLibrary: MediaLibrary;
  library: LibraryStore;
  /** Runs every write, so an aborted scan writes nothing more and rejects. */
  timeSlicer: TimeSlicer;
  onProgress(progress: ScanProgress): void;
}

/** Brings the library up to date with the media store. Deletion is last, after a full listing. */
export async function scanLibrary(options: ScanOptions): Promise<void> {
  const { mediaLibrary, library, timeSlicer } = options;
  const { getAllTracks, markUnavailable, mergeIntoCopies, deleteTracks, refreshLists } =
    library.getState();
  try {
    const unlistedTracks = await importAssets(options);
    const missingTracks = await findMissingTracks(mediaLibrary, unlistedTracks);
    const { deletedIds, copyIds } = await timeSlicer.runStep(() =>
      planDeletion(missingTracks, getAllTracks()),
    );
    const unavailableIds = unlistedTracks
      .filter((track) => track.isAvailable && !deletedIds.has(track.id))
      .map((track) => track.id);
    await timeSlicer.processInBatches(unavailableIds, markUnavailable);
    if (copyIds.size > 0) await timeSlicer.runStep(() => mergeIntoCopies(copyIds));
    // One step, because the queue and each playlist are filtered and saved after a deletion.
    if (deletedIds.size > 0) await timeSlicer.runStep(() => deleteTracks([...deletedIds]));
  } finally {
    refreshLists();
  }
}

/** Stores new, changed and moved files. Returns the tracks that the media store does not list. */
async function importAssets(options: ScanOptions): Promise<Track[]> {
  const { mediaLibrary, library, timeSlicer, onProgress } = options;
  const { getAllTracks, saveFiles, refreshLists } = library.getState();
  const diff = createScanDiff();
  await timeSlicer.processInBatches(getAllTracks(), diff.addStoredTracks);

  const reader = mediaLibrary.createAssetReader();
  let scannedCount = 0;
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await reader.readNextPage();
    await timeSlicer.processInBatches(page.assets, (assets) => {
      saveFiles(diff.compareAssets(assets));
      scannedCount += assets.length;
      onProgress({ scannedCount, totalCount: Math.max(page.totalCount, scannedCount) });
    });
    await timeSlicer.runStep(refreshLists);
    hasNextPage = page.hasNextPage;
  }

  const { changes, unlistedTracks } = await timeSlicer.runStep(diff.completeListing);
  await timeSlicer.processInBatches(changes, saveFiles);
  return unlistedTracks;
}

/** Returns the tracks whose files are absent from a mounted volume that the app may read. */
async function findMissingTracks(
  mediaLibrary: MediaLibrary,
  unlistedTracks: readonly Track[],
): Promise<Track[]> {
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
  return unlistedTracks.filter(({ path }) => deletedPaths.has(path));
}
