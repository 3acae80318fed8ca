import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.player')} />
    </Screen>
  );
}
