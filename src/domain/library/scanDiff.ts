import { type MediaAsset, parseAsset } from './mediaAsset';
import { matchMovedFiles } from './movedFiles';
import type { AudioFile, Track, TrackId } from '../track';

const COMPARED_FIELDS = [
  'mediaStoreId',
  'uri',
  'title',
  'artist',
  'album',
  'albumArtist',
  'discNumber',
  'trackNumber',
  'durationMs',
  'modifiedAt',
] as const;

/** A file to store. `trackId` is null when the file is new to the library. */
export interface FileChange {
  trackId: TrackId | null;
  file: AudioFile;
}

/** Compares one listing of the media store with the stored tracks. */
interface ScanDiff {
  /** Must have received every stored track before the first asset is compared. */
  addStoredTracks(tracks: readonly Track[]): void;
  /** Returns the changes that do not depend on the rest of the listing. */
  compareAssets(assets: readonly MediaAsset[]): FileChange[];
  /** After the last asset, returns the remaining changes and the tracks that no asset matched. */
  completeListing(): { changes: FileChange[]; unlistedTracks: Track[] };
}

function isUpToDate(track: Track, file: AudioFile): boolean {
  return track.isAvailable && COMPARED_FIELDS.every((field) => track[field] === file[field]);
}

export function createScanDiff(): ScanDiff {
  const unmatchedTracksByPath = new Map<string, Track>();
  const storedDurationsMs = new Set<number>();
  const listedPaths = new Set<string>();
  const deferredFiles: AudioFile[] = [];
  /** These can continue a stored track, but never become a new one. */
  const systemSoundFiles = new Set<AudioFile>();

  function compareAsset(asset: MediaAsset): FileChange | null {
    const file = parseAsset(asset);
    if (!file || listedPaths.has(file.path)) return null;
    listedPaths.add(file.path);

    const track = unmatchedTracksByPath.get(file.path);
    if (track) {
      unmatchedTracksByPath.delete(file.path);
      return isUpToDate(track, file) ? null : { trackId: track.id, file };
    }
    if (asset.isSystemSound) systemSoundFiles.add(file);
    if (!storedDurationsMs.has(file.durationMs)) return { trackId: null, file };
    // Only the complete listing shows whether this file is a moved track or a new one.
    deferredFiles.push(file);
    return null;
  }

  function isAccepted(change: FileChange | null): change is FileChange {
    return change !== null && (change.trackId !== null || !systemSoundFiles.has(change.file));
  }

  return {
    addStoredTracks(tracks) {
      for (const track of tracks) {
        unmatchedTracksByPath.set(track.path, track);
        storedDurationsMs.add(track.durationMs);
      }
    },
    compareAssets: (assets) => assets.map(compareAsset).filter(isAccepted),
    completeListing() {
      const unmatchedTracks = [...unmatchedTracksByPath.values()];
      const { trackIdsByFile, remainingTracks } = matchMovedFiles(deferredFiles, unmatchedTracks);
      return {
        changes: deferredFiles
          .map((file) => ({ trackId: trackIdsByFile.get(file) ?? null, file }))
          .filter(isAccepted),
        unlistedTracks: remainingTracks,
      };
    },
  };
}
