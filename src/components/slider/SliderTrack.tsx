import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { colors, radii } from '../../theme/tokens';

export const SLIDER_SIZES = {
  horizontal: { thumb: 16, ring: 0, track: 4 },
  vertical: { thumb: 24, ring: 3, track: 6 },
} as const;

export type SliderOrientation = keyof typeof SLIDER_SIZES;

interface SliderTrackProps {
  orientation: SliderOrientation;
  length: number;
  /** The thumb's position in 0..1. */
  fraction: DerivedValue<number>;
  /** The position in 0..1 from which the fill extends to the thumb. */
  originFraction: number;
}

/** Draws a slider. It is laid out horizontally and rotated when vertical. */
export function SliderTrack({
  orientation,
  length,
  fraction,
  originFraction,
}: SliderTrackProps): ReactNode {
  const { accent } = useTheme();
  const { thumb, ring, track } = SLIDER_SIZES[orientation];

  const fillStyle = useAnimatedStyle(() => {
    const centerFraction = (fraction.get() + originFraction) / 2;
    const scaleX = Math.abs(fraction.get() - originFraction);
    return { transform: [{ translateX: (centerFraction - 0.5) * length }, { scaleX }] };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * length - thumb / 2 }],
  }));

  const thumbShape = { width: thumb, height: thumb, borderWidth: ring, borderColor: accent };
  return (
    <View
      style={[
        styles.frame,
        { width: length, height: thumb },
        orientation === 'vertical' && styles.rotated,
      ]}
    >
      <View style={[styles.track, { height: track }]}>
        <Animated.View style={[styles.fill, { backgroundColor: accent }, fillStyle]} />
      </View>
      <Animated.View style={[styles.thumb, thumbShape, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  rotated: { transform: [{ rotate: '-90deg' }] },
  track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { flex: 1 },
  thumb: { position: 'absolute', left: 0, borderRadius: radii.pill, backgroundColor: colors.white },
});
