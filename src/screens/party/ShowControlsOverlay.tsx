import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StrobeBackdrop } from './StrobeBackdrop';
import { useIsStrobeFlashing } from './useIsStrobeFlashing';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme/tokens';

const HINT_DURATION_MS = 4000;

/** Covers the screen while the controls are hidden. Its hint fades out unless the strobe runs. */
export function ShowControlsOverlay({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFlashing = useIsStrobeFlashing();
  const hintOpacity = useSharedValue(1);
  const hintStyle = useAnimatedStyle(() => ({ opacity: isFlashing ? 1 : hintOpacity.get() }));

  useEffect(() => {
    // By default, reduced motion skips the delay, and the hint would never be seen.
    hintOpacity.set(withDelay(HINT_DURATION_MS, withTiming(0), ReduceMotion.Never));
  }, [hintOpacity]);

  const hint = t(isFlashing ? 'party.stopStrobeHint' : 'party.showControlsHint');
  return (
    <Pressable
      role="button"
      aria-label={hint}
      onPress={onPress}
      style={[styles.overlay, { paddingBottom: insets.bottom }]}
    >
      <Animated.View style={hintStyle}>
        <StrobeBackdrop style={styles.hint}>
          <Text variant="label" color={colors.textMuted} isCentered>
            {hint}
          </Text>
        </StrobeBackdrop>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
  hint: { margin: spacing.xxl, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
