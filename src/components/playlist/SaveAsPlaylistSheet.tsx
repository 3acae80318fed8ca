import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type NameError, validateName } from '../../domain/name';
import type { TrackId } from '../../domain/track';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { usePlaylistStore } from '../../hooks/useStores';
import { NameSheet } from '../sheet/NameSheet';

interface SaveAsPlaylistSheetProps {
  title: string;
  /** Null closes the sheet. */
  trackIds: readonly TrackId[] | null;
  onClose(): void;
}

/** Asks for a name and creates a playlist of `trackIds`. */
export function SaveAsPlaylistSheet({
  title,
  trackIds,
  onClose,
}: SaveAsPlaylistSheetProps): ReactNode {
  const { t } = useTranslation();
  const createPlaylist = usePlaylistStore((state) => state.createPlaylist);
  const runWithToast = useRunWithToast();

  function handleSubmit(name: string): NameError | null {
    const error = validateName(name);
    if (trackIds && !error) {
      const message = t('playlists.created', { name: name.trim() });
      runWithToast(() => createPlaylist(name, trackIds), message);
    }
    return error;
  }

  return (
    <NameSheet isOpen={trackIds !== null} title={title} onSubmit={handleSubmit} onClose={onClose} />
  );
}
