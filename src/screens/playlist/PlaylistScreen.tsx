import type { ReactNode } from 'react';

import { PlaylistDetail } from './PlaylistDetail';
import { MissingItemScreen } from '../../components/list/MissingItemScreen';
import { usePlaylistStore } from '../../hooks/useStores';
import type { LibraryScreenProps } from '../../navigation/routes';

export function PlaylistScreen({ route }: LibraryScreenProps<'Playlist'>): ReactNode {
  const playlist = usePlaylistStore((state) => state.getPlaylist(route.params.playlistId));
  if (!playlist) return <MissingItemScreen itemType="playlist" />;
  return <PlaylistDetail playlist={playlist} />;
}
