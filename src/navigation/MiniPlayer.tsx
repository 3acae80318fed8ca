import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PressableRow } from '../components/PressableRow';
import { Text } from '../components/Text';
import { Artwork } from '../components/track/Artwork';
import { FavoriteButton } from '../components/track/FavoriteButton';
import { PlayPauseButton, SkipButton } from '../components/track/TransportButtons';
import type { Track } from '../domain/track';
import { useArtworkUri } from '../hooks/useArtworkUri';
import { usePlaybackPosition } from '../hooks/usePlaybackPosition';
import { usePlaybackStore } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { formatArtist } from '../i18n/format';
import { colors, DIMMED_TEXT_OPACITY, radii, sizes, spacing } from '../theme/tokens';

function ProgressLine(): ReactNode {
  const { accent } = useTheme();
  const durationMs = usePlaybackStore((state) => state.position.durationMs);
  const positionMs = usePlaybackPosition();
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: durationMs > 0 ? positionMs.get() / durationMs : 0 }],
  }));
  return <Animated.View style={[styles.progress, { backgroundColor: accent }, progressStyle]} />;
}

export function MiniPlayer({ track, onOpen }: { track: Track; onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  const { accentSecondary } = useTheme();
  const artworkUri = useArtworkUri(track.id);
  return (
    <View style={[styles.bar, { backgroundColor: accentSecondary }]}>
      {artworkUri !== null && (
        <Image
          source={{ uri: artworkUri }}
          blurRadius={40}
          cachePolicy="memory"
          style={styles.backdrop}
        />
      )}
      <View style={styles.scrim} />
      <PressableRow
        aria-label={t('common.playback.openPlayer', { title: track.title })}
        onPress={onOpen}
        style={styles.summary}
      >
        <Artwork trackId={track.id} size={44} radius={10} />
        <View style={styles.labels}>
          <Text variant="label" weight="bold" numberOfLines={1}>
            {track.title}
          </Text>
          <Text variant="secondary" numberOfLines={1} style={styles.artist}>
            {formatArtist(track)}
          </Text>
        </View>
      </PressableRow>
      <FavoriteButton track={track} />
      <PlayPauseButton iconSize={26} />
      <SkipButton direction="next" iconSize={20} />
      <ProgressLine />
    </View>
  );
}

export function RailMiniPlayer({ track }: { track: Track }): ReactNode {
  return (
    <View style={styles.railPlayer}>
      <View style={styles.railArtwork}>
        <Artwork trackId={track.id} size={sizes.touchTarget} radius={radii.artwork} />
      </View>
      <PlayPauseButton iconSize={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, overflow: 'hidden' },
  // The overhang keeps the blur's faded edges out of view.
  backdrop: { position: 'absolute', inset: -80 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  summary: { flex: 1, minHeight: sizes.miniPlayer, gap: spacing.md, paddingLeft: spacing.lg },
  labels: { flex: 1, paddingVertical: spacing.sm },
  artist: { opacity: DIMMED_TEXT_OPACITY },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    transformOrigin: 'left',
  },
  railPlayer: { alignSelf: 'center', marginBottom: spacing.sm },
  railArtwork: { position: 'absolute', opacity: 0.5 },
});
