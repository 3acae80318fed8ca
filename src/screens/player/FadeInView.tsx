import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../theme/tokens';

const FADE_ANIMATION = { duration: durationsMs.trackChange, easing: Easing.out(Easing.cubic) };

interface FadeInViewProps extends ViewProps {
  /** The horizontal distance from which the view slides in. */
  startOffsetX?: number;
}

/** Fades in when it mounts. A new `key` repeats the animation. */
export function FadeInView({ startOffsetX = 0, style, ...viewProps }: FadeInViewProps): ReactNode {
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * startOffsetX }],
  }));

  useEffect(() => progress.set(withTiming(1, FADE_ANIMATION)), [progress]);

  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
