import { clamp } from '../../../domain/math';
import { formatPolarPoint } from '../drawing/geometry';

const INNER_RADIUS = 67;
const MIN_LENGTH = 1.5;
const MAX_LENGTH = 31;
/** Music lies between these band magnitudes, -51 and -6 dBFS. */
const MIN_MAGNITUDE = 0.15;
const MAX_MAGNITUDE = 0.9;
const PEAK_FALLOFF_PER_BAND = 0.1;

/** Raises the neighbors of each peak, so that a pure tone moves a group of bars. */
function spreadPeaks(bands: readonly number[]): number[] {
  'worklet';
  return bands.map((_, index) =>
    bands.reduce(
      (maximum, band, otherIndex) =>
        Math.max(maximum, band - PEAK_FALLOFF_PER_BAND * Math.abs(otherIndex - index)),
      0,
    ),
  );
}

function getBarLength(magnitude: number): number {
  'worklet';
  const fraction = clamp((magnitude - MIN_MAGNITUDE) / (MAX_MAGNITUDE - MIN_MAGNITUDE), 0, 1);
  // Squaring restores some of the contrast that the decibel scale removes.
  return MIN_LENGTH + (MAX_LENGTH - MIN_LENGTH) * fraction ** 2;
}

/** Returns one path with two mirrored bars for each band, from the bass at the bottom to the top. */
export function buildBarsPath(bands: readonly number[]): string {
  'worklet';
  let path = '';
  spreadPeaks(bands).forEach((magnitude, index) => {
    const outerRadius = INNER_RADIUS + getBarLength(magnitude);
    const rightDegrees = 180 * (1 - (index + 0.5) / bands.length);
    for (const degrees of [rightDegrees, -rightDegrees]) {
      path += `M${formatPolarPoint(INNER_RADIUS, degrees)}L${formatPolarPoint(outerRadius, degrees)}`;
    }
  });
  return path;
}
