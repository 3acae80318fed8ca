import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from './SkeletonList';
import { useRescan } from './useRescan';
import { EmptyState } from '../../components/EmptyState';
import { useScanStore } from '../../hooks/useStores';

/** Explains why the library has no tracks: the scan is running, has failed or found none. */
export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation();
  const status = useScanStore((state) => state.status);
  const rescan = useRescan();
  if (status === 'scanning' || status === 'slow') return <SkeletonList />;

  const keyPrefix = status === 'failed' ? 'library.scan.failed' : 'library.empty.tracks';
  return (
    <EmptyState
      icon={status === 'failed' ? 'alert-circle-outline' : 'musical-notes-outline'}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      action={{ label: t('library.scan.rescan'), icon: 'refresh', onPress: rescan }}
    />
  );
}
