import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { TRACK_INSET } from './plotLayout';
import { AnimatedPath } from '../../components/AnimatedPath';
import { SPECTRUM_BAND_COUNT } from '../../domain/sound/spectrum';
import { useIsAnimating } from '../../hooks/useIsAnimating';
import type { Size } from '../../hooks/useLayoutSize';
import { useSpectrum } from '../../hooks/useSpectrum';
import { useTheme } from '../../hooks/useTheme';

const BAR_WIDTH_FRACTION = 0.56;

/** The live spectrum. A full-scale bar reaches the plot's 0 dB line. */
export function SpectrumBars({ plotSize }: { plotSize: Size }): ReactNode {
  const { accentLight } = useTheme();
  const spectrum = useSpectrum(useIsAnimating());
  const height = plotSize.height / 2 - TRACK_INSET;
  const barSpacing = plotSize.width / SPECTRUM_BAND_COUNT;
  const barWidth = barSpacing * BAR_WIDTH_FRACTION;
  // The bars start below the view, which hides the round cap of a silent band.
  const baseY = height + barWidth / 2;

  const barProps = useAnimatedProps(() => {
    const bars = spectrum.get().bands.map((magnitude, index) => {
      const x = (index + 0.5) * barSpacing;
      return `M${x.toFixed(1)} ${baseY}v${(-magnitude * height).toFixed(1)}`;
    });
    return { d: bars.join('') };
  });

  return (
    <Svg width={plotSize.width} height={height} style={styles.bars}>
      <AnimatedPath
        animatedProps={barProps}
        fill="none"
        stroke={accentLight}
        strokeOpacity={0.12}
        strokeWidth={barWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: 0, bottom: TRACK_INSET },
});
