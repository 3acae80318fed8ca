import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from './Artwork';
import type { Track } from '../../domain/track';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { Text } from '../Text';

interface TrackCardProps {
  track: Pick<Track, 'id' | 'title'>;
  details: string;
  trailing?: ReactNode;
  /** Shown below the track. */
  children?: ReactNode;
}

/** Names the track that a screen or a sheet is about. */
export function TrackCard({ track, details, trailing, children }: TrackCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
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
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  labels: { flex: 1, gap: 2 },
});
