import { type ReactNode, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../theme/tokens';
import { getCenteredRect } from '../drawing/geometry';
import { Gradient, type GradientStops } from '../drawing/Gradient';
import { EDGE_SHADOW, RECESS_COLOR, ROUND_SHADOW, STEEL } from '../drawing/materials';

export const PLINTH_RECT = getCenteredRect(178, 176, 11);

const WALNUT: GradientStops = [
  [0, '#a06a3a'],
  [0.5, '#74441f'],
  [1, '#4a2711'],
];
const BEVEL: GradientStops = [
  [0, '#ffe2bd', 0.65],
  [0.5, '#c98d55', 0.25],
  [1, '#1c0d04', 0.7],
];

/** Returns horizontal lines at uneven intervals that all follow the same waves, like wood grain. */
function buildGrainPath(spacing: number): string {
  let path = '';
  for (let baseY = -96; baseY < 96; baseY += spacing * (1 + 0.7 * Math.sin(baseY * 12.9))) {
    for (let x = -90; x <= 90; x += 6) {
      const y = baseY + 3.2 * Math.sin(x / 41 + baseY / 23) + 0.9 * Math.sin(x / 13 - baseY / 9);
      path += `${x === -90 ? 'M' : 'L'}${x} ${y.toFixed(2)}`;
    }
  }
  return path;
}

const GRAIN_STROKES = [
  { d: buildGrainPath(15), stroke: '#2b1305', strokeOpacity: 0.11, strokeWidth: 5 },
  { d: buildGrainPath(5.5), stroke: '#2b1305', strokeOpacity: 0.24, strokeWidth: 0.7 },
  { d: buildGrainPath(2.1), stroke: '#2b1305', strokeOpacity: 0.2, strokeWidth: 0.25 },
  { d: buildGrainPath(7.3), stroke: '#f0bc85', strokeOpacity: 0.13, strokeWidth: 0.5 },
];

function PlinthControls(): ReactNode {
  return (
    <>
      <G transform="translate(-70 74)">
        <Rect {...getCenteredRect(22, 12, 3)} fill={RECESS_COLOR} fillOpacity={0.8} />
        <Gradient direction="diagonal" stops={STEEL}>
          <Rect {...getCenteredRect(20, 10, 2.2)} />
        </Gradient>
        <Path d="M-2.5 -2.5v5M0 -2.5v5M2.5 -2.5v5" {...EDGE_SHADOW} strokeWidth={0.8} />
      </G>
      <G transform="translate(71 69)">
        <Gradient direction="radial" stops={ROUND_SHADOW}>
          <Circle cx={0.8} cy={1.5} r={11.5} />
        </Gradient>
        <Gradient direction="diagonal" stops={STEEL}>
          <Circle r={9.5} />
          <Circle
            r={8.6}
            fill="none"
            {...EDGE_SHADOW}
            strokeWidth={1.8}
            strokeDasharray={[0.6, 0.9]}
          />
          <Circle r={7.4} stroke={colors.white} strokeOpacity={0.7} strokeWidth={0.4} />
        </Gradient>
        <Path d="M1.2 -1.6L3.9 -5" stroke={RECESS_COLOR} strokeWidth={1.1} strokeLinecap="round" />
      </G>
    </>
  );
}

/** The SVG elements of the wooden base and its controls. */
export function Plinth(): ReactNode {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...PLINTH_RECT} />
        </ClipPath>
      </Defs>
      <Gradient direction="diagonal" stops={WALNUT}>
        <Rect {...PLINTH_RECT} />
      </Gradient>
      <G clipPath={`url(#${clipId})`}>
        {GRAIN_STROKES.map((grain) => (
          <Path key={grain.strokeWidth} {...grain} />
        ))}
      </G>
      <Gradient direction="diagonal" paint="stroke" stops={BEVEL}>
        <Rect {...PLINTH_RECT} strokeWidth={1} />
      </Gradient>
      <PlinthControls />
    </>
  );
}
