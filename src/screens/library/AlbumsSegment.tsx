import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from './CardGrid';
import { GridCard } from './GridCard';
import type { SearchProps } from '../../components/search/SearchBar';
import { SearchLayout } from '../../components/search/SearchLayout';
import { Artwork } from '../../components/track/Artwork';
import type { Album } from '../../domain/library/album';
import { getInitial } from '../../domain/library/initial';
import { useLibraryStore } from '../../hooks/useStores';
import { joinDetails } from '../../i18n/format';
import { formatAlbumArtist } from '../../i18n/formatAlbumArtist';
import { radii } from '../../theme/tokens';

interface AlbumsSegmentProps {
  search: SearchProps;
  emptyState: ReactNode;
  onOpenAlbum(albumId: string): void;
}

export function AlbumsSegment({ search, emptyState, onOpenAlbum }: AlbumsSegmentProps): ReactNode {
  const { t } = useTranslation();
  const totalCount = useLibraryStore((state) => state.searchAlbums('').length);
  const albums = useLibraryStore((state) => state.searchAlbums(search.query));

  function renderCard(album: Album, width: number): ReactNode {
    const trackCount = t('common.songCount', { count: album.trackIds.length });
    return (
      <GridCard
        cover={<Artwork trackId={album.trackIds[0]} size={width} radius={radii.tile} />}
        title={album.title}
        subtitle={joinDetails(formatAlbumArtist(album), trackCount)}
        style={{ width }}
        onPress={() => onOpenAlbum(album.id)}
      />
    );
  }

  if (totalCount === 0) return emptyState;
  return (
    <SearchLayout {...search} totalCount={totalCount} resultCount={albums.length}>
      <CardGrid
        items={albums}
        query={search.query}
        getScrollLabel={(album) => getInitial(album.sortKey)}
        renderCard={renderCard}
      />
    </SearchLayout>
  );
}
