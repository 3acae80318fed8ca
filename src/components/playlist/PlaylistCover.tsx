import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectCollageTracks } from '../../domain/library/collage';
import type { Playlist } from '../../domain/library/playlist';
import { useLibraryStore } from '../../hooks/useStores';
import { Artwork } from '../track/Artwork';

/** Bounds the work of the selector, which runs after every library change. */
const MAX_SAMPLED_ITEMS = 100;

interface PlaylistCoverProps {
  playlist: Playlist;
  size: number;
  radius: number;
}

/** A 2 × 2 collage of the first albums in a playlist. */
export function PlaylistCover({ playlist, size, radius }: PlaylistCoverProps): ReactNode {
  const trackIds = useLibraryStore(
    useShallow(({ getTrack }) => {
      const items = playlist.items.slice(0, MAX_SAMPLED_ITEMS);
      return selectCollageTracks(items.flatMap(({ trackId }) => getTrack(trackId) ?? []));
    }),
  );

  if (trackIds.length <= 1) return <Artwork trackId={trackIds[0]} size={size} radius={radius} />;
  return (
    <View style={[styles.collage, { width: size, borderRadius: radius }]}>
      {[trackIds.slice(0, 2), trackIds.slice(2)].map(([leftId, rightId], rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Artwork trackId={leftId} size={size / 2} radius={0} />
          <Artwork trackId={rightId} size={size / 2} radius={0} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
