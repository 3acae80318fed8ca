import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { DeletePlaylistButton } from './DeletePlaylistButton';
import { PlaylistHeader } from './PlaylistHeader';
import { PlaylistName } from './PlaylistName';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { DetailBar } from '../../components/list/DetailBar';
import { ReorderableTrackList } from '../../components/playlist/ReorderableTrackList';
import { Screen } from '../../components/Screen';
import type { Playlist, PlaylistItem } from '../../domain/library/playlist';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { useLibraryStore, usePlaybackStore, usePlaylistStore } from '../../hooks/useStores';

const COVER_SIZES = { regular: 220, compact: 128 };
/** In a shorter window the regular cover would leave no room for rows. */
const MIN_REGULAR_HEIGHT = 720;

export function PlaylistDetail({ playlist }: { playlist: Playlist }): ReactNode {
  const { id: playlistId, name, items } = playlist;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const getTrack = useLibraryStore((state) => state.getTrack);
  const playTracks = usePlaybackStore((state) => state.playTracks);
  const moveItem = usePlaylistStore((state) => state.moveItem);
  const removeItem = usePlaylistStore((state) => state.removeItem);
  const restoreItem = usePlaylistStore((state) => state.restoreItem);
  const runWithToast = useRunWithToast();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function playFromIndex(startIndex: number): void {
    const trackIds = items.map((item) => item.trackId);
    playTracks(trackIds, { startIndex });
  }

  function removeWithUndo(item: PlaylistItem): void {
    const message = t('playlists.removed', { title: getTrack(item.trackId)?.title });
    const undoAction = { label: t('common.undo'), onPress: () => restoreItem(playlistId, item) };
    runWithToast(() => removeItem(playlistId, item.id), message, undoAction);
  }

  const coverSize = height < MIN_REGULAR_HEIGHT ? COVER_SIZES.compact : COVER_SIZES.regular;
  const addAction = {
    icon: 'add',
    label: t('playlists.addTracks'),
    onPress: () => navigation.navigate('TrackPicker', { playlistId }),
  } as const;

  return (
    <Screen extendsUnderStatusBar>
      <DetailBar
        title={name}
        scrollOffset={scrollOffset}
        opaqueOffset={coverSize}
        trailing={
          <>
            {items.length > 0 && <IconButton {...addAction} iconSize={28} />}
            <DeletePlaylistButton playlist={playlist} />
          </>
        }
      />
      {items.length > 0 ? (
        <ReorderableTrackList
          items={items}
          header={<PlaylistHeader playlist={playlist} coverSize={coverSize} />}
          removeLabel={t('playlists.removeTrack')}
          onPlay={playFromIndex}
          onMove={(fromIndex, toIndex) => moveItem(playlistId, fromIndex, toIndex)}
          onRemove={removeWithUndo}
          onScroll={handleScroll}
        />
      ) : (
        <>
          <PlaylistName playlist={playlist} isCentered />
          <EmptyState
            icon="musical-notes-outline"
            title={t('playlists.emptyTitle')}
            message={t('playlists.emptyMessage')}
            action={addAction}
          />
        </>
      )}
    </Screen>
  );
}
