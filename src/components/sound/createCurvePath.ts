interface CurveScale {
  width: number;
  /** The y coordinate of 0 dB. */
  zeroY: number;
  heightPerDb: number;
}

/** Returns an SVG path through the evenly spaced points of `curveDb`. */
export function createCurvePath(curveDb: readonly number[], scale: CurveScale): string {
  'worklet';
  const points = curveDb.map((gainDb, index) => {
    const x = (index / (curveDb.length - 1)) * scale.width;
    const y = scale.zeroY - gainDb * scale.heightPerDb;
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}
