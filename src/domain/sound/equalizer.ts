import type { NumberRange } from '../math';

export const BAND_FREQUENCIES_HZ = [60, 230, 910, 3600, 14000] as const;
export const BAND_GAIN_RANGE: NumberRange = { min: -15, max: 15, step: 0.5 };
/** The range of the bass and virtualizer strengths. */
export const STRENGTH_RANGE: NumberRange = { min: 0, max: 100, step: 1 };

export interface EqualizerValues {
  /** One gain for each entry of BAND_FREQUENCIES_HZ. */
  gainsDb: readonly number[];
  bass: number;
  virtualizer: number;
}

export const FLAT_EQUALIZER: EqualizerValues = {
  gainsDb: [0, 0, 0, 0, 0],
  bass: 0,
  virtualizer: 0,
};
