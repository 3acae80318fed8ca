import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useGlowMotion } from './useGlowMotion';
import { ConicDisc, type ConicStops } from '../../components/deck/drawing/ConicDisc';
import type { Palette } from '../../domain/party/party';
import { usePartyStore } from '../../hooks/useStores';
import { colors, radii } from '../../theme/tokens';

/** The wheel is rasterized at this size and stretched by the GPU, which keeps its bitmap small. */
const WHEEL_SIZE = 128;
const WHEEL_STEP_COUNT = 240;
const SOLID_SECTOR_FRACTION = 0.3;
/** Above √2, so that the stretched wheel covers the corners and the area of the system bars. */
const WHEEL_OVERSCAN = 1.6;
const RIM_WIDTH = 4;
/** The distance from the screen's edge to the middle of the mask's blurred edge. */
const GLOW_WIDTH = 9;
const BLUR_RADIUS = 24;
/** Moves the blurred edge clear of the mask's own hard edge. */
const SHADOW_SPREAD = 32;
/** The distance by which the glow extends inward at full bass. */
const PULSE_WIDTH = 9;
const DIMMER_OPACITY_RANGE = [0.5, 0.1];

/** Each color is solid for the first part of its sector and then blends into the next. */
function getWheelStops(palette: Palette): ConicStops {
  const sectorDegrees = 360 / palette.length;
  const closedPalette = [...palette, ...palette.slice(0, 1)];
  const stops = closedPalette.flatMap((color, index): ConicStops => [
    [index * sectorDegrees, color],
    [(index + SOLID_SECTOR_FRACTION) * sectorDegrees, color],
  ]);
  return stops.filter(([degrees]) => degrees <= 360);
}

const ColorWheel = memo(function ColorWheel(): ReactNode {
  const palette = usePartyStore((state) => state.palette);
  return (
    <Svg width={WHEEL_SIZE} height={WHEEL_SIZE} viewBox="-100 -100 200 200">
      <ConicDisc radius={100} stops={getWheelStops(palette)} stepCount={WHEEL_STEP_COUNT} />
    </Svg>
  );
});

/** A rotating color wheel, covered by a black mask with a blurred edge except at the screen's rim. */
export function EdgeGlow(): ReactNode {
  const { width, height } = useWindowDimensions();
  const intensity = usePartyStore((state) => state.intensity);
  const { rotationDegrees, bassLevel } = useGlowMotion();

  const wheelStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get()}deg` }],
  }));
  const dimmerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(bassLevel.get(), [0, 1], DIMMER_OPACITY_RANGE),
  }));
  const maskStyle = useAnimatedStyle(() => {
    const shrinkage = 2 * PULSE_WIDTH * bassLevel.get();
    return { transform: [{ scaleX: 1 - shrinkage / width }, { scaleY: 1 - shrinkage / height }] };
  });

  const stretchStyle = {
    // The square root keeps the glow visible at the lowest intensity.
    opacity: Math.sqrt(intensity / 100),
    transform: [
      { scaleX: (width * WHEEL_OVERSCAN) / WHEEL_SIZE },
      { scaleY: (height * WHEEL_OVERSCAN) / WHEEL_SIZE },
    ],
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {/* Android cannot skew one view, so the stretch and the rotation are on separate views. */}
      <View style={stretchStyle}>
        <Animated.View testID="glow-wheel" style={wheelStyle}>
          <ColorWheel />
        </Animated.View>
      </View>
      <Animated.View testID="glow-dimmer" style={[styles.dimmer, dimmerStyle]} />
      <Animated.View style={[styles.mask, maskStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.hero,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  dimmer: {
    position: 'absolute',
    inset: RIM_WIDTH,
    borderRadius: radii.hero - RIM_WIDTH,
    backgroundColor: colors.black,
  },
  mask: {
    position: 'absolute',
    inset: GLOW_WIDTH + SHADOW_SPREAD,
    backgroundColor: colors.black,
    boxShadow: `0 0 ${BLUR_RADIUS}px ${SHADOW_SPREAD}px ${colors.black}`,
    borderRadius: radii.artwork,
  },
});
