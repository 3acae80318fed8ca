import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useScanStore } from '../../hooks/useStores';

export function AccessRequest({
  permission,
}: {
  permission: 'denied' | 'undetermined';
}): ReactNode {
  const { t } = useTranslation();
  const requestAccess = useScanStore((state) =>
    permission === 'denied' ? state.openSystemSettings : state.requestPermission,
  );
  return (
    <Screen>
      <TabHeader title={t('common.tabs.library')} />
      <EmptyState
        icon="folder-open-outline"
        title={t('library.access.title')}
        message={t(`library.access.${permission}`)}
        action={{ label: t('library.access.action'), onPress: requestAccess }}
      />
    </Screen>
  );
}
