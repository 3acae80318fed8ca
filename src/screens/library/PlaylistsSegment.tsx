import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardGrid } from './CardGrid';
import { GridCard } from './GridCard';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PlaylistCover } from '../../components/playlist/PlaylistCover';
import type { SearchProps } from '../../components/search/SearchBar';
import { SearchLayout } from '../../components/search/SearchLayout';
import { NameSheet } from '../../components/sheet/NameSheet';
import { getInitial } from '../../domain/library/initial';
import type { Playlist } from '../../domain/library/playlist';
import { getPlaylistSortKey } from '../../domain/library/playlistIndex';
import type { NameError } from '../../domain/name';
import { usePlaylistStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { colors, radii, spacing } from '../../theme/tokens';

/** The distance from a card's outer edge to its cover, including the border. */
const COVER_INSET = spacing.sm;

interface PlaylistsSegmentProps {
  search: SearchProps;
  onOpenPlaylist(playlistId: string): void;
}

export function PlaylistsSegment({ search, onOpenPlaylist }: PlaylistsSegmentProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const totalCount = usePlaylistStore((state) => state.playlists.length);
  const playlists = usePlaylistStore((state) => state.searchPlaylists(search.query));
  const createPlaylist = usePlaylistStore((state) => state.createPlaylist);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSubmit(name: string): NameError | null {
    const result = createPlaylist(name);
    if (result.status === 'invalid') return result.error;
    // The query could hide the new playlist.
    search.onChangeQuery('');
    onOpenPlaylist(result.playlistId);
    return null;
  }

  function renderCard(playlist: Playlist, width: number): ReactNode {
    const coverSize = width - 2 * COVER_INSET;
    return (
      <GridCard
        cover={
          <PlaylistCover playlist={playlist} size={coverSize} radius={radii.card - COVER_INSET} />
        }
        title={playlist.name}
        subtitle={t('common.songCount', { count: playlist.items.length })}
        style={[styles.card, { width }]}
        onPress={() => onOpenPlaylist(playlist.id)}
      />
    );
  }

  const createAction = {
    icon: 'add',
    label: t('playlists.create'),
    onPress: () => setIsSheetOpen(true),
  } as const;
  return (
    <>
      {totalCount === 0 ? (
        <EmptyState
          icon="list-outline"
          title={t('library.empty.playlists.title')}
          message={t('library.empty.playlists.message')}
          action={createAction}
        />
      ) : (
        <SearchLayout
          {...search}
          totalCount={totalCount}
          resultCount={playlists.length}
          actions={<IconButton {...createAction} variant="round" iconSize={26} color={accent} />}
        >
          <CardGrid
            items={playlists}
            query={search.query}
            getScrollLabel={(playlist) => getInitial(getPlaylistSortKey(playlist))}
            renderCard={renderCard}
          />
        </SearchLayout>
      )}
      <NameSheet
        isOpen={isSheetOpen}
        title={t('playlists.create')}
        onSubmit={handleSubmit}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: COVER_INSET - 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
