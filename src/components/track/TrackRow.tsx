import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from './Artwork';
import { PlayingBars } from './PlayingBars';
import { formatTrackDuration } from '../../domain/duration';
import type { Track } from '../../domain/track';
import { useTheme } from '../../hooks/useTheme';
import { formatArtist, joinDetails } from '../../i18n/format';
import { applyAlpha, colors, DISABLED_OPACITY, sizes, spacing } from '../../theme/tokens';
import { PressableRow, type PressableRowProps } from '../PressableRow';
import { Text } from '../Text';

export interface TrackRowProps extends Omit<PressableRowProps, 'style' | 'children'> {
  track: Track;
  isCurrent?: boolean;
  /** Replaces the artwork. */
  thumbnail?: ReactNode;
  /** Replaces the artist and the album. */
  subtitle?: string;
  /** Controls beside the pressable area, such as a drag handle or a menu button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The row of every track list. */
export function TrackRow({
  track,
  isCurrent = false,
  thumbnail = <Artwork trackId={track.id} size={48} />,
  subtitle = joinDetails(formatArtist(track), track.album),
  leading,
  trailing,
  ...pressableProps
}: TrackRowProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const duration = formatTrackDuration(track.durationMs);
  const details = track.isAvailable ? subtitle : t('common.playback.unavailable');
  const titleColor = track.isAvailable ? colors.text : colors.textMuted;

  return (
    <View style={[styles.row, isCurrent && { backgroundColor: applyAlpha(accent, 0.09) }]}>
      {leading}
      <PressableRow
        aria-label={[track.title, details, duration].join(', ')}
        aria-selected={isCurrent}
        style={[styles.pressable, !leading && styles.leftGutter, !trailing && styles.rightGutter]}
        {...pressableProps}
      >
        <View style={!track.isAvailable && styles.unavailable}>{thumbnail}</View>
        <View style={styles.labels}>
          <Text variant="row" color={isCurrent ? accent : titleColor} numberOfLines={1}>
            {track.title}
          </Text>
          <Text variant="secondary" color={colors.textMuted} numberOfLines={1}>
            {details}
          </Text>
        </View>
        {isCurrent && <PlayingBars />}
        <Text variant="secondary" color={colors.textMuted} isTabular maxFontSizeMultiplier={1.2}>
          {duration}
        </Text>
      </PressableRow>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pressable: { flex: 1, minHeight: sizes.trackRow, gap: spacing.md },
  leftGutter: { paddingLeft: spacing.gutter },
  rightGutter: { paddingRight: spacing.gutter },
  unavailable: { opacity: DISABLED_OPACITY },
  labels: { flex: 1, gap: 2, marginLeft: spacing.xs, paddingVertical: spacing.sm },
});
