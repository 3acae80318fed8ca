import type { ReactNode } from 'react';
import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ARM_PIVOT, getTonearmPose, STYLUS_OFFSET } from './turntableGeometry';
import { useTheme } from '../../../hooks/useTheme';
import { colors } from '../../../theme/tokens';
import type { DeckProps } from '../deckProps';
import { type Bounds, convertUnitsToDp, getCenteredRect } from '../drawing/geometry';
import { Gradient, type GradientStops } from '../drawing/Gradient';
import {
  DARK_PLASTIC,
  EDGE_HIGHLIGHT,
  EDGE_SHADOW,
  RECESS_COLOR,
  STEEL,
} from '../drawing/materials';
import { SvgLayer } from '../drawing/SvgLayer';

/** Centered on the pivot, because a view rotates around its center. */
const ARM_BOUNDS: Bounds = { center: ARM_PIVOT, width: 62, height: 262 };
const TUBE_PATH = 'M0 -27V78Q0 94 -9.3 106';
const HEADSHELL_TRANSFORM = `translate(${STYLUS_OFFSET.x} ${STYLUS_OFFSET.y}) rotate(38)`;
const HEADSHELL_PATH = 'M-3 -16H3L5.2 -11V3Q5.2 5 3.2 5H-3.2Q-5.2 5 -5.2 3V-11Z';
const SHADOW_OFFSET = 2;
/** Overlapping translucent strokes of these widths approximate a blur. */
const SHADOW_STROKE_WIDTHS = [7, 5.5, 4, 2.5];
const TUBE_COLORS = { edge: '#666d78', body: '#bcc3cd' };
const STEEL_CYLINDER: GradientStops = [
  [0, '#7b828d'],
  [0.28, '#ffffff'],
  [0.6, '#a9b0ba'],
  [1, '#555b65'],
];

function Headshell(): ReactNode {
  const { accent } = useTheme();
  return (
    <G transform={HEADSHELL_TRANSFORM}>
      <Path
        d="M5 -4Q10 -4 12 -7"
        stroke={TUBE_COLORS.body}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      <Gradient direction="horizontal" stops={STEEL_CYLINDER}>
        <Rect x={-2.9} y={-20.5} width={5.8} height={5} rx={0.8} />
      </Gradient>
      <Gradient direction="horizontal" stops={DARK_PLASTIC}>
        <Path d={HEADSHELL_PATH} {...EDGE_HIGHLIGHT} strokeOpacity={0.45} />
      </Gradient>
      <Circle cx={-2.3} cy={-6.5} r={1} fill={TUBE_COLORS.body} />
      <Circle cx={2.3} cy={-6.5} r={1} fill={TUBE_COLORS.body} />
      <Rect x={-3.4} y={-1.6} width={6.8} height={4.6} rx={1} fill={accent} />
    </G>
  );
}

export function Tonearm({ size, motion }: Pick<DeckProps, 'size' | 'motion'>): ReactNode {
  const shadowOffsetDp = convertUnitsToDp(SHADOW_OFFSET, size);
  const pose = useDerivedValue(() => getTonearmPose(motion.get().speed, motion.get().progress));
  const armStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.get().degrees}deg` }],
  }));
  const shadowStyle = useAnimatedStyle(() => {
    const { degrees, lift } = pose.get();
    const offset = shadowOffsetDp * (1 + lift);
    return {
      transform: [{ translateX: offset }, { translateY: offset }, { rotate: `${degrees}deg` }],
    };
  });

  return (
    <>
      <SvgLayer {...ARM_BOUNDS} style={shadowStyle}>
        {SHADOW_STROKE_WIDTHS.map((width) => (
          <Path
            key={width}
            d={TUBE_PATH}
            stroke={colors.black}
            strokeOpacity={0.11}
            strokeWidth={width}
          />
        ))}
        <Path
          d={HEADSHELL_PATH}
          transform={HEADSHELL_TRANSFORM}
          fill={colors.black}
          fillOpacity={0.35}
        />
      </SvgLayer>
      <SvgLayer {...ARM_BOUNDS} style={armStyle}>
        <Path d={TUBE_PATH} stroke={TUBE_COLORS.edge} strokeWidth={4} strokeLinecap="round" />
        <Path
          d={TUBE_PATH}
          stroke={TUBE_COLORS.body}
          strokeWidth={2.6}
          transform="translate(-0.3 0)"
        />
        <Path d={TUBE_PATH} stroke={colors.white} strokeWidth={0.9} transform="translate(-0.7 0)" />
        <Gradient direction="horizontal" stops={STEEL_CYLINDER}>
          <Rect x={-7.5} y={-26} width={15} height={13} rx={1.8} />
        </Gradient>
        <Path d="M-7.5 -23.5h15m-15 1.5h15m-15 1.5h15" {...EDGE_SHADOW} strokeWidth={0.3} />
        <Rect x={-7.5} y={-17.5} width={15} height={2.6} fill={RECESS_COLOR} />
        <Gradient direction="diagonal" stops={DARK_PLASTIC}>
          <Rect {...getCenteredRect(8.5, 19, 3)} {...EDGE_HIGHLIGHT} />
        </Gradient>
        <Gradient direction="diagonal" stops={STEEL}>
          <Circle r={2.4} />
        </Gradient>
        <Headshell />
      </SvgLayer>
    </>
  );
}
