import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from './Artwork';
import type { Track } from '../../domain/track';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { Text } from '../Text';

interface TrackCardProps {
  track: Track;
  details: string;
  trailing?: ReactNode;
}

/** Names the track that a screen or a sheet is about. */
export function TrackCard({ track, details, trailing }: TrackCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Artwork trackId={track.id} size={56} />
      <View style={styles.labels}>
        <Text weight="bold" numberOfLines={1}>
          {track.title}
        </Text>
        <Text variant="secondary" color={colors.textMuted} numberOfLines={1}>
          {details}
        </Text>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
});
