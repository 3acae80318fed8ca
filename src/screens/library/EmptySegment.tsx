import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyLibrary } from './EmptyLibrary';
import { EmptyState } from '../../components/EmptyState';
import { useLibraryStore } from '../../hooks/useStores';

interface EmptySegmentProps {
  segment: 'tracks' | 'albums' | 'favorites';
  onBrowseTracks(): void;
}

export function EmptySegment({ segment, onBrowseTracks }: EmptySegmentProps): ReactNode {
  const { t } = useTranslation();
  const hasTracks = useLibraryStore((state) => state.searchTracks('').length > 0);
  if (segment === 'tracks' || !hasTracks) return <EmptyLibrary />;
  return (
    <EmptyState
      icon={segment === 'albums' ? 'albums-outline' : 'heart-outline'}
      title={t(`library.empty.${segment}.title`)}
      message={t(`library.empty.${segment}.message`)}
      action={{ label: t('library.empty.browse'), onPress: onBrowseTracks }}
    />
  );
}
