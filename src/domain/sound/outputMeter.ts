import { clamp } from '../math';

export const METER_SEGMENT_COUNT = 14;
const SEGMENT_RANGE_DB = 2.5;
/** SpectrumFrame.level spans this range, ending at 0 dBFS. */
const LEVEL_RANGE_DB = 60;

/**
 * Returns the number of lit segments for a SpectrumFrame's `level`. A negative `gainDb` is player
 * volume, which applies after the point where the level is measured.
 */
export function countLitSegments(level: number, gainDb: number): number {
  'worklet';
  const outputDb = (level - 1) * LEVEL_RANGE_DB + Math.min(gainDb, 0);
  const segmentCount = METER_SEGMENT_COUNT + Math.ceil(outputDb / SEGMENT_RANGE_DB);
  return clamp(segmentCount, 0, METER_SEGMENT_COUNT);
}
