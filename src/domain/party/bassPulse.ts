import { clamp } from '../math';
import { smoothValue } from '../smoothing';

/** The spectrum bands from 40 Hz to about 120 Hz. */
const BASS_BAND_COUNT = 6;
/** The part of the spectrum's 60 dB scale, below the recent peak, that maps to levels 0..1. */
const DYNAMIC_RANGE = 0.2;
/** Keeps near-silence from being normalized to a full pulse. */
const MIN_PEAK = 0.5;
const PEAK_DECAY_PER_MS = 0.00003;
const ATTACK_MS = 30;
const DECAY_MS = 170;
/** A smaller increase does not start a rise, so that noise cannot delay the next beat. */
const MIN_RISE = 0.15;
/** WCAG 2.3.1 allows at most three flashes in any second. */
const MIN_RISE_INTERVAL_MS = 340;

/** The state of a light that follows the bass. */
export interface BassPulse {
  /** The brightness, in 0..1. */
  level: number;
  /** The recent maximum of the bass magnitude. */
  peak: number;
  isRising: boolean;
  sinceRiseStartMs: number;
}

export const IDLE_BASS_PULSE: BassPulse = {
  level: 0,
  peak: MIN_PEAK,
  isRising: false,
  sinceRiseStartMs: MIN_RISE_INTERVAL_MS,
};

/** Follows the bass of `bands`. For any input, `level` starts to rise at most three times a second. */
export function advanceBassPulse(
  pulse: BassPulse,
  bands: readonly number[],
  elapsedMs: number,
): BassPulse {
  'worklet';
  const bassSum = bands.slice(0, BASS_BAND_COUNT).reduce((sum, band) => sum + band, 0);
  const magnitude = bassSum / BASS_BAND_COUNT;
  const peak = Math.max(magnitude, pulse.peak - PEAK_DECAY_PER_MS * elapsedMs, MIN_PEAK);
  const target = clamp(1 - (peak - magnitude) / DYNAMIC_RANGE, 0, 1);

  const sinceRiseStartMs = pulse.sinceRiseStartMs + elapsedMs;
  const isRising = pulse.isRising
    ? target > pulse.level
    : target > pulse.level + MIN_RISE && sinceRiseStartMs >= MIN_RISE_INTERVAL_MS;
  const level = isRising
    ? smoothValue(pulse.level, target, elapsedMs, ATTACK_MS)
    : smoothValue(pulse.level, Math.min(target, pulse.level), elapsedMs, DECAY_MS);

  const isRiseStart = isRising && !pulse.isRising;
  return { level, peak, isRising, sinceRiseStartMs: isRiseStart ? 0 : sinceRiseStartMs };
}
