import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackId } from '../../domain/track';
import { useArtworkUri } from '../../hooks/useArtworkUri';
import { useTheme } from '../../hooks/useTheme';
import { applyAlpha, colors, radii } from '../../theme/tokens';
import { Icon } from '../Icon';

interface ArtworkProps {
  /** Undefined shows the placeholder. */
  trackId: TrackId | undefined;
  size: number;
  radius?: number;
}

function ArtworkPlaceholder({ size }: { size: number }): ReactNode {
  const { accent, accentSecondary } = useTheme();
  return (
    <LinearGradient
      colors={[applyAlpha(accent, 0.6), applyAlpha(accentSecondary, 0.4)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.placeholder}
    >
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <Icon
        name="musical-note"
        size={Math.round(size * 0.42)}
        color={applyAlpha(colors.white, 0.85)}
      />
    </LinearGradient>
  );
}

export function Artwork({ trackId, size, radius = radii.artwork }: ArtworkProps): ReactNode {
  const { sheetBackground } = useTheme();
  const uri = useArtworkUri(trackId);
  const shape = { width: size, height: size, borderRadius: radius };
  return (
    <View aria-hidden style={[styles.frame, shape, { backgroundColor: sheetBackground }]}>
      {uri === null ? (
        <ArtworkPlaceholder size={size} />
      ) : (
        // The thumbnail is already a local file, so a disk cache would only duplicate it.
        <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  image: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.outline },
  largeCircle: { top: '-25%', right: '-25%', width: '80%', height: '80%' },
  smallCircle: { bottom: '-15%', left: '-15%', width: '55%', height: '55%' },
});
