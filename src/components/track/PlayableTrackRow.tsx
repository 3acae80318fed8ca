import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackRow, type TrackRowProps } from './TrackRow';
import { TrackRowButton } from './TrackRowButton';
import { getCurrentEntry } from '../../domain/player/queue';
import type { TrackId } from '../../domain/track';
import { useLibraryStore, useQueueStore } from '../../hooks/useStores';

interface PlayableTrackRowProps extends Omit<TrackRowProps, 'track' | 'onPress' | 'onLongPress'> {
  trackId: TrackId;
  onPlay(): void;
  onOpenMenu(): void;
}

/** A row that follows its track in the library. An unavailable track opens its menu on a tap too. */
export function PlayableTrackRow({
  trackId,
  onPlay,
  onOpenMenu,
  isCurrent,
  trailing,
  ...rowProps
}: PlayableTrackRowProps): ReactNode {
  const { t } = useTranslation();
  const track = useLibraryStore((state) => state.getTrack(trackId));
  const isCurrentTrack = useQueueStore(({ queue }) => getCurrentEntry(queue)?.trackId === trackId);
  if (!track) return null;

  const menuLabel = t('common.moreOptions', { name: track.title });
  return (
    <TrackRow
      {...rowProps}
      track={track}
      isCurrent={isCurrent ?? isCurrentTrack}
      trailing={
        trailing ?? (
          <TrackRowButton icon="ellipsis-vertical" label={menuLabel} onPress={onOpenMenu} />
        )
      }
      onPress={track.isAvailable ? onPlay : onOpenMenu}
      onLongPress={onOpenMenu}
    />
  );
}
