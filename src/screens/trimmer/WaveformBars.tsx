import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useRangeColor } from './useRangeColor';
import type { ClipRange } from '../../domain/ringtone/clip';
import type { Peaks } from '../../domain/ringtone/waveform';
import { useWaveformStore } from '../../hooks/useStores';
import { colors } from '../../theme/tokens';

const BAR_WIDTH_FRACTION = 0.56;
/** Keeps the noise of a silent recording from filling the height. */
const MIN_FULL_HEIGHT_PEAK = 0.05;

interface WaveformBarsProps {
  width: number;
  height: number;
  /** The peaks of the whole track, `intervalMs` apart. */
  peaks: Peaks;
  intervalMs: number;
  /** The time at the left edge. */
  startMs: number;
  /** The number of bars that fit the width. */
  barCount: number;
  range: ClipRange;
}

/** Draws a bar for each peak, highlighted within `range`. An undecoded peak is a dot. */
export function WaveformBars({
  width,
  height,
  peaks,
  intervalMs,
  startMs,
  barCount,
  range,
}: WaveformBarsProps): ReactNode {
  const rangeColor = useRangeColor(range);
  const fullHeightPeak = useWaveformStore((state) => Math.max(state.maxPeak, MIN_FULL_HEIGHT_PEAK));
  const barPitch = width / barCount;
  const barWidth = barPitch * BAR_WIDTH_FRACTION;
  const firstIndex = Math.floor(startMs / intervalMs);

  const paths = { selected: '', unselected: '' };
  for (let index = firstIndex; index <= firstIndex + barCount; index++) {
    const timeMs = (index + 0.5) * intervalMs;
    const x = ((timeMs - startMs) / intervalMs) * barPitch;
    const level = (peaks[index] ?? 0) / fullHeightPeak;
    const length = Math.max(level * (height - barWidth), 0.1);
    const bar = `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    paths[timeMs >= range.startMs && timeMs < range.endMs ? 'selected' : 'unselected'] += bar;
  }

  return (
    <Svg width={width} height={height} style={styles.bars}>
      <Path
        d={paths.unselected}
        stroke={colors.inactive}
        strokeWidth={barWidth}
        strokeLinecap="round"
      />
      <Path d={paths.selected} stroke={rangeColor} strokeWidth={barWidth} strokeLinecap="round" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The bars are sized from their parent's layout, so they must not contribute to it.
  bars: { position: 'absolute' },
});
