import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackRowButton } from '../../components/track/TrackRowButton';
import type { QueueEntry } from '../../domain/player/queue';
import { useLibraryStore, useQueueStore } from '../../hooks/useStores';

export function RemoveEntryButton({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const title = useLibraryStore((state) => state.getTrack(entry.trackId)?.title);
  const removeEntry = useQueueStore((state) => state.removeEntry);
  return (
    <TrackRowButton
      icon="close"
      label={t('playlists.queue.removeNamedTrack', { title })}
      onPress={() => removeEntry(entry.id)}
    />
  );
}
