import type { ReactNode } from 'react';

import { AlbumDetail } from './AlbumDetail';
import { MissingItemScreen } from '../../components/list/MissingItemScreen';
import { useLibraryStore } from '../../hooks/useStores';
import type { LibraryScreenProps } from '../../navigation/routes';

export function AlbumScreen({ route }: LibraryScreenProps<'Album'>): ReactNode {
  const { albumId } = route.params;
  const album = useLibraryStore((state) => state.getAlbum(albumId));
  if (!album) return <MissingItemScreen itemType="album" />;
  // "Go to album" reuses this screen, and the key resets its scroll position.
  return <AlbumDetail key={albumId} album={album} />;
}
