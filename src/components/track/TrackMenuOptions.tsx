import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '../../domain/track';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { useLibraryStore, useLyricsStore, useQueueStore } from '../../hooks/useStores';
import type { IconName } from '../Icon';
import { SheetOption } from '../sheet/SheetOption';

interface TrackMenuOptionsProps {
  track: Track;
  hidesAlbumOption: boolean;
  onAddToPlaylist(): void;
  /** Called before the action of any option. */
  onSelect(): void;
}

export function TrackMenuOptions({
  track,
  hidesAlbumOption,
  onAddToPlaylist,
  onSelect,
}: TrackMenuOptionsProps): ReactNode {
  const { id: trackId, title, isAvailable, isFavorite } = track;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const album = useLibraryStore((state) => state.getTrackAlbum(trackId));
  const toggleFavorite = useLibraryStore((state) => state.toggleFavorite);
  const playNext = useQueueStore((state) => state.playNext);
  const addToQueue = useQueueStore((state) => state.addToQueue);
  const attachLyrics = useLyricsStore((state) => state.attachLyrics);
  const runWithToast = useRunWithToast();

  function handlePlayNext(): void {
    runWithToast(() => playNext([trackId]), t('library.menu.playsNext', { title }));
  }

  function handleAddToQueue(): void {
    runWithToast(() => addToQueue([trackId]), t('library.menu.addedToQueue'));
  }

  function handleFavorite(): void {
    const message = t(isFavorite ? 'library.menu.removedFavorite' : 'library.menu.addedFavorite');
    runWithToast(() => toggleFavorite(trackId), message);
  }

  function openAlbum(albumId: string): void {
    // `initial: false` keeps the library below the album, and `pop` closes any root screen.
    const params = { screen: 'Album', params: { albumId }, initial: false } as const;
    navigation.navigate('Tabs', { screen: 'Library', params }, { pop: true });
  }

  function openTrimmer(): void {
    navigation.navigate('Trimmer', { trackId });
  }

  function renderOption(icon: IconName, label: string, runAction: () => void): ReactNode {
    function handlePress(): void {
      onSelect();
      runAction();
    }
    return <SheetOption icon={icon} label={label} onPress={handlePress} />;
  }

  return (
    <>
      {isAvailable &&
        renderOption('play-forward-outline', t('library.menu.playNext'), handlePlayNext)}
      {isAvailable && renderOption('list-outline', t('library.menu.addToQueue'), handleAddToQueue)}
      {renderOption('add-circle-outline', t('library.menu.addToPlaylist'), onAddToPlaylist)}
      {isFavorite
        ? renderOption('heart', t('library.menu.removeFavorite'), handleFavorite)
        : renderOption('heart-outline', t('library.menu.addFavorite'), handleFavorite)}
      {album &&
        !hidesAlbumOption &&
        renderOption('disc-outline', t('library.menu.goToAlbum'), () => openAlbum(album.id))}
      {isAvailable && renderOption('cut-outline', t('library.menu.trimRingtone'), openTrimmer)}
      {renderOption('document-text-outline', t('library.menu.attachLyrics'), () =>
        attachLyrics(trackId),
      )}
    </>
  );
}
