import type { ReactNode } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { DIFFRACTION_STOPS, getDriftDegrees, LABEL_REFLECTION_STOPS } from './reflections';
import { useTheme } from '../../../hooks/useTheme';
import { colors } from '../../../theme/tokens';
import type { DeckProps } from '../deckProps';
import { ConicDisc } from '../drawing/ConicDisc';
import { DiscLabel } from '../drawing/DiscLabel';
import { Gradient, type GradientStops } from '../drawing/Gradient';
import { EDGE_HIGHLIGHT, EDGE_SHADOW, RECESS_COLOR, STEEL } from '../drawing/materials';
import { SvgLayer } from '../drawing/SvgLayer';

const DISC_RADIUS = 96;
const DATA_RADIUS = 93.5;
const LABEL_RADIUS = 50;
/** Covers the note of the artwork placeholder. */
const HUB_RADIUS = 21;
const HOLE_RADIUS = 11;
const SURFACE_SHADING: GradientStops = [
  [0.5, colors.white, 0.3],
  [0.72, colors.white, 0.04],
  [0.9, colors.white, 0],
  [1, colors.white, 0.25],
];

export function CdDeck({ size, track, motion }: DeckProps): ReactNode {
  const { background } = useTheme();
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${getDriftDegrees(motion.get().discDegrees)}deg` }],
  }));

  return (
    <>
      <SvgLayer style={driftStyle}>
        <Circle
          r={DISC_RADIUS}
          fill={colors.white}
          fillOpacity={0.25}
          {...EDGE_HIGHLIGHT}
          strokeOpacity={0.7}
        />
        <ConicDisc
          radius={DATA_RADIUS}
          stops={DIFFRACTION_STOPS}
          stepCount={Math.ceil(size / 1.5)}
        />
        <Gradient direction="radial" stops={SURFACE_SHADING}>
          <Circle r={DATA_RADIUS} {...EDGE_SHADOW} />
        </Gradient>
        <Gradient direction="diagonal" stops={STEEL}>
          <Circle r={LABEL_RADIUS + 3} {...EDGE_SHADOW} strokeOpacity={0.25} />
        </Gradient>
        <Circle r={LABEL_RADIUS + 0.6} fill={RECESS_COLOR} />
      </SvgLayer>
      <DiscLabel size={size} track={track} motion={motion} radius={LABEL_RADIUS} />
      <SvgLayer width={2 * LABEL_RADIUS} style={driftStyle}>
        <Gradient direction="diagonal" stops={LABEL_REFLECTION_STOPS}>
          <Circle r={LABEL_RADIUS} />
        </Gradient>
        <Circle r={HUB_RADIUS + 0.6} fill={RECESS_COLOR} />
        <Gradient direction="diagonal" stops={STEEL}>
          <Circle r={HUB_RADIUS} />
        </Gradient>
        <Circle r={HUB_RADIUS - 3.2} {...EDGE_HIGHLIGHT} strokeOpacity={0.8} />
        <Circle r={HUB_RADIUS - 3.8} {...EDGE_SHADOW} strokeOpacity={0.2} />
        <Circle r={HOLE_RADIUS} fill={background} {...EDGE_HIGHLIGHT} strokeOpacity={0.9} />
      </SvgLayer>
    </>
  );
}
