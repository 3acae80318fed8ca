import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useRangeColor } from './useRangeColor';
import { useTimeGesture } from './useTimeGesture';
import type { Trim } from './useTrim';
import { WaveformBars } from './WaveformBars';
import { WAVEFORM_INSET } from './ZoomedWaveform';
import { formatRange } from '../../components/ringtone/formatClip';
import { getAdjustableProps } from '../../components/slider/getAdjustableProps';
import { getLengthMs } from '../../domain/ringtone/clip';
import { getViewportLengthMs, OVERVIEW_PEAK_COUNT } from '../../domain/ringtone/waveform';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWaveformStore } from '../../hooks/useStores';
import { applyAlpha, sizes } from '../../theme/tokens';

const ACCESSIBILITY_STEP_COUNT = 40;
const BARS_HEIGHT = 22;
/** Keeps the viewport frame visible on a very long track. */
const FRAME_PADDING = 5;

/** The whole track, with a frame around the viewport. A drag or a tap moves the range. */
export function OverviewStrip({ trim }: { trim: Trim }): ReactNode {
  const { range, viewportStartMs, durationMs, jumpToTime } = trim;
  const { t } = useTranslation();
  const color = useRangeColor(range);
  const peaks = useWaveformStore((state) => state.overviewPeaks);
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const label = t('ringtone.position');
  const dpPerMs = width / durationMs;
  const halfLengthMs = getLengthMs(range) / 2;
  const gesture = useTimeGesture({
    label,
    timeMs: range.startMs + halfLengthMs,
    durationMs,
    dpPerMs,
    isTapEnabled: true,
    onChange: (centerMs) => jumpToTime(centerMs - halfLengthMs),
  });
  const frameStyle = {
    left: viewportStartMs * dpPerMs - FRAME_PADDING,
    width: getViewportLengthMs(durationMs) * dpPerMs + 2 * FRAME_PADDING,
    borderColor: color,
    backgroundColor: applyAlpha(color, 0.12),
  };

  function adjustPosition(direction: 1 | -1): void {
    jumpToTime(range.startMs + (direction * durationMs) / ACCESSIBILITY_STEP_COUNT);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({ label, valueText: formatRange(range), onAdjust: adjustPosition })}
        onLayout={handleLayout}
        style={styles.strip}
      >
        <WaveformBars
          width={width}
          height={BARS_HEIGHT}
          peaks={peaks}
          intervalMs={durationMs / OVERVIEW_PEAK_COUNT}
          startMs={0}
          barCount={OVERVIEW_PEAK_COUNT}
          range={range}
        />
        <View style={[styles.frame, frameStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { height: sizes.touchTarget, justifyContent: 'center', marginHorizontal: WAVEFORM_INSET },
  frame: { position: 'absolute', height: 32, borderRadius: 8, borderWidth: 1 },
});
