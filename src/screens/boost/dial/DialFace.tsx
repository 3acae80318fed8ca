import { memo, type ReactNode } from 'react';
import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { DialLayer } from './DialLayer';
import { createArcPath, createTicksPath, FACE_RADIUS, RING_WIDTH } from './dialLayout';
import { BOOST_RANGE } from '../../../domain/sound/gain';
import { useTheme } from '../../../hooks/useTheme';
import { colors } from '../../../theme/tokens';

/** The parts of the dial that do not depend on the level: the disc, the track and the ticks. */
export const DialFace = memo(function DialFace(): ReactNode {
  const { background, accentLight } = useTheme();
  const { min, max } = BOOST_RANGE;
  return (
    <DialLayer>
      <Defs>
        <RadialGradient id="dialHighlight" cx="35%" cy="20%" fx="35%" fy="20%" r="85%">
          <Stop offset={0} stopColor={accentLight} stopOpacity={0.16} />
          <Stop offset={1} stopColor={accentLight} stopOpacity={0.01} />
        </RadialGradient>
        <LinearGradient id="dialRim" x1="0%" y1="0%" x2="40%" y2="100%">
          <Stop offset={0} stopColor={colors.white} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.white} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <Circle r={FACE_RADIUS} fill={background} />
      <Circle r={FACE_RADIUS} fill="url(#dialHighlight)" stroke="url(#dialRim)" />
      <G strokeLinecap="round">
        <Path d={createArcPath(min, max)} stroke={colors.outline} strokeWidth={RING_WIDTH} />
        <Path d={createTicksPath(min, max)} stroke={colors.inactive} strokeWidth={1.5} />
      </G>
    </DialLayer>
  );
});
