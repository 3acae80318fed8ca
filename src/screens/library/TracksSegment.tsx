import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SortButton } from './SortButton';
import type { SearchProps } from '../../components/search/SearchBar';
import { SearchLayout } from '../../components/search/SearchLayout';
import { PlayableTrackRow } from '../../components/track/PlayableTrackRow';
import { PlayAllButtons } from '../../components/track/PlayAllButtons';
import { SortedTrackList } from '../../components/track/SortedTrackList';
import { TrackMenuSheet } from '../../components/track/TrackMenuSheet';
import type { TrackId } from '../../domain/track';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLibraryStore, usePlaybackStore } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';

interface TracksSegmentProps {
  search: SearchProps;
  emptyState: ReactNode;
}

/** The Songs or the Favorites segment, by `search.subject`. */
export function TracksSegment({ search, emptyState }: TracksSegmentProps): ReactNode {
  const isLandscape = useIsLandscape();
  const searchMethod = search.subject === 'favorites' ? 'searchFavorites' : 'searchTracks';
  const totalCount = useLibraryStore((state) => state[searchMethod]('').length);
  const trackIds = useLibraryStore((state) => state[searchMethod](search.query));
  const playTracks = usePlaybackStore((state) => state.playTracks);
  const [menuTrackId, setMenuTrackId] = useState<TrackId | null>(null);

  const renderItem = useCallback(
    ({ item: trackId, index }: ListRenderItemInfo<TrackId>) => (
      <PlayableTrackRow
        trackId={trackId}
        onPlay={() => playTracks(trackIds, { startIndex: index })}
        onOpenMenu={() => setMenuTrackId(trackId)}
      />
    ),
    [playTracks, trackIds],
  );

  const actions = (
    <>
      <SortButton />
      {isLandscape && <PlayAllButtons trackIds={trackIds} isCompact />}
    </>
  );
  const header = isLandscape ? undefined : (
    <View style={styles.playButtons}>
      <PlayAllButtons trackIds={trackIds} />
    </View>
  );

  return (
    <>
      {totalCount === 0 ? (
        emptyState
      ) : (
        <SearchLayout
          {...search}
          totalCount={totalCount}
          resultCount={trackIds.length}
          actions={actions}
        >
          <SortedTrackList
            trackIds={trackIds}
            query={search.query}
            renderItem={renderItem}
            header={header}
          />
        </SearchLayout>
      )}
      <TrackMenuSheet trackId={menuTrackId} onClose={() => setMenuTrackId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  playButtons: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
