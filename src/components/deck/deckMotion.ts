import { getSpoolDegreesPerSecond } from './cassette/spoolGeometry';
import { clamp } from '../../domain/math';
import { advanceBassPulse, type BassPulse, IDLE_BASS_PULSE } from '../../domain/party/bassPulse';
import { smoothValue } from '../../domain/smoothing';
import { SILENT_FRAME } from '../../domain/sound/spectrum';

/** 33⅓ revolutions per minute. */
const DISC_DEGREES_PER_SECOND = 200;
const SPIN_UP_MS = 700;
export const RUN_DOWN_MS = 1200;
const BAR_ATTACK_MS = 25;
const BAR_DECAY_MS = 220;
const PROGRESS_SMOOTHING_MS = 180;

export interface DeckTransport {
  isPlaying: boolean;
  /** The position in the track, in 0..1. */
  progress: number;
}

/** Everything that moves in any deck, at one instant. */
export interface DeckMotion {
  /** The motor speed, from 0 (stopped) to 1 (nominal). */
  speed: number;
  /** Follows the transport's progress, so that a seek moves the tonearm and the tape smoothly. */
  progress: number;
  discDegrees: number;
  supplySpoolDegrees: number;
  takeUpSpoolDegrees: number;
  /** The spectrum bands, with a fast attack and a slow decay. */
  bands: readonly number[];
  bass: BassPulse;
}

export const STOPPED_MOTION: DeckMotion = {
  speed: 0,
  progress: 0,
  discDegrees: 0,
  supplySpoolDegrees: 0,
  takeUpSpoolDegrees: 20,
  bands: SILENT_FRAME.bands,
  bass: IDLE_BASS_PULSE,
};

export function advanceDeckMotion(
  motion: DeckMotion,
  transport: DeckTransport,
  bands: readonly number[],
  elapsedMs: number,
): DeckMotion {
  'worklet';
  const speedChange = transport.isPlaying ? elapsedMs / SPIN_UP_MS : -elapsedMs / RUN_DOWN_MS;
  const speed = clamp(motion.speed + speedChange, 0, 1);
  const motorSeconds = (speed * elapsedMs) / 1000;
  const { progress } = motion;
  return {
    speed,
    progress: smoothValue(progress, transport.progress, elapsedMs, PROGRESS_SMOOTHING_MS),
    discDegrees: motion.discDegrees + DISC_DEGREES_PER_SECOND * motorSeconds,
    supplySpoolDegrees:
      motion.supplySpoolDegrees + getSpoolDegreesPerSecond(1 - progress) * motorSeconds,
    takeUpSpoolDegrees:
      motion.takeUpSpoolDegrees + getSpoolDegreesPerSecond(progress) * motorSeconds,
    bands: motion.bands.map((band, index) => {
      const target = bands[index] ?? 0;
      return smoothValue(band, target, elapsedMs, target > band ? BAR_ATTACK_MS : BAR_DECAY_MS);
    }),
    bass: advanceBassPulse(motion.bass, bands, elapsedMs),
  };
}

/** Returns the still pose that shows `transport`, with the rotations of `motion` retained. */
export function settleDeckMotion(motion: DeckMotion, transport: DeckTransport): DeckMotion {
  const { bands, bass } = STOPPED_MOTION;
  const speed = transport.isPlaying ? 1 : 0;
  return { ...motion, speed, progress: transport.progress, bands, bass };
}
