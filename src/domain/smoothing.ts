/** Moves `value` toward `target` exponentially. The result does not depend on the frame rate. */
export function smoothValue(
  value: number,
  target: number,
  elapsedMs: number,
  timeConstantMs: number,
): number {
  'worklet';
  return value + (target - value) * (1 - Math.exp(-elapsedMs / timeConstantMs));
}
