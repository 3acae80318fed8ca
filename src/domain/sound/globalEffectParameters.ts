import type { EffectParameters } from './effectParameters';
import { createResponse } from './filter';
import { clamp, convertGainToDb } from '../math';

/** The upper edges of the global effect's bands. */
export const GLOBAL_CUTOFFS_HZ: readonly number[] = [
  94, 188, 281, 375, 563, 750, 1125, 1500, 2250, 3000, 4500, 6000, 9000, 12000, 16000, 20000,
];

const LOWEST_BAND_EDGE_HZ = 40;
const MAX_HEADROOM_DB = 6;

const BAND_CENTERS_HZ = GLOBAL_CUTOFFS_HZ.map((cutoffHz, index) =>
  Math.sqrt(cutoffHz * (GLOBAL_CUTOFFS_HZ[index - 1] ?? LOWEST_BAND_EDGE_HZ)),
);

/** The effect settings in the units of Android's audio-effect classes. 0 is neutral. */
export interface GlobalEffectParameters {
  /** 0 or positive. */
  gainMillibels: number;
  /** 0 or negative. */
  inputGainDb: number;
  /** One gain for each entry of GLOBAL_CUTOFFS_HZ. */
  bandGainsDb: number[];
  virtualizerPermille: number;
}

/** A `gain` under 1 is treated as 1, because the global effect can reach alarms. */
export function computeGlobalEffectParameters({
  gain,
  preampDb,
  bands,
  bass,
  virtualizer,
}: EffectParameters): GlobalEffectParameters {
  const responseDb = BAND_CENTERS_HZ.map(createResponse([...bands, bass]));
  // Android's limiter follows the RMS level and lets peaks clip, so raised bands need headroom.
  const headroomDb = clamp(Math.max(...responseDb), 0, MAX_HEADROOM_DB);
  // The full hearing protection preamp would lower alarms, so the bands are capped instead.
  const maxBandGainDb = preampDb < 0 ? headroomDb : Infinity;
  return {
    gainMillibels: Math.floor(100 * convertGainToDb(Math.max(gain, 1))),
    inputGainDb: 0 - headroomDb,
    bandGainsDb: responseDb.map((gainDb) => Math.min(gainDb, maxBandGainDb)),
    virtualizerPermille: Math.round(1000 * virtualizer),
  };
}
