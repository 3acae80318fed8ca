export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Rounds `value` to a multiple of `range.step` and clamps it to the range. */
export function snapToRange(value: number, range: NumberRange): number {
  // Adding 0 converts -0 to 0.
  return clamp(Math.round(value / range.step) * range.step, range.min, range.max) + 0;
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertDbToGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}
