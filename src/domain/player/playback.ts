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

/** A position and the time at which it held. Later positions are extrapolated from it. */
export interface PositionSnapshot {
  positionMs: number;
  durationMs: number;
  /** Milliseconds since the Unix epoch. */
  timestampMs: number;
  isAdvancing: boolean;
}

export function getPositionMs(snapshot: PositionSnapshot, nowMs: number): number {
  'worklet';
  const elapsedMs = snapshot.isAdvancing ? nowMs - snapshot.timestampMs : 0;
  return clamp(snapshot.positionMs + elapsedMs, 0, snapshot.durationMs);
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
