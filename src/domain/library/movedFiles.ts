import { groupItems } from './collections';
import { getBaseName, getDirectory } from './path';
import type { AudioFile, Track, TrackId } from '../track';

// A file and a track match when their durations and one of these keys are equal. The specific keys
// come first, so that files with one name and duration each keep their own track.
const MATCH_KEYS: ((file: AudioFile) => string)[] = [
  ({ path }) => `${getBaseName(getDirectory(path))}/${getBaseName(path)}`,
  ({ path, album }) => `${album}/${getBaseName(path)}`,
  ({ path }) => getBaseName(path),
  // A renamed file usually keeps its media store row.
  ({ mediaStoreId, modifiedAt }) => `${mediaStoreId}/${modifiedAt}`,
];

interface MoveMatches {
  trackIdsByFile: Map<AudioFile, TrackId>;
  remainingTracks: Track[];
}

/** Pairs `files` at unknown paths with `tracks` whose paths are no longer listed, one to one. */
export function matchMovedFiles(
  files: readonly AudioFile[],
  tracks: readonly Track[],
): MoveMatches {
  const trackIdsByFile = new Map<AudioFile, TrackId>();
  const remainingTracks = new Set(tracks);

  function matchByKey(getKey: (file: AudioFile) => string): void {
    const remainingFiles = files.filter((file) => !trackIdsByFile.has(file));
    if (remainingFiles.length === 0 || remainingTracks.size === 0) return;
    const tracksByKey = groupItems([...remainingTracks], getKey);
    for (const file of remainingFiles) {
      const track = tracksByKey.get(getKey(file))?.shift();
      if (!track) continue;
      trackIdsByFile.set(file, track.id);
      remainingTracks.delete(track);
    }
  }

  for (const getKey of MATCH_KEYS) matchByKey((file) => `${file.durationMs}/${getKey(file)}`);
  return { trackIdsByFile, remainingTracks: [...remainingTracks] };
}
