import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '../../domain/math';
import { useTheme } from '../../hooks/useTheme';
import { colors, sizes, spacing } from '../../theme/tokens';
import { StackHeader } from '../StackHeader';
import { Text } from '../Text';

const FADE_DISTANCE = 48;

interface DetailBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the title and the background are opaque. */
  opaqueOffset: number;
  /** At most two icon buttons. */
  trailing?: ReactNode;
}

/** The top bar of a detail screen. Its title fades in as the list's own title scrolls away. */
export function DetailBar({
  title,
  scrollOffset,
  opaqueOffset,
  trailing,
}: DetailBarProps): ReactNode {
  const { sheetBackground: backgroundColor } = useTheme();
  const { top: paddingTop } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(1 + (scrollOffset.get() - opaqueOffset) / FADE_DISTANCE, 0, 1),
  }));
  return (
    <View style={{ paddingTop }}>
      <Animated.View
        aria-hidden
        style={[styles.surface, { backgroundColor, paddingTop }, fadeStyle]}
      >
        <Text variant="section" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
      <StackHeader trailing={trailing} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: sizes.touchTarget + spacing.md,
    paddingRight: 2 * sizes.touchTarget + spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
});
