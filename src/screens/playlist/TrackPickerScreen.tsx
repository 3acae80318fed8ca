import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SelectableTrackRow } from './SelectableTrackRow';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MissingItemScreen } from '../../components/list/MissingItemScreen';
import { SearchLayout } from '../../components/search/SearchLayout';
import { SearchScreen } from '../../components/search/SearchScreen';
import { StackHeader } from '../../components/StackHeader';
import { SortedTrackList } from '../../components/track/SortedTrackList';
import type { Playlist } from '../../domain/library/playlist';
import { toggleSelection } from '../../domain/library/selection';
import type { TrackId } from '../../domain/track';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { useLibraryStore, usePlaylistStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { EmptyLibrary } from '../library/EmptyLibrary';

function TrackPicker({ playlist, onDone }: { playlist: Playlist; onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<TrackId>>(new Set());
  const totalCount = useLibraryStore((state) => state.searchTracks('').length);
  const trackIds = useLibraryStore((state) => state.searchTracks(query));
  const addTracks = usePlaylistStore((state) => state.addTracks);
  const runWithToast = useRunWithToast();
  const playlistTrackIds = useMemo(
    () => new Set(playlist.items.map((item) => item.trackId)),
    [playlist],
  );
  const count = selectedIds.size;

  function addSelectedTracks(): void {
    const message = t('playlists.added', { count, name: playlist.name });
    runWithToast(() => addTracks(playlist.id, [...selectedIds]), message);
    onDone();
  }

  const confirmButton = (
    <Button
      label={
        count > 0 ? t('playlists.picker.confirm', { count }) : t('playlists.picker.nothingSelected')
      }
      isLarge={!isLandscape}
      disabled={count === 0}
      onPress={addSelectedTracks}
      style={!isLandscape && styles.footerButton}
    />
  );
  const actions = (
    <>
      <IconButton
        icon="checkmark-done"
        variant="round"
        label={t('playlists.picker.selectAll')}
        isSelected={trackIds.length > 0 && trackIds.every((trackId) => selectedIds.has(trackId))}
        disabled={trackIds.length === 0}
        onPress={() => setSelectedIds(toggleSelection(selectedIds, trackIds))}
      />
      {isLandscape && confirmButton}
    </>
  );

  return (
    <>
      <SearchLayout
        subject="tracks"
        query={query}
        onChangeQuery={setQuery}
        totalCount={totalCount}
        resultCount={trackIds.length}
        actions={actions}
      >
        <SortedTrackList
          trackIds={trackIds}
          query={query}
          renderItem={({ item: trackId }) => (
            <SelectableTrackRow
              trackId={trackId}
              isSelected={selectedIds.has(trackId)}
              isInPlaylist={playlistTrackIds.has(trackId)}
              onToggle={() => setSelectedIds(toggleSelection(selectedIds, [trackId]))}
            />
          )}
        />
      </SearchLayout>
      {!isLandscape && confirmButton}
    </>
  );
}

export function TrackPickerScreen({
  navigation,
  route,
}: RootScreenProps<'TrackPicker'>): ReactNode {
  const { t } = useTranslation();
  const playlist = usePlaylistStore((state) => state.getPlaylist(route.params.playlistId));
  const hasTracks = useLibraryStore((state) => state.searchTracks('').length > 0);
  if (!playlist) return <MissingItemScreen itemType="playlist" />;
  return (
    <SearchScreen>
      <StackHeader title={t('playlists.picker.title', { name: playlist.name })} />
      {hasTracks ? (
        <TrackPicker playlist={playlist} onDone={navigation.goBack} />
      ) : (
        <EmptyLibrary />
      )}
    </SearchScreen>
  );
}

const styles = StyleSheet.create({
  footerButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});
