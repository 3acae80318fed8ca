import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '../../components/Icon';
import { colors } from '../../theme/tokens';

const ARC_RADIUS = 78;
const TICK_RADIUS = 95;
const TICK_COUNT = 60;
const TICK_WIDTH = 1.2;
const ARC_CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;
const TICK_DASHES = [TICK_WIDTH, (2 * Math.PI * TICK_RADIUS) / TICK_COUNT - TICK_WIDTH];

interface OnboardingEmblemProps {
  icon: IconName;
  color: string;
  size: number;
  /** The filled part of the ring, in 0..1. */
  progress: number;
}

/** An icon inside a ring in the style of the Boost dial. */
export function OnboardingEmblem({
  icon,
  color,
  size,
  progress,
}: OnboardingEmblemProps): ReactNode {
  const arcProps = {
    r: ARC_RADIUS,
    stroke: color,
    strokeDasharray: [ARC_CIRCUMFERENCE * progress, ARC_CIRCUMFERENCE],
    strokeLinecap: 'round',
    transform: 'rotate(-90)',
  } as const;
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        fill="none"
        style={StyleSheet.absoluteFill}
      >
        <Circle
          r={TICK_RADIUS}
          stroke={color}
          strokeOpacity={0.55}
          strokeWidth={6}
          strokeDasharray={TICK_DASHES}
        />
        <Circle r={ARC_RADIUS} stroke={colors.outline} strokeWidth={8} />
        <Circle {...arcProps} strokeWidth={15} strokeOpacity={0.12} />
        <Circle {...arcProps} strokeWidth={8} />
        <Circle r={63} fill={colors.card} stroke={colors.outline} />
      </Svg>
      <Icon name={icon} size={Math.round(size * 0.3)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
