import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useIsAnimating } from '../../hooks/useIsAnimating';
import { useTheme } from '../../hooks/useTheme';

const MIN_SCALE = 0.25;

interface BarProps {
  initialScale: number;
  halfPeriodMs: number;
}

function Bar({ initialScale, halfPeriodMs }: BarProps): ReactNode {
  const { accent } = useTheme();
  const isAnimating = useIsAnimating();
  const scale = useSharedValue(initialScale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (!isAnimating) return;
    const timing = { duration: halfPeriodMs };
    scale.set(withRepeat(withSequence(withTiming(MIN_SCALE, timing), withTiming(1, timing)), -1));
    return () => cancelAnimation(scale);
  }, [halfPeriodMs, isAnimating, scale]);

  return <Animated.View style={[styles.bar, { backgroundColor: accent }, scaleStyle]} />;
}

/** Marks the current track in a list. */
export function PlayingBars(): ReactNode {
  return (
    <View style={styles.bars}>
      <Bar initialScale={0.55} halfPeriodMs={420} />
      <Bar initialScale={1} halfPeriodMs={310} />
      <Bar initialScale={0.4} halfPeriodMs={520} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 2 },
  bar: { width: 3, height: 14, borderRadius: 1, transformOrigin: 'bottom' },
});
