import { clamp, type NumberRange } from '../math';
import { getPositionMs, type PositionSnapshot, UNKNOWN_DURATION_MS } from './playback';

export const SLEEP_MINUTE_CHOICES = [15, 30, 45, 60] as const;
export const SLEEP_MINUTES_RANGE: NumberRange = { min: 1, max: 180, step: 1 };
const FADE_DURATION_MS = 10_000;

export type RunningSleepTimer =
  { state: 'running'; mode: 'minutes'; endsAt: number } | { state: 'running'; mode: 'endOfTrack' };

export type SleepTimer = { state: 'idle' | 'fired' } | RunningSleepTimer;

/** Returns null unless `text` is a whole number within `SLEEP_MINUTES_RANGE`. */
export function parseSleepMinutes(text: string): number | null {
  const minutes = Number(text);
  const isInRange = minutes >= SLEEP_MINUTES_RANGE.min && minutes <= SLEEP_MINUTES_RANGE.max;
  return isInRange && /^\d+$/.test(text.trim()) ? minutes : null;
}

/** Returns Infinity unless `timer` is running. */
export function getRemainingMs(
  timer: SleepTimer,
  position: PositionSnapshot,
  nowMs: number,
): number {
  if (timer.state !== 'running') return Infinity;
  if (timer.mode === 'minutes') return Math.max(timer.endsAt - nowMs, 0);
  return Math.max(position.durationMs - getPositionMs(position, nowMs), 0);
}

/** Returns false when no fade can precede the pause, because its time is not known. */
export function hasKnownDeadline(timer: SleepTimer, { durationMs }: PositionSnapshot): boolean {
  if (timer.state !== 'running') return false;
  return timer.mode === 'minutes' || durationMs !== UNKNOWN_DURATION_MS;
}

/** Returns the volume multiplier. It is quadratic because a linear fade sounds abrupt at its end. */
export function getFadeLevel(remainingMs: number): number {
  return clamp(remainingMs / FADE_DURATION_MS, 0, 1) ** 2;
}
