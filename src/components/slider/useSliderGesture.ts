import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { type NumberRange, snapToRange } from '../../domain/math';

const ACTIVATION_OFFSETS: [number, number] = [-4, 4];
const CROSS_AXIS_FAIL_OFFSETS: [number, number] = [-8, 8];

interface SliderGestureOptions {
  label: string;
  value: number;
  range: NumberRange;
  isVertical: boolean;
  /** The distance from the view's edge to the thumb's center at either end of the range. */
  inset: number;
  /** The distance between the thumb's two end positions. */
  travel: number;
  isTapEnabled: boolean;
  disabled: boolean;
  onChange(value: number): void;
  onCommit(value: number): void;
}

/** A drag moves the value relative to where it was, so touching a slider never makes it jump. */
export function useSliderGesture(options: SliderGestureOptions): ComposedGesture {
  const { label, value, range, isVertical, inset, travel, disabled, onChange, onCommit } = options;
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function getValueAt(originValue: number, offsetX: number, offsetY: number): number {
    const distance = isVertical ? -offsetY : offsetX;
    return snapToRange(originValue + (distance / travel) * (range.max - range.min), range);
  }

  const startValue = dragStartValue ?? value;
  const pan = Gesture.Pan()
    .withTestId(label)
    .enabled(!disabled)
    .runOnJS(true)
    .onStart(() => setDragStartValue(value))
    .onUpdate((event) => onChange(getValueAt(startValue, event.translationX, event.translationY)))
    .onEnd((event) => {
      onCommit(getValueAt(startValue, event.translationX, event.translationY));
      setDragStartValue(null);
    });
  if (isVertical) pan.activeOffsetY(ACTIVATION_OFFSETS);
  else pan.activeOffsetX(ACTIVATION_OFFSETS).failOffsetY(CROSS_AXIS_FAIL_OFFSETS);

  const topLeftValue = isVertical ? range.max : range.min;
  const tap = Gesture.Tap()
    .enabled(options.isTapEnabled && !disabled)
    .runOnJS(true)
    .onStart((event) => onCommit(getValueAt(topLeftValue, event.x - inset, event.y - inset)));

  return Gesture.Race(pan, tap);
}
