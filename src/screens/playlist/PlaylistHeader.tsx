import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PlaylistName } from './PlaylistName';
import { PlaylistCover } from '../../components/playlist/PlaylistCover';
import { Text } from '../../components/Text';
import { PlayAllButtons } from '../../components/track/PlayAllButtons';
import type { Playlist } from '../../domain/library/playlist';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLibraryStore } from '../../hooks/useStores';
import { formatTrackTotals } from '../../i18n/formatTrackTotals';
import { colors, radii, spacing } from '../../theme/tokens';

const LANDSCAPE_BUTTONS_WIDTH = 360;

interface PlaylistHeaderProps {
  playlist: Playlist;
  coverSize: number;
}

export function PlaylistHeader({ playlist, coverSize }: PlaylistHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const tracks = useLibraryStore(
    useShallow(({ getTrack }) => playlist.items.flatMap(({ trackId }) => getTrack(trackId) ?? [])),
  );
  const durationMs = tracks.reduce((totalMs, track) => totalMs + track.durationMs, 0);
  const availableTrackIds = tracks.filter((track) => track.isAvailable).map((track) => track.id);

  return (
    <View style={[styles.header, isLandscape && styles.landscapeHeader]}>
      <View style={styles.cover}>
        <PlaylistCover playlist={playlist} size={coverSize} radius={radii.card} />
      </View>
      <View style={isLandscape && styles.landscapeSummary}>
        <PlaylistName playlist={playlist} isCentered={!isLandscape} />
        <Text variant="label" weight="regular" color={colors.textMuted} isCentered={!isLandscape}>
          {formatTrackTotals(tracks.length, durationMs)}
        </Text>
        <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
          <PlayAllButtons
            trackIds={availableTrackIds}
            onPlay={() => navigation.navigate('Tabs', { screen: 'Player' })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  landscapeHeader: { flexDirection: 'row', gap: spacing.xl },
  cover: {
    alignSelf: 'center',
    borderRadius: radii.card,
    boxShadow: `0 16px 32px -8px ${colors.scrim}`,
  },
  landscapeSummary: { flex: 1 },
  buttons: { marginTop: spacing.lg },
  landscapeButtons: { maxWidth: LANDSCAPE_BUTTONS_WIDTH },
});
