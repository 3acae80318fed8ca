import { type ReactNode, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { createCurvePath } from './createCurvePath';
import { computeResponseCurveDb } from '../../domain/sound/responseCurve';
import { useTheme } from '../../hooks/useTheme';
import { colors, radii } from '../../theme/tokens';

const WIDTH = 56;
const HEIGHT = 36;
const PADDING = 7;
/** The gain drawn at the tile's edge, unless the curve exceeds it. */
const MIN_RANGE_DB = 6;

function createThumbnailPath(gainsDb: readonly number[]): string {
  const curveDb = computeResponseCurveDb(gainsDb);
  const rangeDb = Math.max(MIN_RANGE_DB, ...curveDb.map(Math.abs));
  return createCurvePath(curveDb, {
    width: WIDTH - 2 * PADDING,
    zeroY: HEIGHT / 2,
    heightPerDb: (HEIGHT / 2 - PADDING) / rangeDb,
  });
}

interface PresetThumbnailProps {
  gainsDb: readonly number[];
  isSelected: boolean;
}

export function PresetThumbnail({ gainsDb, isSelected }: PresetThumbnailProps): ReactNode {
  const { accent } = useTheme();
  const path = useMemo(() => createThumbnailPath(gainsDb), [gainsDb]);
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect
        width={WIDTH}
        height={HEIGHT}
        rx={radii.artwork}
        fill={isSelected ? accent : colors.tile}
      />
      <Path
        d={path}
        transform={`translate(${PADDING} 0)`}
        fill="none"
        stroke={isSelected ? colors.textOnAccent : accent}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
