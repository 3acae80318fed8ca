import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/Text';
import { Artwork } from '../../components/track/Artwork';
import { PlayAllButtons } from '../../components/track/PlayAllButtons';
import type { Album } from '../../domain/library/album';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTheme } from '../../hooks/useTheme';
import { formatAlbumArtist } from '../../i18n/formatAlbumArtist';
import { formatTrackTotals } from '../../i18n/formatTrackTotals';
import { applyAlpha, colors, sizes, spacing } from '../../theme/tokens';

/** Keeps white text and icons legible over a white cover. */
const TEXT_OVERLAY_ALPHA = 0.6;
const ARTWORK_OVERLAY_ALPHA = 0.1;
const LANDSCAPE_BUTTONS_WIDTH = 300;

export function AlbumHeader({ album, minHeight }: { album: Album; minHeight: number }): ReactNode {
  const { accentLight, background } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const textOverlay = applyAlpha(background, TEXT_OVERLAY_ALPHA);
  const artworkOverlay = applyAlpha(
    background,
    isLandscape ? TEXT_OVERLAY_ALPHA : ARTWORK_OVERLAY_ALPHA,
  );

  return (
    <View style={{ minHeight }}>
      <View style={[styles.artwork, { height: minHeight }]}>
        <Artwork trackId={album.trackIds[0]} size={Math.max(width, minHeight)} radius={0} />
      </View>
      <LinearGradient
        colors={[textOverlay, artworkOverlay, textOverlay]}
        locations={[0, 0.4, 1]}
        style={[styles.overlay, { minHeight: insets.top + sizes.touchTarget }]}
      />
      <LinearGradient
        colors={[textOverlay, background]}
        locations={[0, 0.7]}
        style={[styles.summary, isLandscape && styles.landscapeSummary]}
      >
        <View style={[styles.labels, isLandscape && styles.landscapeLabels]}>
          <Text variant="display" role="heading" numberOfLines={isLandscape ? 1 : 2}>
            {album.title}
          </Text>
          <Text weight="medium" color={accentLight} numberOfLines={1}>
            {formatAlbumArtist(album)}
          </Text>
          <Text variant="label" weight="regular" color={colors.textMuted}>
            {formatTrackTotals(album.trackIds.length, album.durationMs)}
          </Text>
        </View>
        <View style={isLandscape && styles.landscapeButtons}>
          <PlayAllButtons trackIds={album.trackIds} />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  overlay: { flexGrow: 1 },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  landscapeSummary: { flexDirection: 'row', alignItems: 'flex-end' },
  labels: { gap: spacing.xs },
  landscapeLabels: { flex: 1 },
  landscapeButtons: { width: LANDSCAPE_BUTTONS_WIDTH },
});
