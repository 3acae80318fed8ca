import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../../domain/math';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { applyAlpha, colors, radii, sizes, spacing } from '../../theme/tokens';
import { getAdjustableProps } from '../slider/getAdjustableProps';
import { Text } from '../Text';

const THUMB_HEIGHT = 64;
/** Less than the list's touch slop, so the drag activates before the list starts to scroll. */
const ACTIVATION_OFFSETS: [number, number] = [-4, 4];
const ADJUST_FRACTION = 0.05;

interface FastScrollerProps {
  isEnabled: boolean;
  /** Names the item beside the thumb. */
  label: string;
  /** The list's scroll position, in 0..1. */
  scrollFraction: SharedValue<number>;
  onScrollTo(fraction: number): void;
  /** The list. */
  children: ReactNode;
}

/**
 * Draws a narrow thumb beside the rows. Its gesture is on the view around the list, so the drag
 * target is 48 dp wide while a tap in that area still reaches a row's menu button.
 */
export function FastScroller({
  isEnabled,
  label,
  scrollFraction,
  onScrollTo,
  children,
}: FastScrollerProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const [isDragging, setIsDragging] = useState(false);
  const [size, handleLayout] = useLayoutSize();
  const height = size?.height ?? 0;
  const travel = Math.max(height - THUMB_HEIGHT, 1);
  const dragFraction = useSharedValue<number | null>(null);
  const dragStartFraction = useSharedValue(0);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .hitSlop({ right: 0, width: sizes.touchTarget })
        .activeOffsetY(ACTIVATION_OFFSETS)
        .onTouchesDown((event, stateManager) => {
          const touchOffset = (event.allTouches[0]?.y ?? 0) - scrollFraction.get() * travel;
          if (touchOffset < 0 || touchOffset > THUMB_HEIGHT) stateManager.fail();
        })
        .onStart(() => {
          dragStartFraction.set(scrollFraction.get());
          scheduleOnRN(setIsDragging, true);
        })
        .onUpdate((event) => {
          const fraction = clamp(dragStartFraction.get() + event.translationY / travel, 0, 1);
          dragFraction.set(fraction);
          scheduleOnRN(onScrollTo, fraction);
        })
        .onEnd(() => {
          scrollFraction.set(dragFraction.get() ?? scrollFraction.get());
          dragFraction.set(null);
          scheduleOnRN(setIsDragging, false);
        }),
    [dragFraction, dragStartFraction, isEnabled, onScrollTo, scrollFraction, travel],
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (dragFraction.get() ?? scrollFraction.get()) * travel }],
  }));
  const thumbColor = isDragging ? accent : applyAlpha(accent, 0.6);
  const adjustableProps = getAdjustableProps({
    label: t('library.fastScroll.label'),
    valueText: label,
    onAdjust: (direction) =>
      onScrollTo(clamp(scrollFraction.get() + direction * ADJUST_FRACTION, 0, 1)),
  });

  return (
    <GestureDetector gesture={pan}>
      <View onLayout={handleLayout} style={styles.frame}>
        {children}
        {isEnabled && (
          <Animated.View style={[styles.indicator, thumbStyle]}>
            {isDragging && (
              <View style={[styles.bubble, { backgroundColor: accent }]}>
                <Text variant="screenTitle" color={colors.textOnAccent} isTabular>
                  {label}
                </Text>
              </View>
            )}
            <View {...adjustableProps} style={styles.dragTarget}>
              <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
            </View>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  indicator: {
    position: 'absolute',
    top: 0,
    right: 2,
    height: THUMB_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  dragTarget: {
    width: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  thumb: { width: 6, marginVertical: spacing.sm, borderRadius: radii.pill },
  bubble: {
    minWidth: THUMB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.hero,
    borderBottomRightRadius: spacing.sm,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
