import { snapToRange } from '../math';
import type { TrackId } from '../track';

export const MIN_CLIP_MS = 1000;
export const TRIM_STEP_MS = 100;
/** A range may exceed the clip limit while it is edited, up to what the zoomed waveform shows. */
export const MAX_RANGE_MS = 55_000;
const MAX_CLIP_MS = 40_000;
const DEFAULT_CLIP_MS = 30_000;
const MAX_FADE_IN_MS = 2000;

// A file name has 255 bytes, and the media store adds a prefix and a counter to a published copy.
const MAX_NAME_BYTES = 200;
// Characters that shared storage reserves or that java.net.URI rejects, and unpaired surrogates.
const UNSAFE_CHARACTERS = /[\s\u0000-\u001f\u007f-\u009f\ud800-\udfff"#%*/:<>?\\^`|]+/gu;

export interface ClipRange {
  startMs: number;
  endMs: number;
}

export type ClipEdge = keyof ClipRange;

export interface ClipOptions extends ClipRange {
  fadeIn: boolean;
}

export interface RingtoneClip extends ClipOptions {
  id: string;
  /** The track may no longer exist. */
  sourceTrackId: TrackId;
  /** The file name without its extension. */
  name: string;
  outputUri: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

export function getLengthMs({ startMs, endMs }: ClipRange): number {
  return endMs - startMs;
}

export function isValidClip(range: ClipRange): boolean {
  return getLengthMs(range) >= MIN_CLIP_MS && getLengthMs(range) <= MAX_CLIP_MS;
}

/** The fade covers at most half of a clip, so that a short clip reaches its full level. */
export function getFadeInMs(options: ClipOptions): number {
  return options.fadeIn ? Math.min(MAX_FADE_IN_MS, getLengthMs(options) / 2) : 0;
}

/** Returns the multiple of TRIM_STEP_MS within `minMs`..`maxMs` that is nearest to `timeMs`. */
function snapTime(timeMs: number, minMs: number, maxMs: number): number {
  const max = maxMs - (maxMs % TRIM_STEP_MS);
  return snapToRange(timeMs, { min: minMs, max, step: TRIM_STEP_MS });
}

export function createDefaultRange(durationMs: number): ClipRange {
  return { startMs: 0, endMs: snapTime(DEFAULT_CLIP_MS, 0, durationMs) };
}

/** Moves `edge` to `timeMs`. It stops at the track's ends and one step from the other edge. */
export function moveEdge(
  { startMs, endMs }: ClipRange,
  edge: ClipEdge,
  timeMs: number,
  durationMs: number,
): ClipRange {
  if (edge === 'startMs') {
    const minMs = Math.max(endMs - MAX_RANGE_MS, 0);
    return { startMs: snapTime(timeMs, minMs, endMs - TRIM_STEP_MS), endMs };
  }
  const maxMs = Math.min(startMs + MAX_RANGE_MS, durationMs);
  return { startMs, endMs: snapTime(timeMs, startMs + TRIM_STEP_MS, maxMs) };
}

/** Moves `range` to begin at `timeMs`, within the track and with its length unchanged. */
export function moveRange(range: ClipRange, timeMs: number, durationMs: number): ClipRange {
  const startMs = snapTime(timeMs, 0, durationMs - getLengthMs(range));
  return { startMs, endMs: startMs + getLengthMs(range) };
}

function truncateUtf8(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let result = '';
  for (const codePoint of text) {
    if (encoder.encode(result + codePoint).length > maxBytes) break;
    result += codePoint;
  }
  return result;
}

/** Returns a file name without an extension, or an empty string if nothing of `title` is usable. */
export function sanitizeFileName(title: string): string {
  const safeTitle = title
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(UNSAFE_CHARACTERS, ' ')
    // A leading dot hides a file from the media store.
    .replace(/^[. ]+/, '');
  return truncateUtf8(safeTitle, MAX_NAME_BYTES).trimEnd();
}

/** Returns the first of "name", "name (2)", "name (3)" and so on that is not taken. */
export function findUnusedName(baseName: string, isTaken: (name: string) => boolean): string {
  let name = baseName;
  for (let copyNumber = 2; isTaken(name); copyNumber++) name = `${baseName} (${copyNumber})`;
  return name;
}
