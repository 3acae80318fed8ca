import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import type { Playlist } from '../../domain/library/playlist';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { usePlaylistStore } from '../../hooks/useStores';

export function DeletePlaylistButton({ playlist }: { playlist: Playlist }): ReactNode {
  const { id, name } = playlist;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePlaylist = usePlaylistStore((state) => state.deletePlaylist);
  const runWithToast = useRunWithToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleConfirm(): void {
    navigation.goBack();
    runWithToast(() => deletePlaylist(id), t('playlists.deleted', { name }));
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('playlists.delete')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        tone="danger"
        icon="trash-outline"
        title={t('playlists.deleteTitle', { name })}
        message={t('playlists.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={handleConfirm}
        onCancel={() => setIsSheetOpen(false)}
      />
    </>
  );
}
