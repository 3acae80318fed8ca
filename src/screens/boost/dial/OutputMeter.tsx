import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { countLitSegments, METER_SEGMENT_COUNT } from '../../../domain/sound/outputMeter';
import { useIsAnimating } from '../../../hooks/useIsAnimating';
import { useSpectrum } from '../../../hooks/useSpectrum';
import { useTheme } from '../../../hooks/useTheme';
import { colors } from '../../../theme/tokens';

const FIRST_PEAK_SEGMENT_INDEX = METER_SEGMENT_COUNT - 2;

interface MeterSegmentProps {
  index: number;
  litCount: DerivedValue<number>;
}

function MeterSegment({ index, litCount }: MeterSegmentProps): ReactNode {
  const { accent } = useTheme();
  const backgroundColor = index < FIRST_PEAK_SEGMENT_INDEX ? accent : colors.warning;
  const litStyle = useAnimatedStyle(() => ({ opacity: index < litCount.get() ? 1 : 0 }));
  return (
    <View style={styles.segment}>
      <Animated.View
        testID="meter-segment"
        style={[styles.segment, { backgroundColor }, litStyle]}
      />
    </View>
  );
}

/** The in-app player's peak level. */
export function OutputMeter({ gainDb }: { gainDb: number }): ReactNode {
  const spectrum = useSpectrum(useIsAnimating());
  const litCount = useDerivedValue(() => countLitSegments(spectrum.get().level, gainDb));
  return (
    <View style={styles.meter}>
      {Array.from({ length: METER_SEGMENT_COUNT }, (_, index) => (
        <MeterSegment key={index} index={index} litCount={litCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 2 },
  segment: { width: 5, height: 9, borderRadius: 1.5, backgroundColor: colors.track },
});
