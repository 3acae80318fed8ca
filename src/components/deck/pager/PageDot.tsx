import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolateColor,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { getPageOffset } from './pagePosition';
import { useTheme } from '../../../hooks/useTheme';
import { colors, radii } from '../../../theme/tokens';

const DOT_SIZE = 6;
const SELECTED_WIDTH = 18;

interface PageDotProps {
  index: number;
  position: SharedValue<number>;
}

export function PageDot({ index, position }: PageDotProps): ReactNode {
  const { accent } = useTheme();
  const selectionStyle = useAnimatedStyle(() => {
    const selection = Math.max(1 - Math.abs(getPageOffset(index, position.get())), 0);
    return {
      width: DOT_SIZE + (SELECTED_WIDTH - DOT_SIZE) * selection,
      backgroundColor: interpolateColor(selection, [0, 1], [colors.inactive, accent]),
    };
  });
  return <Animated.View style={[styles.dot, selectionStyle]} />;
}

const styles = StyleSheet.create({
  dot: { height: DOT_SIZE, marginHorizontal: DOT_SIZE / 2, borderRadius: radii.pill },
});
