import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type DerivedValue, useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Defs, Line, LinearGradient, Stop } from 'react-native-svg';

import { TRACK_INSET } from './plotLayout';
import { AnimatedPath } from '../../components/AnimatedPath';
import { createCurvePath } from '../../components/sound/createCurvePath';
import { BAND_GAIN_RANGE } from '../../domain/sound/equalizer';
import type { Size } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { colors } from '../../theme/tokens';

interface ResponseCurveProps {
  plotSize: Size;
  curveDb: DerivedValue<number[]>;
}

/** The response curve, filled to the 0 dB line. */
export function ResponseCurve({ plotSize, curveDb }: ResponseCurveProps): ReactNode {
  const { accent, accentLight } = useTheme();
  const { width, height } = plotSize;
  const zeroY = height / 2;
  const heightPerDb = (zeroY - TRACK_INSET) / BAND_GAIN_RANGE.max;

  const path = useDerivedValue(() => createCurvePath(curveDb.get(), { width, zeroY, heightPerDb }));
  const lineProps = useAnimatedProps(() => ({ d: path.get() }));
  const areaProps = useAnimatedProps(() => ({ d: `${path.get()}V${zeroY}H0Z` }));

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id="responseArea"
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          <Stop offset={0} stopColor={accent} stopOpacity={0.6} />
          <Stop offset={0.5} stopColor={accent} stopOpacity={0.14} />
          <Stop offset={1} stopColor={accent} stopOpacity={0.6} />
        </LinearGradient>
      </Defs>
      <AnimatedPath animatedProps={areaProps} fill="url(#responseArea)" />
      <Line x2={width} y1={zeroY} y2={zeroY} stroke={colors.inactive} strokeDasharray={[3, 4]} />
      <AnimatedPath
        animatedProps={lineProps}
        fill="none"
        stroke={accentLight}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
