import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useRangeColor } from './useRangeColor';
import { useTimeGesture } from './useTimeGesture';
import type { Trim } from './useTrim';
import { usePreviewPosition } from '../../components/ringtone/usePreviewPosition';
import { getLengthMs } from '../../domain/ringtone/clip';
import { useClipPreviewStore } from '../../hooks/useStores';
import { applyAlpha, colors, radii } from '../../theme/tokens';

const LINE_WIDTH = 2;
const KNOB_SIZE = 10;

interface SelectionProps {
  trim: Trim;
  /** The range start's distance from the parent's left side. */
  x: number;
  dpPerMs: number;
}

function Playhead({ startMs, dpPerMs }: { startMs: number; dpPerMs: number }): ReactNode {
  const positionMs = usePreviewPosition();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (positionMs.get() - startMs) * dpPerMs }],
  }));
  return (
    <Animated.View testID="playhead" style={[styles.playhead, positionStyle]}>
      <View style={styles.playheadKnob} />
    </Animated.View>
  );
}

/** The tinted range between the handles. Dragging it moves both edges. */
export function Selection({ trim, x, dpPerMs }: SelectionProps): ReactNode {
  const { range, durationMs, moveRange } = trim;
  const color = useRangeColor(range);
  const isPreviewing = useClipPreviewStore((state) => state.sourceUri !== null);
  const gesture = useTimeGesture({
    label: 'selection',
    timeMs: range.startMs,
    durationMs,
    dpPerMs,
    onChange: moveRange,
  });
  const frame = { left: x - LINE_WIDTH / 2, width: getLengthMs(range) * dpPerMs + LINE_WIDTH };
  const tint = { borderColor: color, backgroundColor: applyAlpha(color, 0.12) };

  return (
    <GestureDetector gesture={gesture}>
      <View testID="selection" style={[styles.selection, frame, tint]}>
        {isPreviewing && <Playhead startMs={range.startMs} dpPerMs={dpPerMs} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
  },
  playhead: {
    flex: 1,
    width: LINE_WIDTH,
    marginLeft: -LINE_WIDTH,
    alignItems: 'center',
    backgroundColor: colors.white,
  },
  playheadKnob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginTop: -KNOB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
