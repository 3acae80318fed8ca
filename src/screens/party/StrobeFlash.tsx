import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { getFlashColorIndex } from '../../domain/party/strobe';
import { useFrameLoop } from '../../hooks/useFrameLoop';
import { usePartyStore } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';

/** Flashes the palette's colors in turn for as long as it is mounted. */
export function StrobeFlash(): ReactNode {
  const palette = usePartyStore((state) => state.palette);
  const intensity = usePartyStore((state) => state.intensity);
  const rateHz = usePartyStore((state) => state.strobe.rateHz);
  // Accumulated cycles keep the phase continuous, so a change of rate adds no flash.
  const cycles = useSharedValue(0);

  useFrameLoop({ isActive: true }, (elapsedMs) => {
    'worklet';
    cycles.set(cycles.get() + (rateHz * elapsedMs) / 1000);
  });

  const flashStyle = useAnimatedStyle(() => {
    const colorIndex = getFlashColorIndex(cycles.get(), palette.length);
    if (colorIndex === null) return { opacity: 0, backgroundColor: colors.black };
    return { opacity: intensity / 100, backgroundColor: palette[colorIndex] };
  });

  return <Animated.View testID="strobe-flash" style={[StyleSheet.absoluteFill, flashStyle]} />;
}
