import { solveBandFilters } from './bandFilters';
import { BAND_FREQUENCIES_HZ } from './equalizer';
import { createResponse } from './filter';

const POINTS_PER_BAND = 12;
const MIN_FREQUENCY_HZ = 30;
const MAX_FREQUENCY_HZ = 18000;

/** The curve has one column for each band, with the band's frequency at the column's center. */
export function getBandPointIndex(bandIndex: number): number {
  return (bandIndex + 0.5) * POINTS_PER_BAND;
}

/** Returns `stepCount` logarithmically spaced frequencies from `startHz` up to but excluding `endHz`. */
function listFrequenciesHz(startHz: number, endHz: number, stepCount: number): number[] {
  return Array.from(
    { length: stepCount },
    (_, index) => startHz * (endHz / startHz) ** (index / stepCount),
  );
}

const CURVE_FREQUENCIES_HZ = [
  ...listFrequenciesHz(MIN_FREQUENCY_HZ, BAND_FREQUENCIES_HZ[0], POINTS_PER_BAND / 2),
  ...BAND_FREQUENCIES_HZ.flatMap((frequencyHz, bandIndex) => {
    const nextFrequencyHz = BAND_FREQUENCIES_HZ[bandIndex + 1];
    return nextFrequencyHz === undefined
      ? listFrequenciesHz(frequencyHz, MAX_FREQUENCY_HZ, POINTS_PER_BAND / 2)
      : listFrequenciesHz(frequencyHz, nextFrequencyHz, POINTS_PER_BAND);
  }),
  MAX_FREQUENCY_HZ,
];

/** Returns the band filters' combined gain at points that are evenly spaced across the columns. */
export function computeResponseCurveDb(gainsDb: readonly number[]): number[] {
  return CURVE_FREQUENCIES_HZ.map(createResponse(solveBandFilters(gainsDb)));
}
