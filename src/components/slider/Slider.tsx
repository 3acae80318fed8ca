import { type ReactNode, useEffect, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { getAdjustableProps } from './getAdjustableProps';
import { SLIDER_SIZES, type SliderOrientation, SliderTrack } from './SliderTrack';
import { useSliderGesture } from './useSliderGesture';
import { clamp, type NumberRange, snapToRange } from '../../domain/math';
import { DISABLED_OPACITY, sizes } from '../../theme/tokens';

const THUMB_SPRING = { mass: 1, stiffness: 1600, damping: 80 };

export interface SliderProps {
  label: string;
  value: number;
  /** The value as it is announced, such as "150%". */
  valueText: string;
  range: NumberRange;
  /** Called with each new value, also during a drag. */
  onChange(value: number): void;
  /** Called with the final value of a drag, a tap or a screen-reader step. */
  onCommit?(value: number): void;
  orientation?: SliderOrientation;
  /** The value from which the fill extends. Defaults to `range.min`. */
  origin?: number;
  /** Positions the thumb from the UI thread instead of `value`. */
  animatedValue?: DerivedValue<number>;
  /** Defaults to `range.step`. */
  accessibilityStep?: number;
  /** Lets a tap set the value. Leave it off where a stray tap could make the sound louder. */
  isTapEnabled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getFraction(value: number, { min, max }: NumberRange): number {
  'worklet';
  return max > min ? clamp((value - min) / (max - min), 0, 1) : 0;
}

export function Slider({
  label,
  value,
  valueText,
  range,
  onChange,
  onCommit,
  orientation = 'horizontal',
  origin = range.min,
  animatedValue,
  accessibilityStep = range.step,
  isTapEnabled = false,
  disabled = false,
  style,
}: SliderProps): ReactNode {
  const [travel, setTravel] = useState(0);
  const isVertical = orientation === 'vertical';
  const thumbSize = SLIDER_SIZES[orientation].thumb;

  const springValue = useSharedValue(value);
  const thumbValue = animatedValue ?? springValue;
  const fraction = useDerivedValue(() => getFraction(thumbValue.get(), range));
  useEffect(() => {
    if (!animatedValue) springValue.set(withSpring(value, THUMB_SPRING));
  }, [animatedValue, springValue, value]);

  function changeValue(nextValue: number): void {
    if (nextValue !== value) onChange(nextValue);
  }

  function commitValue(nextValue: number): void {
    changeValue(nextValue);
    onCommit?.(nextValue);
  }

  function adjustValue(direction: 1 | -1): void {
    commitValue(snapToRange(value + direction * accessibilityStep, range));
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setTravel((isVertical ? layout.height : layout.width) - thumbSize);
  }

  const gesture = useSliderGesture({
    label,
    value,
    range,
    isVertical,
    inset: thumbSize / 2,
    travel,
    isTapEnabled,
    disabled,
    onChange: changeValue,
    onCommit: commitValue,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({ label, valueText, disabled, onAdjust: adjustValue })}
        onLayout={handleLayout}
        style={[styles.slider, disabled && styles.disabled, style]}
      >
        {travel > 0 && (
          <SliderTrack
            orientation={orientation}
            length={travel}
            fraction={fraction}
            originFraction={getFraction(origin, range)}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
