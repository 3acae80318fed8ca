import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

import { Plinth, PLINTH_RECT } from './Plinth';
import { RECORD_CENTER, RECORD_RADIUS } from './turntableGeometry';
import { VinylDeck } from './VinylDeck';
import { useTheme } from '../../../hooks/useTheme';
import { colors } from '../../../theme/tokens';
import type { DeckProps } from '../deckProps';
import { convertUnitsToDp, DECK_UNITS, getBoundsStyle, type Point } from '../drawing/geometry';
import { Gradient, type GradientStops } from '../drawing/Gradient';
import { RECESS_COLOR, ROUND_SHADOW, STEEL } from '../drawing/materials';
import { SvgLayer } from '../drawing/SvgLayer';

const VINYL_SCALE = 0.78;
const VINYL_CENTER: Point = { x: 1, y: -5 };
const PLATTER_CENTER: Point = {
  x: VINYL_CENTER.x + RECORD_CENTER.x * VINYL_SCALE,
  y: VINYL_CENTER.y + RECORD_CENTER.y * VINYL_SCALE,
};
const PLATTER_RADIUS = RECORD_RADIUS * VINYL_SCALE + 5;
const PLATTER_GLOW_RADIUS = PLATTER_RADIUS + 8;
const RIM_DOT_RADIUS = PLATTER_RADIUS - 2.4;
const RIM_DOT_DASHES = [0.01, (2 * Math.PI * RIM_DOT_RADIUS) / 150 - 0.01];
const LAMP_CENTER: Point = { x: 51, y: 75 };
const MIN_BACKLIGHT_OPACITY = 0.3;

function Platter(): ReactNode {
  return (
    <G transform={`translate(${PLATTER_CENTER.x} ${PLATTER_CENTER.y})`}>
      <Gradient direction="radial" stops={ROUND_SHADOW}>
        <Circle cx={2} cy={4} r={PLATTER_RADIUS + 9} />
      </Gradient>
      <Gradient direction="diagonal" stops={STEEL}>
        <Circle r={PLATTER_RADIUS} />
      </Gradient>
      <Circle
        r={RIM_DOT_RADIUS}
        stroke={RECESS_COLOR}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeDasharray={RIM_DOT_DASHES}
      />
    </G>
  );
}

export function WoodDeck({ size, track, motion }: DeckProps): ReactNode {
  const { accent, accentLight } = useTheme();
  const backlightStyle = useAnimatedStyle(() => ({
    opacity: MIN_BACKLIGHT_OPACITY + (1 - MIN_BACKLIGHT_OPACITY) * motion.get().bass.level,
  }));
  const lampStyle = useAnimatedStyle(() => ({ opacity: motion.get().speed }));

  const backlightShape = {
    borderRadius: convertUnitsToDp(PLINTH_RECT.rx, size),
    boxShadow: `0 0 ${convertUnitsToDp(8, size)}px ${convertUnitsToDp(2, size)}px ${accent}`,
  };
  const platterGlowStops: GradientStops = [
    [0.9, accentLight, 0],
    [0.906, accentLight],
    [0.925, accent, 0.7],
    [0.955, accent, 0.22],
    [1, accent, 0],
  ];
  const lampStops: GradientStops = [
    [0, colors.white],
    [0.3, accent],
    [0.4, accent, 0.45],
    [1, accent, 0],
  ];
  return (
    <>
      <Animated.View style={[getBoundsStyle(PLINTH_RECT), backlightShape, backlightStyle]} />
      <SvgLayer width={PLINTH_RECT.width + 2}>
        <Plinth />
        <Platter />
        <Circle cx={LAMP_CENTER.x} cy={LAMP_CENTER.y} r={2.6} fill={RECESS_COLOR} />
      </SvgLayer>
      <SvgLayer center={PLATTER_CENTER} width={2 * PLATTER_GLOW_RADIUS} style={backlightStyle}>
        <Gradient direction="radial" stops={platterGlowStops}>
          <Circle r={PLATTER_GLOW_RADIUS} />
        </Gradient>
      </SvgLayer>
      <SvgLayer center={LAMP_CENTER} width={14} style={lampStyle}>
        <Gradient direction="radial" stops={lampStops}>
          <Circle r={7} />
        </Gradient>
      </SvgLayer>
      <View style={getBoundsStyle({ center: VINYL_CENTER, width: DECK_UNITS * VINYL_SCALE })}>
        <VinylDeck size={size * VINYL_SCALE} track={track} motion={motion} />
      </View>
    </>
  );
}
