import type { ReactNode } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Rect } from 'react-native-svg';

import { WINDOW_BOUNDS } from './CassetteShell';
import { FULL_SPOOL_RADIUS, getSpoolRadius } from './spoolGeometry';
import type { DeckProps } from '../deckProps';
import { buildCirclesPath, formatPolarPoint } from '../drawing/geometry';
import { Gradient, type GradientStops } from '../drawing/Gradient';
import { EDGE_SHADOW, RECESS_COLOR } from '../drawing/materials';
import { SvgLayer } from '../drawing/SvgLayer';

const CENTER_DISTANCE = 40;
const HUB_RADIUS = 14;
const HUB_COLOR = '#f4f2ed';
const TAPE_CLAMP_COLOR = '#dc2626';
const TEETH_PATH = [0, 60, 120, 180, 240, 300]
  .map((degrees) => `M${formatPolarPoint(6, degrees)}L${formatPolarPoint(10, degrees)}`)
  .join('');
const WINDINGS_PATH = buildCirclesPath(HUB_RADIUS, FULL_SPOOL_RADIUS - 1, 1.75);
const TAPE: GradientStops = [
  [0.2, '#2e190e'],
  [0.45, '#80502f'],
  [0.8, '#2e190e'],
];

interface SpoolProps extends Pick<DeckProps, 'motion'> {
  side: 'supply' | 'takeUp';
}

export function Spool({ side, motion }: SpoolProps): ReactNode {
  const isSupply = side === 'supply';
  const center = { x: isSupply ? -CENTER_DISTANCE : CENTER_DISTANCE, y: WINDOW_BOUNDS.center.y };

  const tapeStyle = useAnimatedStyle(() => {
    const { progress } = motion.get();
    const radius = getSpoolRadius(isSupply ? 1 - progress : progress);
    return { transform: [{ scale: radius / FULL_SPOOL_RADIUS }] };
  });
  const hubStyle = useAnimatedStyle(() => {
    const degrees = isSupply ? motion.get().supplySpoolDegrees : motion.get().takeUpSpoolDegrees;
    // The tape passes below the spools from left to right, which turns them counterclockwise.
    return { transform: [{ rotate: `${-degrees % 360}deg` }] };
  });

  return (
    <>
      <SvgLayer center={center} width={2 * FULL_SPOOL_RADIUS} style={tapeStyle}>
        <Gradient direction="vertical" stops={TAPE}>
          <Circle r={FULL_SPOOL_RADIUS} />
        </Gradient>
        <Path d={WINDINGS_PATH} {...EDGE_SHADOW} strokeOpacity={0.28} />
      </SvgLayer>
      <SvgLayer center={center} width={2 * HUB_RADIUS + 2} style={hubStyle}>
        <Circle r={HUB_RADIUS} fill={HUB_COLOR} {...EDGE_SHADOW} />
        <Circle r={11} {...EDGE_SHADOW} strokeOpacity={0.15} />
        <Circle r={9} fill={RECESS_COLOR} />
        <Path d={TEETH_PATH} stroke={HUB_COLOR} strokeWidth={2.4} />
        <Rect x={-2} y={-13.7} width={4} height={2.2} rx={0.6} fill={TAPE_CLAMP_COLOR} />
      </SvgLayer>
    </>
  );
}
