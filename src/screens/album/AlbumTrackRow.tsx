import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { PlayableTrackRow } from '../../components/track/PlayableTrackRow';
import type { Track } from '../../domain/track';
import { formatArtist } from '../../i18n/format';
import { colors, spacing } from '../../theme/tokens';

interface AlbumTrackRowProps {
  track: Track;
  hasDiscHeading: boolean;
  onPlay(): void;
  onOpenMenu(): void;
}

/** Shows the track number instead of the artwork, which the whole album shares. */
export function AlbumTrackRow({
  track,
  hasDiscHeading,
  ...handlers
}: AlbumTrackRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {hasDiscHeading && (
        <View style={styles.discHeading}>
          <Icon name="disc-outline" size={20} color={colors.textMuted} />
          <Text variant="label" weight="bold" role="heading" color={colors.textMuted}>
            {t('library.album.disc', { number: track.discNumber })}
          </Text>
        </View>
      )}
      <PlayableTrackRow
        {...handlers}
        trackId={track.id}
        subtitle={formatArtist(track)}
        thumbnail={
          <Text variant="label" color={colors.textMuted} isCentered isTabular style={styles.number}>
            {track.trackNumber ?? '–'}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  discHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg + 2,
    paddingHorizontal: spacing.gutter + 2,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  number: { minWidth: spacing.xl },
});
