import { createResponse, type FilterParameters } from './filter';

/**
 * Filters narrow toward the Nyquist frequency, so their overlap depends on the sample rate. These
 * rates span both cases: the 14 kHz band bypassed (up to 24 kHz) and active.
 */
const SAMPLE_RATES_HZ = [8000, 11025, 24000, 32000, 48000, 192000];
const LOWEST_FREQUENCY_HZ = 10;
const FREQUENCY_STEP_RATIO = 2 ** (1 / 12);
/** Covers a peak that lies between two searched frequencies or sample rates. */
const SEARCH_MARGIN_DB = 0.1;

function findPeakDb(filters: readonly FilterParameters[], sampleRateHz: number): number {
  const computeGainDb = createResponse(filters, sampleRateHz);
  const nyquistHz = sampleRateHz / 2;
  const frequenciesHz = [0, ...filters.map(({ frequencyHz }) => Math.min(frequencyHz, nyquistHz))];
  for (let nextHz = nyquistHz; nextHz > LOWEST_FREQUENCY_HZ; nextHz /= FREQUENCY_STEP_RATIO) {
    frequenciesHz.push(nextHz);
  }
  return Math.max(...frequenciesHz.map(computeGainDb));
}

/** Returns an upper bound of the gain of `filters` in series, at any frequency and sample rate. */
export function computeFilterPeakDb(filters: readonly FilterParameters[]): number {
  if (filters.every(({ gainDb }) => gainDb <= 0)) return 0;
  const peaksDb = SAMPLE_RATES_HZ.map((sampleRateHz) => findPeakDb(filters, sampleRateHz));
  return Math.max(...peaksDb) + SEARCH_MARGIN_DB;
}
