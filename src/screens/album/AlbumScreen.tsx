import { type ReactNode, useMemo } from 'react';

import { AlbumDetail } from './AlbumDetail';
import { MissingItemScreen } from '../../components/list/MissingItemScreen';
import { useLibraryStore } from '../../hooks/useStores';
import type { LibraryScreenProps } from '../../navigation/routes';

export function AlbumScreen({ route }: LibraryScreenProps<'Album'>): ReactNode {
  const { albumId } = route.params;
  const getAlbum = useLibraryStore((state) => state.getAlbum);
  // `albumId` becomes invalid when the first track is deleted, but any other track finds the album.
  const initialTrackIds = useMemo(() => getAlbum(albumId)?.trackIds ?? [], [albumId, getAlbum]);
  const album = useLibraryStore(({ getTrackAlbum }) => {
    const trackId = initialTrackIds.find((id) => getTrackAlbum(id) !== undefined);
    return trackId === undefined ? undefined : getTrackAlbum(trackId);
  });

  if (!album) return <MissingItemScreen itemType="album" />;
  // "Go to album" reuses this screen, and the key resets its scroll position.
  return <AlbumDetail key={albumId} album={album} />;
}
