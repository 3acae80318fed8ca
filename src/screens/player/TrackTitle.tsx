import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FadeInView } from './FadeInView';
import { Text } from '../../components/Text';
import type { Track } from '../../domain/track';
import { usePlaybackStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { formatArtist } from '../../i18n/format';
import { spacing } from '../../theme/tokens';

/** The title and the artist, which slide in from the direction of each track change. */
export function TrackTitle({ track }: { track: Track }): ReactNode {
  useTranslation();
  const { accentLight } = useTheme();
  const direction = usePlaybackStore((state) => state.direction);
  return (
    <FadeInView key={track.id} startOffsetX={direction * spacing.xl} style={styles.labels}>
      <Text variant="screenTitle" isCentered numberOfLines={1}>
        {track.title}
      </Text>
      <Text weight="medium" color={accentLight} isCentered numberOfLines={1}>
        {formatArtist(track)}
      </Text>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  labels: { gap: spacing.xs, paddingHorizontal: spacing.xl },
});
