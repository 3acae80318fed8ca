import { findPartitionIndex } from './array';
import type { LyricLine } from './lyrics';

/** The lines that share one time, such as a lyric and its translation. */
export interface LyricRow {
  timeMs: number;
  /** Empty for an instrumental gap. */
  texts: string[];
}

/** A shorter wait for the first line gets no instrumental row. */
const MIN_INTRO_DURATION_MS = 5000;

/** Groups sorted `lines` by time, merges consecutive gaps and adds a gap for a long intro. */
export function groupLyricLines(lines: readonly LyricLine[]): LyricRow[] {
  const textsByTime = new Map<number, Set<string>>();
  if (lines[0] && lines[0].timeMs >= MIN_INTRO_DURATION_MS) textsByTime.set(0, new Set());
  for (const { timeMs, text } of lines) {
    const texts = textsByTime.get(timeMs) ?? new Set();
    if (text !== '') texts.add(text);
    textsByTime.set(timeMs, texts);
  }
  return [...textsByTime]
    .map(([timeMs, texts]) => ({ timeMs, texts: [...texts] }))
    .filter((row, index, rows) => row.texts.length > 0 || rows[index - 1]?.texts.length !== 0);
}

/** Returns the index of the last row with `timeMs <= positionMs`, or -1. */
export function findCurrentRowIndex(rows: readonly LyricRow[], positionMs: number): number {
  return findPartitionIndex(rows, (row) => row.timeMs <= positionMs) - 1;
}
