import type { Track, TrackId } from '../track';

/** The number of consecutive track ids in a segment. A change rebuilds only its own segment. */
const SEGMENT_SIZE = 256;

/** One line of search text for each id. A query word has no whitespace, so it never spans lines. */
interface Segment {
  text: string;
  /** For each line, the offset at which the next one starts. */
  lineEndOffsets: number[];
}

/**
 * Searches concatenated text. One `indexOf` pass over contiguous memory is several times faster
 * than an `includes` call on each of 50,000 strings.
 */
interface TrackSearchIndex {
  /** Reads these tracks again after they were added, changed or deleted. */
  updateTracks(trackIds: readonly TrackId[]): void;
  /** Returns a predicate for the tracks whose search text contains all `words`. */
  createFilter(words: readonly string[]): (trackId: TrackId) => boolean;
}

/** Calls `onMatch` once for each line that contains `word`. */
function findLines(segment: Segment, word: string, onMatch: (lineIndex: number) => void): void {
  let matchOffset = segment.text.indexOf(word);
  for (let lineIndex = 0; matchOffset !== -1; lineIndex++) {
    const endOffset = segment.lineEndOffsets[lineIndex] ?? Infinity;
    if (matchOffset >= endOffset) continue;
    onMatch(lineIndex);
    matchOffset = segment.text.indexOf(word, endOffset);
  }
}

export function createTrackSearchIndex(
  getTrack: (trackId: TrackId) => Track | undefined,
): TrackSearchIndex {
  const segmentsByFirstId = new Map<TrackId, Segment>();

  function buildSegment(firstId: TrackId): Segment {
    const lines = Array.from(
      { length: SEGMENT_SIZE },
      (_, lineIndex) => getTrack(firstId + lineIndex)?.searchText ?? '',
    );
    let offset = 0;
    const lineEndOffsets = lines.map((line) => (offset += line.length + 1));
    return { text: lines.join('\n'), lineEndOffsets };
  }

  return {
    updateTracks(trackIds) {
      const firstIds = new Set(trackIds.map((trackId) => trackId - (trackId % SEGMENT_SIZE)));
      for (const firstId of firstIds) segmentsByFirstId.set(firstId, buildSegment(firstId));
    },
    createFilter(words) {
      const wordCountsById = new Uint32Array(
        Math.max(0, ...segmentsByFirstId.keys()) + SEGMENT_SIZE,
      );
      for (const [firstId, segment] of segmentsByFirstId) {
        const countWord = (lineIndex: number): void => {
          wordCountsById[firstId + lineIndex] = (wordCountsById[firstId + lineIndex] ?? 0) + 1;
        };
        for (const word of words) findLines(segment, word, countWord);
      }
      return (trackId) => wordCountsById[trackId] === words.length;
    },
  };
}
