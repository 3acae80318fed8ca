import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaylistCover } from './PlaylistCover';
import { SaveAsPlaylistSheet } from './SaveAsPlaylistSheet';
import type { Playlist } from '../../domain/library/playlist';
import type { TrackId } from '../../domain/track';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { usePlaylistStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/format';
import { radii } from '../../theme/tokens';
import { IconTile } from '../IconTile';
import { Sheet } from '../sheet/Sheet';
import { SheetOption } from '../sheet/SheetOption';

const COVER_SIZE = 48;

interface PlaylistPickerSheetProps {
  /** Null closes the sheet. */
  trackId: TrackId | null;
  onClose(): void;
}

/** Adds a track to an existing playlist or to a new one. */
export function PlaylistPickerSheet({ trackId, onClose }: PlaylistPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const [newPlaylistTrackIds, setNewPlaylistTrackIds] = useState<TrackId[] | null>(null);

  return (
    <>
      <Sheet isOpen={trackId !== null} title={t('library.menu.addToPlaylist')} onClose={onClose}>
        {trackId !== null && (
          <>
            <SheetOption
              label={t('playlists.create')}
              leading={<IconTile icon="add" size={COVER_SIZE} color={accent} />}
              onPress={() => {
                onClose();
                setNewPlaylistTrackIds([trackId]);
              }}
            />
            <PlaylistOptions trackId={trackId} onAdded={onClose} />
          </>
        )}
      </Sheet>
      <SaveAsPlaylistSheet
        title={t('playlists.create')}
        trackIds={newPlaylistTrackIds}
        onClose={() => setNewPlaylistTrackIds(null)}
      />
    </>
  );
}

function PlaylistOptions({ trackId, onAdded }: { trackId: TrackId; onAdded(): void }): ReactNode {
  const { t } = useTranslation();
  const playlists = usePlaylistStore((state) => state.playlists);
  const addTracks = usePlaylistStore((state) => state.addTracks);
  const runWithToast = useRunWithToast();

  function addToPlaylist({ id, name }: Playlist): void {
    runWithToast(() => addTracks(id, [trackId]), t('playlists.added', { count: 1, name }));
    onAdded();
  }

  function describePlaylist({ items }: Playlist): string {
    const hasTrack = items.some((item) => item.trackId === trackId);
    const trackCount = t('common.songCount', { count: items.length });
    return joinDetails(trackCount, hasTrack ? t('playlists.alreadyAdded') : null);
  }

  return playlists.map((playlist) => (
    <SheetOption
      key={playlist.id}
      label={playlist.name}
      description={describePlaylist(playlist)}
      leading={<PlaylistCover playlist={playlist} size={COVER_SIZE} radius={radii.artwork} />}
      onPress={() => addToPlaylist(playlist)}
    />
  ));
}
