import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
    </Screen>
  );
}
