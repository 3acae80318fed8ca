import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';
import { colors } from '../../../theme/tokens';
import { getCenteredRect, type Point } from '../drawing/geometry';
import { Gradient, type GradientStops } from '../drawing/Gradient';
import {
  DARK_PLASTIC,
  EDGE_HIGHLIGHT,
  EDGE_SHADOW,
  RECESS_COLOR,
  STEEL,
} from '../drawing/materials';
import { SvgLayer } from '../drawing/SvgLayer';

export const WINDOW_BOUNDS = { center: { x: 0, y: -2 }, width: 118, height: 38 };
export const INK_COLOR = '#1b1b1e';

/** Appended to a path with the even-odd fill rule, it cuts the window out. */
const WINDOW_PATH = 'M-40 -20H40a18 18 0 0 1 0 36H-40a18 18 0 0 1 0 -36Z';
const WINDOW_FRAME_PATH = 'M-40 -21.5H40a19.5 19.5 0 0 1 0 39H-40a19.5 19.5 0 0 1 0 -39Z';
const BODY_PATH = 'M-90 -65H90q8 0 8 8V57q0 8 -8 8H-90q-8 0 -8 -8V-57q0 -8 8 -8Z';
const LABEL_PATH = 'M-82 -56H82l5 5V29q0 4 -4 4H-83q-4 0 -4 -4V-51Z';
const HEAD_COVER_PATH = 'M-60 65L-53 41q0.6 -2 3 -2H50q2.4 0 3 2L60 65Z';
const GRIP_PATH = [40, 43, 46, 49].map((y) => `M-87 ${y}h24M87 ${y}h-24`).join('');
const SCALE_PATH = 'M-16 -5v6M-8 -3.5v3M0 -5v6M8 -3.5v3M16 -5v6';
const GLARE_PATH = 'M-10 -20h15l-14 36h-15ZM8 -20h4l-14 36h-4Z';
const SCREW_CENTERS: Point[] = [
  { x: -91.5, y: -58.5 },
  { x: 91.5, y: -58.5 },
  { x: -91.5, y: 58.5 },
  { x: 91.5, y: 58.5 },
  { x: 0, y: 47 },
];
const PAPER: GradientStops = [
  [0, '#faf6ec'],
  [1, '#e2dbca'],
];

function Screw({ x, y }: Point): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) rotate(${x + y})`}>
      <Circle r={3.3} fill={RECESS_COLOR} />
      <Gradient direction="diagonal" stops={STEEL}>
        <Circle r={2.4} />
      </Gradient>
      <Path d="M-1.4 0h2.8M0 -1.4v2.8" stroke={INK_COLOR} strokeWidth={0.6} />
    </G>
  );
}

function HeadCover(): ReactNode {
  return (
    <>
      <Gradient direction="vertical" stops={DARK_PLASTIC}>
        <Path d={HEAD_COVER_PATH} {...EDGE_HIGHLIGHT} />
      </Gradient>
      <G fill={colors.black} {...EDGE_HIGHLIGHT}>
        <Circle cx={-38} cy={56} r={4.2} />
        <Circle cx={38} cy={56} r={4.2} />
        <Rect x={-23} y={50} width={6} height={6} rx={1.5} />
        <Rect x={17} y={50} width={6} height={6} rx={1.5} />
      </G>
    </>
  );
}

/** The housing and the paper label, with an opening through which the spools show. */
export function CassetteShell(): ReactNode {
  const { accent, accentSecondary } = useTheme();
  return (
    <SvgLayer height={132}>
      <Rect
        x={-99.6}
        y={24}
        width={199.2}
        height={26}
        rx={1.5}
        fill={INK_COLOR}
        {...EDGE_HIGHLIGHT}
      />
      <Gradient direction="diagonal" stops={DARK_PLASTIC}>
        <Path
          d={BODY_PATH + WINDOW_PATH}
          fillRule="evenodd"
          {...EDGE_HIGHLIGHT}
          strokeWidth={0.9}
        />
      </Gradient>
      <Rect {...getCenteredRect(192.5, 126.5, 6)} {...EDGE_SHADOW} />
      <Path d={GRIP_PATH} {...EDGE_SHADOW} strokeWidth={1.1} strokeLinecap="round" />
      <Gradient direction="vertical" stops={PAPER}>
        <Path d={LABEL_PATH + WINDOW_PATH} fillRule="evenodd" {...EDGE_SHADOW} />
      </Gradient>
      <Path d="M-87 -2h29M87 -2h-29" stroke={INK_COLOR} strokeWidth={19} />
      <Path d="M-87 -6h29M87 -6h-29" stroke={accent} strokeWidth={7} />
      <Path d="M-87 2.5h29M87 2.5h-29" stroke={accentSecondary} strokeWidth={6} />
      <Path d={GLARE_PATH} fill={colors.white} fillOpacity={0.08} />
      <Path d={SCALE_PATH} {...EDGE_HIGHLIGHT} strokeOpacity={0.55} />
      <Path d={WINDOW_FRAME_PATH} stroke={INK_COLOR} strokeWidth={4} />
      <Path d={WINDOW_PATH} {...EDGE_HIGHLIGHT} />
      <HeadCover />
      {SCREW_CENTERS.map((center, index) => (
        <Screw key={index} {...center} />
      ))}
    </SvgLayer>
  );
}
