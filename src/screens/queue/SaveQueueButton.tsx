import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { SaveAsPlaylistSheet } from '../../components/playlist/SaveAsPlaylistSheet';
import type { QueueEntry } from '../../domain/player/queue';
import type { TrackId } from '../../domain/track';

export function SaveQueueButton({ entries }: { entries: readonly QueueEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [trackIds, setTrackIds] = useState<TrackId[] | null>(null);
  return (
    <>
      <Chip
        leadingIcon="bookmark-outline"
        label={t('playlists.queue.save')}
        onPress={() => setTrackIds(entries.map((entry) => entry.trackId))}
      />
      <SaveAsPlaylistSheet
        title={t('playlists.queue.save')}
        trackIds={trackIds}
        onClose={() => setTrackIds(null)}
      />
    </>
  );
}
