import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { G, type Linecap } from 'react-native-svg';

import { DialLayer } from './DialLayer';
import { createArcPath, createTicksPath, RING_WIDTH } from './dialLayout';
import { AnimatedPath } from '../../../components/AnimatedPath';
import { clamp } from '../../../domain/math';
import { getDialPoint, RING_RADIUS } from '../../../domain/sound/dial';
import { BOOST_RANGE, UNITY_PERCENT } from '../../../domain/sound/gain';
import { useTheme } from '../../../hooks/useTheme';
import { applyAlpha, colors, radii } from '../../../theme/tokens';

/** Critically damped, so that the thumb never passes a limit. */
const LEVEL_SPRING = { mass: 1, stiffness: 900, damping: 60 };
/** Stacked translucent strokes approximate a blur, which is slow on Android. */
const GLOW_WIDTHS = [30, 25, 21, 17, 14];
const GLOW_OPACITY = 0.05;

interface LevelArcProps {
  level: DerivedValue<number>;
  startPercent: number;
  endPercent: number;
  color: string;
  linecap: Linecap;
}

/** Fills the ring and its ticks from `startPercent` to `level`, but not beyond `endPercent`. */
function LevelArc({ level, startPercent, endPercent, color, linecap }: LevelArcProps): ReactNode {
  const arcProps = useAnimatedProps(() => ({
    d: createArcPath(startPercent, clamp(level.get(), startPercent, endPercent)),
  }));
  const tickProps = useAnimatedProps(() => {
    const percent = clamp(Math.round(level.get()), startPercent, endPercent);
    return { d: createTicksPath(startPercent, percent), opacity: percent > startPercent ? 1 : 0 };
  });
  return (
    <G stroke={color} strokeLinecap={linecap}>
      {GLOW_WIDTHS.map((width) => (
        <AnimatedPath
          key={width}
          animatedProps={arcProps}
          strokeWidth={width}
          strokeOpacity={GLOW_OPACITY}
        />
      ))}
      <AnimatedPath animatedProps={arcProps} strokeWidth={RING_WIDTH} />
      <AnimatedPath animatedProps={tickProps} strokeWidth={2} strokeLinecap="round" />
    </G>
  );
}

interface DialLevelProps {
  percent: number;
  thumbColor: string;
}

export function DialLevel({ percent, thumbColor }: DialLevelProps): ReactNode {
  const { accent } = useTheme();
  const level = useDerivedValue(() => withSpring(percent, LEVEL_SPRING));
  const thumbPosition = useAnimatedStyle(() => {
    const { x, y } = getDialPoint(level.get(), RING_RADIUS);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const thumbTint = {
    borderColor: thumbColor,
    boxShadow: `0 0 16px ${applyAlpha(thumbColor, 0.7)}`,
  };

  return (
    <>
      <DialLayer>
        <LevelArc
          level={level}
          startPercent={BOOST_RANGE.min}
          endPercent={UNITY_PERCENT}
          color={accent}
          linecap="round"
        />
        <LevelArc
          level={level}
          startPercent={UNITY_PERCENT}
          endPercent={BOOST_RANGE.max}
          color={colors.warning}
          linecap="butt"
        />
      </DialLayer>
      <Animated.View style={[styles.thumb, thumbTint, thumbPosition]} />
    </>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    // Above the limit lines, which are drawn over the arcs.
    zIndex: 1,
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 4,
    backgroundColor: colors.white,
  },
});
