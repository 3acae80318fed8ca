export const SPECTRUM_BAND_COUNT = 32;

/** Every value is in 0..1, linear in decibels from -60 dBFS (0) to 0 dBFS (1). */
export interface SpectrumFrame {
  /** SPECTRUM_BAND_COUNT magnitudes, spaced logarithmically from 40 Hz to 16 kHz. */
  bands: readonly number[];
  /** The peak level of the effect chain's output. */
  level: number;
}

export const SILENT_FRAME: SpectrumFrame = {
  bands: Array<number>(SPECTRUM_BAND_COUNT).fill(0),
  level: 0,
};
