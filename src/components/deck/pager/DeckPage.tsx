import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPageOffset } from './pagePosition';

const OFFSCREEN_SCALE = 0.8;

interface DeckPageProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  isSelected: boolean;
  children: ReactNode;
}

/** Slides and fades a deck. Its layers hold bitmaps, so it is mounted only while it can be seen. */
export function DeckPage({
  index,
  position,
  width,
  isSelected,
  children,
}: DeckPageProps): ReactNode {
  const [isInView, setIsInView] = useState(isSelected);

  useAnimatedReaction(
    () => Math.abs(getPageOffset(index, position.get())) < 1,
    (isNowInView) => {
      if (isNowInView !== isInView) scheduleOnRN(setIsInView, isNowInView);
    },
  );

  const slideStyle = useAnimatedStyle(() => {
    const offset = getPageOffset(index, position.get());
    const opacity = Math.max(1 - Math.abs(offset), 0);
    const scale = OFFSCREEN_SCALE + (1 - OFFSCREEN_SCALE) * opacity;
    return { opacity, transform: [{ translateX: opacity > 0 ? offset * width : 0 }, { scale }] };
  });

  return (
    // Without offscreen compositing, Android fades each layer separately and they show through.
    <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, slideStyle]}>
      {(isSelected || isInView) && children}
    </Animated.View>
  );
}
