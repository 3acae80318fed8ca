import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { useGlowMotion } from './useGlowMotion';
import { ConicDisc, type ConicStops } from '../../components/deck/drawing/ConicDisc';
import { usePartyStore } from '../../hooks/useStores';
import { colors, radii } from '../../theme/tokens';

/** The wheel is rasterized at this size and stretched by the GPU, which keeps its bitmap small. */
const WHEEL_SIZE = 128;
const WHEEL_STEP_COUNT = 240;
/** Above √2, so that the stretched wheel covers the corners of the screen. */
const WHEEL_OVERSCAN = 1.45;
const RIM_WIDTH = 4;
const GLOW_WIDTH = 20;
/** The distance by which the glow extends inward at full bass. */
const PULSE_WIDTH = 14;
const DIMMER_OPACITY_RANGE = [0.4, 0];

const ColorWheel = memo(function ColorWheel(): ReactNode {
  const palette = usePartyStore((state) => state.palette);
  const closedPalette = [...palette, ...palette.slice(0, 1)];
  const stops: ConicStops = closedPalette.map((color, index) => [
    (360 * index) / palette.length,
    color,
  ]);
  return (
    <Svg width={WHEEL_SIZE} height={WHEEL_SIZE} viewBox="-100 -100 200 200">
      <ConicDisc radius={100} stops={stops} stepCount={WHEEL_STEP_COUNT} />
    </Svg>
  );
});

/** A rotating color wheel, covered by a black mask with a blurred edge except at the screen's rim. */
export function EdgeGlow(): ReactNode {
  const { width, height } = useSafeAreaFrame();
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
    inset: 3 * GLOW_WIDTH,
    backgroundColor: colors.black,
    boxShadow: `0 0 ${1.2 * GLOW_WIDTH}px ${2 * GLOW_WIDTH}px ${colors.black}`,
    borderRadius: radii.artwork,
  },
});
