import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { PressableRow } from '../../../components/PressableRow';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../domain/duration';
import type { LyricRow } from '../../../domain/lyricsRows';
import { useTheme } from '../../../hooks/useTheme';
import {
  colors,
  DIMMED_TEXT_OPACITY,
  durationsMs,
  radii,
  sizes,
  spacing,
} from '../../../theme/tokens';

const INACTIVE_SCALE = 0.78;
const HIGHLIGHT_ANIMATION = { duration: durationsMs.transition };
/** Bounds the height of a row in a file that gives every line the same time. */
const MAX_LINE_COUNT = 12;

interface LyricsListItemProps {
  row: LyricRow;
  isCurrent: boolean;
  onPress(row: LyricRow): void;
}

/** Every row is laid out at the highlighted size and scaled down, so a highlight moves no row. */
export const LyricsListItem = memo(function LyricsListItem({
  row,
  isCurrent,
  onPress,
}: LyricsListItemProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCurrent ? 1 : DIMMED_TEXT_OPACITY, HIGHLIGHT_ANIMATION),
    transform: [{ scale: withTiming(isCurrent ? 1 : INACTIVE_SCALE, HIGHLIGHT_ANIMATION) }],
  }));

  const [text, ...translations] = row.texts;
  const color = isCurrent ? accent : colors.textMuted;
  return (
    <PressableRow
      aria-label={text === undefined ? t('lyrics.instrumental') : undefined}
      aria-selected={isCurrent}
      accessibilityHint={t('lyrics.seekHint', { time: formatDuration(row.timeMs) })}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      <Animated.View style={[styles.content, highlightStyle]}>
        {text === undefined ? (
          <Icon name="musical-notes" size={30} color={color} />
        ) : (
          <Text
            variant="screenTitle"
            color={color}
            isCentered
            numberOfLines={MAX_LINE_COUNT}
            style={styles.text}
          >
            {text}
          </Text>
        )}
        {translations.length > 0 && (
          <Text
            variant="section"
            weight="medium"
            color={color}
            isCentered
            numberOfLines={MAX_LINE_COUNT}
            style={styles.text}
          >
            {translations.join('\n')}
          </Text>
        )}
      </Animated.View>
    </PressableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  content: { flex: 1, alignItems: 'center', gap: spacing.xs },
  text: { alignSelf: 'stretch' },
});
