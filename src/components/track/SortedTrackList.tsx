import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTrackDuration } from '../../domain/duration';
import { getInitial } from '../../domain/library/initial';
import type { TrackId } from '../../domain/track';
import { useLibraryStore, useSettingsStore } from '../../hooks/useStores';
import { FastScrollList } from '../list/FastScrollList';

interface SortedTrackListProps {
  /** The results of `query`, in the order of the sort setting. */
  trackIds: readonly TrackId[];
  query: string;
  renderItem: ListRenderItem<TrackId>;
  header?: ReactElement;
}

/** A track list whose fast-scroll label follows the sort setting. */
export function SortedTrackList({
  trackIds,
  query,
  renderItem,
  header,
}: SortedTrackListProps): ReactNode {
  const { t } = useTranslation();
  const trackSort = useSettingsStore((state) => state.trackSort);
  const getTrack = useLibraryStore((state) => state.getTrack);

  function getScrollLabel(trackId: TrackId): string {
    const track = getTrack(trackId);
    if (!track) return '';
    switch (trackSort) {
      case 'title':
        return getInitial(track.titleSortKey);
      case 'artist':
        return getInitial(track.artistSortKey);
      case 'addedAt':
        return t('library.fastScroll.month', { date: new Date(track.addedAt) });
      case 'duration':
        return formatTrackDuration(track.durationMs);
    }
  }

  return (
    <FastScrollList
      items={trackIds}
      keyExtractor={String}
      renderItem={renderItem}
      ListHeaderComponent={header}
      scrollResetKey={`${trackSort} ${query}`}
      getScrollLabel={getScrollLabel}
    />
  );
}
