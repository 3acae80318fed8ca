import type { ReactNode } from 'react';
import { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { buildBarsPath } from './ringBars';
import { useTheme } from '../../../hooks/useTheme';
import { AnimatedPath } from '../../AnimatedPath';
import type { DeckProps } from '../deckProps';
import { Gradient, type GradientStops } from '../drawing/Gradient';
import { RoundArtwork } from '../drawing/RoundArtwork';
import { SvgLayer } from '../drawing/SvgLayer';

const ARTWORK_RADIUS = 57.5;
const OUTLINE_RADIUS = 61.5;
const BASS_SCALE_GAIN = 0.03;

export function RingDeck({ size, track, motion }: DeckProps): ReactNode {
  const { accent, accentLight, accentSecondary } = useTheme();
  const barProps = useAnimatedProps(() => ({ d: buildBarsPath(motion.get().bands) }));
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + BASS_SCALE_GAIN * motion.get().bass.level }],
  }));

  const glowStops: GradientStops = [
    [0.55, accent, 0.26],
    [0.72, accent, 0.09],
    [0.86, accent, 0.025],
    [1, accent, 0],
  ];
  const barStops: GradientStops = [
    [0, accentLight],
    [0.3, accent],
    [1, accentSecondary],
  ];
  return (
    <>
      <SvgLayer>
        <Gradient direction="radial" stops={glowStops}>
          <Circle r={100} />
        </Gradient>
        <Circle r={OUTLINE_RADIUS} stroke={accent} strokeOpacity={0.75} strokeWidth={0.8} />
      </SvgLayer>
      <SvgLayer>
        <Gradient direction="vertical" paint="stroke" stops={barStops}>
          <AnimatedPath animatedProps={barProps} strokeWidth={3} strokeLinecap="round" />
        </Gradient>
      </SvgLayer>
      <RoundArtwork size={size} track={track} radius={ARTWORK_RADIUS} style={pulseStyle} />
    </>
  );
}
