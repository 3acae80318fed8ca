import { clamp } from '../math';

export type PlaybackStatus = 'stopped' | 'playing' | 'paused';

export const REPEAT_MODES = ['off', 'all', 'one'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export const NEXT_REPEAT_MODE: Record<RepeatMode, RepeatMode> = {
  off: 'all',
  all: 'one',
  one: 'off',
};

/** Beyond this position, "previous" restarts the current track. */
export const RESTART_THRESHOLD_MS = 3000;

export const UNKNOWN_DURATION_MS = 0;
/** Audio may run this far past a correct duration, because of rounding and encoder padding. */
const DURATION_TOLERANCE_MS = 2000;

/** A position and the time at which it held. Later positions are extrapolated from it. */
export interface PositionSnapshot {
  positionMs: number;
  /** May be `UNKNOWN_DURATION_MS`. */
  durationMs: number;
  /** Milliseconds since the Unix epoch. */
  timestampMs: number;
  isAdvancing: boolean;
}

/** Returns `durationMs`, or `UNKNOWN_DURATION_MS` when `positionMs` shows that it is too short. */
export function verifyDurationMs(durationMs: number, positionMs: number): number {
  return positionMs > durationMs + DURATION_TOLERANCE_MS ? UNKNOWN_DURATION_MS : durationMs;
}

export function clampPositionMs(positionMs: number, durationMs: number): number {
  'worklet';
  return clamp(positionMs, 0, durationMs === UNKNOWN_DURATION_MS ? Infinity : durationMs);
}

export function getPositionMs(snapshot: PositionSnapshot, nowMs: number): number {
  'worklet';
  const elapsedMs = snapshot.isAdvancing ? nowMs - snapshot.timestampMs : 0;
  return clampPositionMs(snapshot.positionMs + elapsedMs, snapshot.durationMs);
}

/** Returns `snapshot` as of `nowMs`, with `changes` applied. */
export function updateSnapshot(
  snapshot: PositionSnapshot,
  changes: Partial<PositionSnapshot>,
  nowMs: number,
): PositionSnapshot {
  return {
    ...snapshot,
    positionMs: getPositionMs(snapshot, nowMs),
    timestampMs: nowMs,
    ...changes,
  };
}
