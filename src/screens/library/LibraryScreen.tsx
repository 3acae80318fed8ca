import { type ReactNode, useState } from 'react';

import { AccessRequest } from './AccessRequest';
import { AlbumsSegment } from './AlbumsSegment';
import { EmptySegment } from './EmptySegment';
import { LibraryHeader } from './LibraryHeader';
import { PlaylistsSegment } from './PlaylistsSegment';
import { ScanStatus } from './ScanStatus';
import type { Segment } from './SegmentTabs';
import { TracksSegment } from './TracksSegment';
import { SearchScreen } from '../../components/search/SearchScreen';
import { useScanStore } from '../../hooks/useStores';
import type { LibraryScreenProps } from '../../navigation/routes';

export function LibraryScreen({ navigation }: LibraryScreenProps<'LibraryHome'>): ReactNode {
  const permission = useScanStore((state) => state.permission);
  const [segment, setSegment] = useState<Segment>('tracks');
  const [query, setQuery] = useState('');

  function renderSegment(): ReactNode {
    const search = { subject: segment, query, onChangeQuery: setQuery };
    if (segment === 'playlists') {
      return (
        <PlaylistsSegment
          search={search}
          onOpenPlaylist={(playlistId) => navigation.navigate('Playlist', { playlistId })}
        />
      );
    }
    const emptyState = (
      <EmptySegment segment={segment} onBrowseTracks={() => setSegment('tracks')} />
    );
    if (segment === 'albums') {
      return (
        <AlbumsSegment
          search={search}
          emptyState={emptyState}
          onOpenAlbum={(albumId) => navigation.navigate('Album', { albumId })}
        />
      );
    }
    return <TracksSegment key={segment} search={search} emptyState={emptyState} />;
  }

  if (permission === 'denied' || permission === 'undetermined') {
    return <AccessRequest permission={permission} />;
  }
  return (
    <SearchScreen>
      <LibraryHeader selectedSegment={segment} onSelect={setSegment} />
      <ScanStatus />
      {renderSegment()}
    </SearchScreen>
  );
}
