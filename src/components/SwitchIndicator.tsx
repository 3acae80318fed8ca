import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../hooks/useTheme';
import { colors, durationsMs, radii } from '../theme/tokens';

const TRACK_WIDTH = 46;
const TRACK_PADDING = 4;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

/** Draws a switch. The pressable around it provides the role, the state and the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { accent } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.press }) },
    ],
  }));
  const thumbColor = isOn ? colors.textOnAccent : colors.textMuted;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? accent : colors.inactive }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
