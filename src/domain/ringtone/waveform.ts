import { type ClipRange, MAX_RANGE_MS } from './clip';
import { clamp } from '../math';

/** The number of peaks across the viewport, which is the part of a track in the zoomed waveform. */
export const VIEWPORT_PEAK_COUNT = 60;
export const OVERVIEW_PEAK_COUNT = 90;

const MAX_VIEWPORT_MS = 60_000;
const VIEWPORT_MARGIN_MS = (MAX_VIEWPORT_MS - MAX_RANGE_MS) / 2;
const PREFETCH_PEAK_COUNT = 3 * VIEWPORT_PEAK_COUNT;

/** Levels in 0..1 at equal intervals. A peak is null until it is decoded. */
export type Peaks = readonly (number | null)[];

/** The indices from `startIndex` up to, but not including, `endIndex`. */
export interface PeakSpan {
  startIndex: number;
  endIndex: number;
}

export function getViewportLengthMs(durationMs: number): number {
  return Math.min(durationMs, MAX_VIEWPORT_MS);
}

export function getPeakIntervalMs(durationMs: number): number {
  return getViewportLengthMs(durationMs) / VIEWPORT_PEAK_COUNT;
}

export function countPeaks(durationMs: number): number {
  return Math.ceil((durationMs * VIEWPORT_PEAK_COUNT) / getViewportLengthMs(durationMs));
}

/** Returns the viewport start nearest to `preferredMs` that leaves room to drag both edges outward. */
export function revealRange(range: ClipRange, preferredMs: number, durationMs: number): number {
  const lengthMs = getViewportLengthMs(durationMs);
  const minMs = range.endMs + VIEWPORT_MARGIN_MS - lengthMs;
  const maxMs = range.startMs - VIEWPORT_MARGIN_MS;
  return clamp(clamp(preferredMs, minMs, maxMs), 0, durationMs - lengthMs);
}

/** Returns the start of the viewport that is centered on `range`, as far as the track allows. */
export function centerRange(range: ClipRange, durationMs: number): number {
  const centeredMs = (range.startMs + range.endMs - getViewportLengthMs(durationMs)) / 2;
  return revealRange(range, centeredMs, durationMs);
}

export function getVisibleSpan(viewportStartMs: number, durationMs: number): PeakSpan {
  const offset = viewportStartMs / getPeakIntervalMs(durationMs);
  return { startIndex: Math.floor(offset), endIndex: Math.ceil(offset) + VIEWPORT_PEAK_COUNT };
}

/** Returns the first run of undecoded peaks within `span`. */
export function findMissingSpan(peaks: Peaks, span: PeakSpan): PeakSpan | null {
  const startIndex = peaks.indexOf(null, Math.max(span.startIndex, 0));
  if (startIndex === -1 || startIndex >= span.endIndex) return null;
  let endIndex = startIndex;
  while (endIndex < span.endIndex && peaks[endIndex] === null) endIndex++;
  return { startIndex, endIndex };
}

/** Returns the peaks to decode next: visible ones, then those shortly after, then shortly before. */
export function findNextSpan(peaks: Peaks, { startIndex, endIndex }: PeakSpan): PeakSpan | null {
  return (
    findMissingSpan(peaks, { startIndex, endIndex: endIndex + PREFETCH_PEAK_COUNT }) ??
    findMissingSpan(peaks, { startIndex: startIndex - PREFETCH_PEAK_COUNT, endIndex })
  );
}
