import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AlbumHeader } from './AlbumHeader';
import { AlbumTrackRow } from './AlbumTrackRow';
import { DetailBar } from '../../components/list/DetailBar';
import { Screen } from '../../components/Screen';
import { TrackMenuSheet } from '../../components/track/TrackMenuSheet';
import type { Album } from '../../domain/library/album';
import type { TrackId } from '../../domain/track';
import { useLibraryStore, usePlaybackStore } from '../../hooks/useStores';

/** The header's title reaches the top bar after this fraction of the header has scrolled away. */
const TITLE_SCROLL_FRACTION = 0.45;

export function AlbumDetail({ album }: { album: Album }): ReactNode {
  const headerHeight = Math.round(useWindowDimensions().height / 2);
  const getTrack = useLibraryStore((state) => state.getTrack);
  const playTracks = usePlaybackStore((state) => state.playTracks);
  const [menuTrackId, setMenuTrackId] = useState<TrackId | null>(null);
  const scrollOffset = useSharedValue(0);

  const tracks = album.trackIds.flatMap((trackId) => getTrack(trackId) ?? []);
  const hasMultipleDiscs = tracks[0]?.discNumber !== tracks.at(-1)?.discNumber;

  return (
    <Screen extendsUnderStatusBar hasGlow={false}>
      <View style={styles.bar}>
        <DetailBar
          title={album.title}
          scrollOffset={scrollOffset}
          opaqueOffset={headerHeight * TITLE_SCROLL_FRACTION}
        />
      </View>
      <FlashList
        data={tracks}
        keyExtractor={(track) => String(track.id)}
        renderItem={({ item: track, index }) => (
          <AlbumTrackRow
            track={track}
            hasDiscHeading={hasMultipleDiscs && track.discNumber !== tracks[index - 1]?.discNumber}
            onPlay={() =>
              playTracks(album.trackIds, { startIndex: album.trackIds.indexOf(track.id) })
            }
            onOpenMenu={() => setMenuTrackId(track.id)}
          />
        )}
        ListHeaderComponent={<AlbumHeader album={album} minHeight={headerHeight} />}
        showsVerticalScrollIndicator={false}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
      />
      <TrackMenuSheet trackId={menuTrackId} hidesAlbumOption onClose={() => setMenuTrackId(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
