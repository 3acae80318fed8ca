import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Tonearm } from './Tonearm';
import { TonearmBase } from './TonearmBase';
import {
  INNER_GROOVE_RADIUS,
  OUTER_GROOVE_RADIUS,
  RECORD_CENTER,
  RECORD_RADIUS,
} from './turntableGeometry';
import { colors } from '../../../theme/tokens';
import type { DeckProps } from '../deckProps';
import { ConicDisc, type ConicStops } from '../drawing/ConicDisc';
import { DiscLabel } from '../drawing/DiscLabel';
import { buildCirclesPath } from '../drawing/geometry';
import { Gradient } from '../drawing/Gradient';
import { EDGE_HIGHLIGHT, RECESS_COLOR, STEEL } from '../drawing/materials';
import { SvgLayer } from '../drawing/SvgLayer';

const LABEL_RADIUS = 36;
const GROOVES_PATH = buildCirclesPath(INNER_GROOVE_RADIUS - 2, OUTER_GROOVE_RADIUS + 1, 1.25);
const TRACK_GAPS_PATH = buildCirclesPath(53, 80, 11.25);
const REFLECTION_STOPS: ConicStops = [
  [0, '#101012'],
  [45, '#1d1d21'],
  [85, '#0f0f11'],
  [104, '#161619'],
  [118, '#2c2d32'],
  [128, '#51535b'],
  [135, '#70737d'],
  [142, '#51535b'],
  [152, '#2c2d32'],
  [166, '#161619'],
  [180, '#101012'],
];

export function VinylDeck({ size, track, motion }: DeckProps): ReactNode {
  return (
    <>
      <SvgLayer center={RECORD_CENTER} width={2 * RECORD_RADIUS + 2}>
        <ConicDisc
          radius={RECORD_RADIUS}
          stops={REFLECTION_STOPS}
          stepCount={Math.ceil(size / 2.5)}
        />
        <G stroke={colors.black}>
          <Path d={GROOVES_PATH} strokeOpacity={0.5} strokeWidth={0.5} />
          <Path d={TRACK_GAPS_PATH} strokeOpacity={0.65} strokeWidth={1.4} />
          <Circle r={RECORD_RADIUS - 1.6} strokeOpacity={0.55} strokeWidth={2} />
        </G>
        <Circle r={INNER_GROOVE_RADIUS - 2.5} fill={colors.black} fillOpacity={0.6} />
        <Circle r={LABEL_RADIUS + 1.5} fill={colors.black} />
        <Circle r={RECORD_RADIUS} {...EDGE_HIGHLIGHT} />
      </SvgLayer>
      <DiscLabel
        size={size}
        track={track}
        motion={motion}
        center={RECORD_CENTER}
        radius={LABEL_RADIUS}
      />
      <SvgLayer center={RECORD_CENTER} width={2 * LABEL_RADIUS}>
        <Circle r={LABEL_RADIUS - 0.3} {...EDGE_HIGHLIGHT} />
        <Circle r={12} stroke={colors.black} strokeOpacity={0.16} strokeWidth={0.8} />
        <Circle r={3.2} fill={RECESS_COLOR} />
        <Gradient direction="diagonal" stops={STEEL}>
          <Circle r={2.4} />
        </Gradient>
      </SvgLayer>
      <TonearmBase />
      <Tonearm size={size} motion={motion} />
    </>
  );
}
