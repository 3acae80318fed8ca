import { BAND_FREQUENCIES_HZ } from './equalizer';
import { createResponse, type FilterParameters } from './filter';

/** About two octaves wide, the band spacing, so that equal sliders give an even response. */
const BAND_Q = 0.7;
const TOLERANCE_DB = 0.001;
const MAX_ITERATION_COUNT = 100;

/** Returns one peaking filter for each band, with `gainsDb` as the filters' own gains. */
export function createBandFilters(gainsDb: readonly number[]): FilterParameters[] {
  return BAND_FREQUENCIES_HZ.map((frequencyHz, index) => ({
    type: 'peaking',
    frequencyHz,
    q: BAND_Q,
    gainDb: gainsDb[index] ?? 0,
  }));
}

/**
 * Returns band filters whose combined response equals `targetGainsDb` at the band frequencies.
 *
 * Each Jacobi iteration adds a band's remaining error to its filter. It converges because a filter
 * changes its own band by more than it changes all other bands together.
 */
export function solveBandFilters(targetGainsDb: readonly number[]): FilterParameters[] {
  let filters = createBandFilters(targetGainsDb);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const computeGainDb = createResponse(filters);
    const errorsDb = BAND_FREQUENCIES_HZ.map(
      (frequencyHz, index) => (targetGainsDb[index] ?? 0) - computeGainDb(frequencyHz),
    );
    if (errorsDb.every((errorDb) => Math.abs(errorDb) < TOLERANCE_DB)) break;
    filters = createBandFilters(
      filters.map(({ gainDb }, index) => gainDb + (errorsDb[index] ?? 0)),
    );
  }
  return filters;
}
