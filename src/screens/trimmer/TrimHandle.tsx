import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTimeGesture } from './useTimeGesture';
import type { Trim } from './useTrim';
import { formatPreciseTime } from '../../components/ringtone/formatClip';
import { getAdjustableProps } from '../../components/slider/getAdjustableProps';
import { type ClipEdge, getLengthMs } from '../../domain/ringtone/clip';
import { colors, durationsMs, radii, sizes } from '../../theme/tokens';

const ACCESSIBILITY_STEP_MS = 1000;
const GRIP_WIDTH = 16;

interface TrimHandleProps {
  trim: Trim;
  edge: ClipEdge;
  /** The edge's distance from the parent's left side. */
  x: number;
  height: number;
  dpPerMs: number;
}

/** When the two touch targets would overlap, the start takes the top half and the end the bottom. */
export function TrimHandle({ trim, edge, x, height, dpPerMs }: TrimHandleProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`ringtone.edges.${edge}.handle`);
  const timeMs = trim.range[edge];
  const gesture = useTimeGesture({
    label,
    timeMs,
    durationMs: trim.durationMs,
    dpPerMs,
    onChange: (nextTimeMs) => trim.moveEdge(edge, nextTimeMs),
  });

  const isStacked = getLengthMs(trim.range) * dpPerMs < sizes.touchTarget;
  const stackedInset = isStacked ? height / 2 : 0;
  const top = edge === 'endMs' ? stackedInset : 0;
  const bottom = stackedInset - top;
  const gripOffset = (top - bottom) / 2;
  const gripStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(gripOffset, { duration: durationsMs.transition }) }],
  }));

  return (
    <>
      <Animated.View style={[styles.grip, { left: x - GRIP_WIDTH / 2 }, gripStyle]}>
        <View style={styles.gripLines} />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps({
            label,
            valueText: formatPreciseTime(timeMs),
            onAdjust: (direction) =>
              trim.moveEdge(edge, timeMs + direction * ACCESSIBILITY_STEP_MS),
          })}
          style={[styles.target, { left: x - sizes.touchTarget / 2, top, bottom }]}
        />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: sizes.touchTarget },
  grip: {
    position: 'absolute',
    width: GRIP_WIDTH,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: `0 2px 8px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  gripLines: {
    width: 5,
    height: 16,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.scrim,
  },
});
