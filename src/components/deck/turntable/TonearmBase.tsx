import type { ReactNode } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { ARM_PIVOT, PARKED_ARM_DEGREES } from './turntableGeometry';
import { Gradient } from '../drawing/Gradient';
import {
  DARK_PLASTIC,
  EDGE_HIGHLIGHT,
  RECESS_COLOR,
  ROUND_SHADOW,
  STEEL,
} from '../drawing/materials';
import { SvgLayer } from '../drawing/SvgLayer';

/** The fixed parts of the tonearm: its bearing and the rest on which it parks. */
export function TonearmBase(): ReactNode {
  return (
    <SvgLayer center={ARM_PIVOT} width={42} height={84}>
      <Gradient direction="radial" stops={ROUND_SHADOW}>
        <Circle cx={1} cy={2} r={19} />
      </Gradient>
      <Gradient direction="diagonal" stops={DARK_PLASTIC}>
        <Circle r={16} {...EDGE_HIGHLIGHT} />
        <G transform={`rotate(${PARKED_ARM_DEGREES})`}>
          <Rect x={-5.5} y={34} width={11} height={5.5} rx={2} {...EDGE_HIGHLIGHT} />
          <Rect x={-2} y={34} width={4} height={5.5} fill={RECESS_COLOR} />
        </G>
      </Gradient>
      <Circle r={13.4} {...EDGE_HIGHLIGHT} strokeWidth={1.6} strokeDasharray={[0.5, 3.008]} />
      <Gradient direction="diagonal" stops={STEEL}>
        <Circle r={11} />
      </Gradient>
      <Circle r={7.8} fill={RECESS_COLOR} />
    </SvgLayer>
  );
}
