import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Selection } from './Selection';
import { TrimHandle } from './TrimHandle';
import type { Trim } from './useTrim';
import { WaveformBars } from './WaveformBars';
import {
  getPeakIntervalMs,
  getViewportLengthMs,
  VIEWPORT_PEAK_COUNT,
} from '../../domain/ringtone/waveform';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWaveformStore } from '../../hooks/useStores';
import { sizes } from '../../theme/tokens';

/** Keeps a handle's whole touch target inside its parent at either end of the viewport. */
export const WAVEFORM_INSET = sizes.touchTarget / 2;
const BAR_HEIGHT_FRACTION = 0.86;

export function ZoomedWaveform({ trim }: { trim: Trim }): ReactNode {
  const { range, viewportStartMs, durationMs } = trim;
  const peaks = useWaveformStore((state) => state.peaks);
  const [size, handleLayout] = useLayoutSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const barsWidth = Math.max(width - 2 * WAVEFORM_INSET, 0);
  const dpPerMs = barsWidth / getViewportLengthMs(durationMs);
  const startX = WAVEFORM_INSET + (range.startMs - viewportStartMs) * dpPerMs;
  const endX = WAVEFORM_INSET + (range.endMs - viewportStartMs) * dpPerMs;

  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <WaveformBars
        width={barsWidth}
        height={height * BAR_HEIGHT_FRACTION}
        peaks={peaks}
        intervalMs={getPeakIntervalMs(durationMs)}
        startMs={viewportStartMs}
        barCount={VIEWPORT_PEAK_COUNT}
        range={range}
      />
      <Selection trim={trim} x={startX} dpPerMs={dpPerMs} />
      <TrimHandle trim={trim} edge="startMs" x={startX} height={height} dpPerMs={dpPerMs} />
      <TrimHandle trim={trim} edge="endMs" x={endX} height={height} dpPerMs={dpPerMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    minHeight: 2 * sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
