import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, durationsMs } from '../theme/tokens';

const PRESSED_SCALE = 0.96;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalingPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every button: it shrinks while pressed and dims while disabled. */
export function ScalingPressable({ style, ...pressableProps }: ScalingPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(target: number): void {
    scale.set(withTiming(target, { duration: durationsMs.press }));
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, pressableProps.disabled && { opacity: DISABLED_OPACITY }, scaleStyle]}
      {...pressableProps}
    />
  );
}
