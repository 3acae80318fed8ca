import { smoothValue } from '../smoothing';

const GRAVITY_SMOOTHING_MS = 400;
/** The free fall in a running step is 1 g, and a swinging arm adds to it. */
const MIN_STROKE_G = 1.5;
/** Faster reversals are the vibration after an impact; slower ones are a swinging arm. */
const MIN_STROKE_INTERVAL_MS = 45;
const MAX_STROKE_INTERVAL_MS = 250;
const STROKES_PER_SHAKE = 4;
const LOCKOUT_MS = 1000;

interface Vector {
  x: number;
  y: number;
  z: number;
}

/** An acceleration in g, gravity included. */
export interface AccelerationSample extends Vector {
  /** On a monotonic clock. */
  timestampMs: number;
}

function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

/** Returns the signed length of `vector` along `axis`. */
function getProjection(vector: Vector, axis: Vector): number {
  return (vector.x * axis.x + vector.y * axis.y + vector.z * axis.z) / getMagnitude(axis);
}

/** Returns a high-pass filter that removes gravity from consecutive samples. */
function createGravityFilter(): (sample: AccelerationSample) => Vector {
  let gravity: AccelerationSample | undefined;
  return (sample) => {
    gravity ??= sample;
    const elapsedMs = sample.timestampMs - gravity.timestampMs;
    gravity = {
      x: smoothValue(gravity.x, sample.x, elapsedMs, GRAVITY_SMOOTHING_MS),
      y: smoothValue(gravity.y, sample.y, elapsedMs, GRAVITY_SMOOTHING_MS),
      z: smoothValue(gravity.z, sample.z, elapsedMs, GRAVITY_SMOOTHING_MS),
      timestampMs: sample.timestampMs,
    };
    return { x: sample.x - gravity.x, y: sample.y - gravity.y, z: sample.z - gravity.z };
  };
}

/**
 * Returns a sample listener that calls `onShake` after four hard strokes in alternating directions.
 * A shake within a second of the previous one is ignored, so continuous shaking counts once.
 */
export function createShakeDetector(onShake: () => void): (sample: AccelerationSample) => void {
  const removeGravity = createGravityFilter();
  let lastStroke: AccelerationSample = { x: 0, y: 0, z: 0, timestampMs: -Infinity };
  let strokeCount = 0;
  let lastShakeMs = -Infinity;

  return (sample) => {
    const { timestampMs } = sample;
    const acceleration = removeGravity(sample);
    if (getMagnitude(acceleration) < MIN_STROKE_G) return;

    const intervalMs = timestampMs - lastStroke.timestampMs;
    const isFirstStroke = intervalMs > MAX_STROKE_INTERVAL_MS;
    const isReversal =
      intervalMs >= MIN_STROKE_INTERVAL_MS &&
      getProjection(acceleration, lastStroke) <= -MIN_STROKE_G;
    if (!isFirstStroke && !isReversal) return;

    lastStroke = { ...acceleration, timestampMs };
    strokeCount = isFirstStroke ? 1 : strokeCount + 1;
    if (strokeCount < STROKES_PER_SHAKE) return;

    if (timestampMs - lastShakeMs >= LOCKOUT_MS) onShake();
    lastShakeMs = timestampMs;
  };
}
