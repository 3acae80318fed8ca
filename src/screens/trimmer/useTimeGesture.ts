import type { ComposedGesture } from 'react-native-gesture-handler';

import { useSliderGesture } from '../../components/slider/useSliderGesture';
import { TRIM_STEP_MS } from '../../domain/ringtone/clip';

interface TimeGestureOptions {
  label: string;
  timeMs: number;
  durationMs: number;
  dpPerMs: number;
  /** Only for a view that spans the whole track. */
  isTapEnabled?: boolean;
  onChange(timeMs: number): void;
}

/** A horizontal drag along a track's time axis. */
export function useTimeGesture({
  label,
  timeMs,
  durationMs,
  dpPerMs,
  isTapEnabled = false,
  onChange,
}: TimeGestureOptions): ComposedGesture {
  return useSliderGesture({
    label,
    value: timeMs,
    range: { min: 0, max: durationMs, step: TRIM_STEP_MS },
    isVertical: false,
    inset: 0,
    travel: durationMs * dpPerMs,
    isTapEnabled,
    disabled: dpPerMs <= 0,
    onChange,
    onCommit: onChange,
  });
}
