import { solveBandFilters } from './bandFilters';
import { type EqualizerValues, STRENGTH_RANGE } from './equalizer';
import type { FilterParameters } from './filter';
import { convertGainToDb } from '../math';
import { computeFilterPeakDb } from './peakResponse';

const FULL_BASS_FILTER: FilterParameters = {
  type: 'lowShelf',
  frequencyHz: 100,
  q: Math.SQRT1_2,
  gainDb: 12,
};

export interface EffectSettings {
  /** The effective gain, 0..2. */
  gain: number;
  /** FLAT_EQUALIZER while the equalizer is switched off. */
  equalizer: EqualizerValues;
  /** The hearing limit as a gain while hearing protection is active, otherwise null. */
  maxGain: number | null;
}

export interface EffectParameters {
  /** The effective gain, 0..2. */
  gain: number;
  /** 0 or negative. */
  preampDb: number;
  bands: FilterParameters[];
  bass: FilterParameters;
  /** The virtualizer's strength, 0..1. */
  virtualizer: number;
}

/** Returns the worst-case gain of the preamp, filters and virtualizer together; 0 when neutral. */
export function computePeakResponseDb({
  preampDb,
  bands,
  bass,
  virtualizer,
}: Omit<EffectParameters, 'gain'>): number {
  // StereoVirtualizer.kt raises the side signal by a factor of at most 1 + strength.
  return preampDb + (computeFilterPeakDb([...bands, bass]) + convertGainToDb(1 + virtualizer));
}

/**
 * The preamp cancels the whole peak, even where `gain` leaves headroom below `maxGain`. A gain under
 * 1 is player volume, which changes at once, while a preamp change is heard only after the buffered
 * audio: a preamp that used the headroom would exceed the limit each time the gain rises.
 */
function computePreampDb(parameters: EffectParameters, maxGain: number): number {
  const gainCorrectionDb =
    parameters.gain > maxGain ? convertGainToDb(maxGain / parameters.gain) : 0;
  return gainCorrectionDb - computePeakResponseDb(parameters);
}

export function computeEffectParameters({
  gain,
  equalizer,
  maxGain,
}: EffectSettings): EffectParameters {
  const bassStrength = equalizer.bass / STRENGTH_RANGE.max;
  const parameters: EffectParameters = {
    gain,
    preampDb: 0,
    bands: solveBandFilters(equalizer.gainsDb),
    bass: { ...FULL_BASS_FILTER, gainDb: FULL_BASS_FILTER.gainDb * bassStrength },
    virtualizer: equalizer.virtualizer / STRENGTH_RANGE.max,
  };
  if (maxGain === null) return parameters;
  return { ...parameters, preampDb: computePreampDb(parameters, maxGain) };
}
